import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import type { OrderStatus } from '@gareichi/core/orders/orderOptions';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';

const DEADLINE_KINDS: Partial<Record<OrderStatus, 'pay' | 'ship'>> = {
  awaiting_payment: 'pay',
  paid: 'ship',
};

export function NextDeadline({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('order');
  const language = useLanguage();
  if (order.nextDeadline === null) {
    return null;
  }
  const label = t(`deadlines.${DEADLINE_KINDS[order.status] ?? 'complete'}`);
  const deadline = formatJapanDateTime(new Date(order.nextDeadline), language);

  return (
    <Row gap="md" accessible role="group" aria-label={`${label} ${deadline}`}>
      <Icon icon={Clock} color="label" />
      <Column grow>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText bold>{deadline}</AppText>
      </Column>
    </Row>
  );
}
