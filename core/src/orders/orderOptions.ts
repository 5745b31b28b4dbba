import { getOptionIds } from '../i18n/options';

export const ORDER_STATUS_LABELS = {
  awaiting_payment: { ja: '支払い待ち', en: 'Awaiting payment' },
  paid: { ja: '発送待ち', en: 'Paid' },
  shipped: { ja: '発送済み', en: 'Shipped' },
  received: { ja: '評価待ち', en: 'Received' },
  completed: { ja: '取引完了', en: 'Completed' },
  cancelled: { ja: 'キャンセル', en: 'Cancelled' },
};
export type OrderStatus = keyof typeof ORDER_STATUS_LABELS;
export const ORDER_STATUSES = getOptionIds(ORDER_STATUS_LABELS);

/** The statuses in which the operator holds the buyer's money. */
export const ESCROW_ORDER_STATUSES: OrderStatus[] = ['paid', 'shipped', 'received'];
export const OPEN_ORDER_STATUSES: OrderStatus[] = ['awaiting_payment', ...ESCROW_ORDER_STATUSES];

export const ORDER_ROLES = ['buyer', 'seller'] as const;
export type OrderRole = (typeof ORDER_ROLES)[number];

export const ORDER_ACTORS = [...ORDER_ROLES, 'staff', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

export const ORDER_EVENT_LABELS = {
  purchased: { ja: '購入', en: 'Purchased' },
  payment_refused: { ja: 'カード決済に失敗', en: 'Card refused' },
  paid: { ja: '支払い完了', en: 'Payment confirmed' },
  expired: { ja: '支払い期限切れでキャンセル', en: 'Cancelled: not paid in time' },
  aborted: { ja: '支払い前にキャンセル', en: 'Cancelled before payment' },
  shipped: { ja: '発送', en: 'Item shipped' },
  cancelled_unshipped: { ja: '未発送のためキャンセル', en: 'Cancelled: not shipped in time' },
  received: { ja: '受け取り', en: 'Item received' },
  buyer_rated: { ja: '購入者が評価', en: 'Rated by the buyer' },
  seller_rated: { ja: '出品者が評価', en: 'Rated by the seller' },
  auto_completed: { ja: '自動で取引完了', en: 'Completed automatically' },
  buyer_disputed: { ja: '購入者が問題を報告', en: 'Problem reported by the buyer' },
  seller_disputed: { ja: '出品者が問題を報告', en: 'Problem reported by the seller' },
  staff_resumed: { ja: '事務局が取引を再開', en: 'Resumed by staff' },
  staff_completed: { ja: '事務局が取引を完了', en: 'Completed by staff' },
  staff_cancelled: { ja: '事務局がキャンセル', en: 'Cancelled by staff' },
};
export type OrderEventType = keyof typeof ORDER_EVENT_LABELS;
export const ORDER_EVENT_TYPES = getOptionIds(ORDER_EVENT_LABELS);

export const RATING_LABELS = {
  good: { ja: '良かった', en: 'Good' },
  bad: { ja: '残念だった', en: 'Bad' },
};
export const RATING_VALUES = getOptionIds(RATING_LABELS);

export const REFUND_STATUS_LABELS = {
  pending: { ja: '返金手続き中', en: 'Refund pending' },
  done: { ja: '返金済み', en: 'Refunded' },
  failed: { ja: '返金失敗', en: 'Refund failed' },
};
export type RefundStatus = keyof typeof REFUND_STATUS_LABELS;
export const REFUND_STATUSES = getOptionIds(REFUND_STATUS_LABELS);

export const REFUND_REASON_LABELS = {
  order_cancelled: { ja: '取引のキャンセル', en: 'Order cancelled' },
  late_payment: { ja: '受付終了後の入金', en: 'Late payment' },
  amount_mismatch: { ja: '入金額の相違', en: 'Wrong amount paid' },
};
export type RefundReason = keyof typeof REFUND_REASON_LABELS;
export const REFUND_REASONS = getOptionIds(REFUND_REASON_LABELS);
