import type { OrderRow } from './tables';

/** Uses the stored fee, so that a later change of fees leaves past orders as they were charged. */
export function getOrderTotal(order: Pick<OrderRow, 'price' | 'paymentFee'>): number {
  return order.price + order.paymentFee;
}
