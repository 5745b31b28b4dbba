import type { OrderSummary } from '@gareichi/core/api/orderSchemas';
import { ORDER_STATUS_LABELS } from '@gareichi/core/orders/orderOptions';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../components/StatusBadge';

export const ORDER_BADGE_LABELS = {
  ...ORDER_STATUS_LABELS,
  disputed: { ja: '事務局確認中', en: 'Disputed' },
};

export function OrderStatusBadge({
  order,
}: {
  order: Pick<OrderSummary, 'status' | 'disputedAt'>;
}): ReactNode {
  return (
    <StatusBadge
      status={order.disputedAt ? 'disputed' : order.status}
      labels={ORDER_BADGE_LABELS}
    />
  );
}
