import type { Payout } from '@gareichi/core/api/proceedsRoutes';
import {
  getPayoutDisplayStatus,
  PAYOUT_DISPLAY_STATUS_LABELS,
  type PayoutDisplayStatus,
} from '@gareichi/core/payouts/describeHistory';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';

const STATUS_COLORS: Record<PayoutDisplayStatus, string> = {
  requested: 'blue',
  processing: 'blue',
  held: 'yellow',
  paid: 'green',
  failed: 'red',
};

export function PayoutStatusBadge({ payout }: { payout: Payout }): ReactNode {
  const language = useLanguage();
  const status = getPayoutDisplayStatus(payout);
  return (
    <Badge color={STATUS_COLORS[status]}>{PAYOUT_DISPLAY_STATUS_LABELS[status][language]}</Badge>
  );
}
