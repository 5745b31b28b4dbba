import type { LocalizedText } from '@gareichi/core/i18n/language';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../hooks/useLanguage';

/** Any other status is gray. */
const STATUS_COLORS: Partial<Record<string, string>> = {
  active: 'green',
  approved: 'green',
  completed: 'green',
  done: 'green',
  on_sale: 'green',
  paid: 'blue',
  received: 'blue',
  shipped: 'blue',
  sold: 'blue',
  awaiting_payment: 'yellow',
  open: 'yellow',
  pending: 'yellow',
  reserved: 'yellow',
  disputed: 'red',
  failed: 'red',
  rejected: 'red',
  suspended: 'red',
};

interface StatusBadgeProps<Status extends string> {
  status: Status;
  labels: Record<NoInfer<Status>, LocalizedText>;
}

export function StatusBadge<Status extends string>({
  status,
  labels,
}: StatusBadgeProps<Status>): ReactNode {
  return (
    <Badge component="span" color={STATUS_COLORS[status] ?? 'gray'}>
      {labels[status][useLanguage()]}
    </Badge>
  );
}
