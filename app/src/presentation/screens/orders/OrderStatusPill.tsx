import type { OrderSummary } from '@gareichi/core/api/orderSchemas';
import { ORDER_STATUS_LABELS, type OrderStatus } from '@gareichi/core/orders/orderOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/common/StatusPill';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme/colors';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  awaiting_payment: 'warning',
  paid: 'info',
  shipped: 'info',
  received: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

export function OrderStatusPill({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  if (order.disputedAt !== null) {
    return <StatusPill tone="danger" label={t('onHold')} />;
  }
  return (
    <StatusPill
      tone={STATUS_TONES[order.status]}
      label={ORDER_STATUS_LABELS[order.status][language]}
    />
  );
}
