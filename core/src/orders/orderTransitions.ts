import { addMilliseconds, DAY_MS, MINUTE_MS } from '../calendar/durations';
import type { PaymentMethod } from '../money/fees';
import {
  ESCROW_ORDER_STATUSES,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  type OrderActor,
  type OrderEventType,
  type OrderStatus,
} from './orderOptions';
import { AUTO_COMPLETE_DAYS, CARD_PAYMENT_MINUTES, SHIPPING_DAYS } from './orderRules';

export const ORDER_ACTIONS = [
  'pay',
  'refuse_payment',
  'confirm_payment',
  'expire',
  'abort',
  'ship',
  'cancel',
  'receive',
  'rate',
  'complete',
  'dispute',
  'resume',
  'message',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export interface OrderState {
  status: OrderStatus;
  paymentMethod: PaymentMethod;
  payDeadline: Date | null;
  shipDeadline: Date | null;
  receiveDeadline: Date | null;
  disputedAt: Date | null;
  wasPaymentRefused: boolean;
  hasBuyerRated: boolean;
  hasSellerRated: boolean;
}

export interface OrderTransition {
  actor: OrderActor;
  action: OrderAction;
  from: readonly OrderStatus[];
  /** Absent when the status stays the same. */
  to?: OrderStatus;
  /** Absent when a dispute blocks the transition. */
  dispute?: 'required' | 'ignored';
  guard?: (order: OrderState, now: Date) => boolean;
  getChanges?: (order: OrderState, now: Date) => Partial<OrderState>;
  /** What the timeline records. */
  event?: OrderEventType;
}

const DEADLINE_FIELDS: Partial<
  Record<OrderStatus, 'payDeadline' | 'shipDeadline' | 'receiveDeadline'>
> = {
  awaiting_payment: 'payDeadline',
  paid: 'shipDeadline',
  shipped: 'receiveDeadline',
  received: 'receiveDeadline',
};

export function getCurrentDeadline(order: OrderState): Date | null {
  const field = DEADLINE_FIELDS[order.status];
  return field ? order[field] : null;
}

export function getCardPayDeadline(now: Date): Date {
  return addMilliseconds(now, CARD_PAYMENT_MINUTES * MINUTE_MS);
}

function isOverdue(order: OrderState, now: Date): boolean {
  const deadline = getCurrentDeadline(order);
  return deadline !== null && deadline <= now;
}

/** Ends the dispute and postpones the current deadline by the time that the order was frozen. */
function getResumeChanges(order: OrderState, now: Date): Partial<OrderState> {
  const field = DEADLINE_FIELDS[order.status];
  const deadline = getCurrentDeadline(order);
  if (!field || !deadline || !order.disputedAt) {
    throw new Error(`Cannot resume a ${order.status} order without a deadline and disputedAt`);
  }
  const frozenMs = now.getTime() - order.disputedAt.getTime();
  return { disputedAt: null, [field]: addMilliseconds(deadline, frozenMs) };
}

/** Everything that can happen to an order. An actor and action pair has at most one row. */
export const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  {
    actor: 'buyer',
    action: 'pay',
    from: ['awaiting_payment'],
    guard: (order, now) => order.paymentMethod === 'card' && !isOverdue(order, now),
  },
  {
    actor: 'system',
    action: 'refuse_payment',
    from: ['awaiting_payment'],
    // Only the first refusal restarts the timer. Otherwise a bad card could hold an item forever.
    guard: (order, now) => !order.wasPaymentRefused && !isOverdue(order, now),
    getChanges: (_order, now) => ({
      wasPaymentRefused: true,
      payDeadline: getCardPayDeadline(now),
    }),
    event: 'payment_refused',
  },
  {
    actor: 'system',
    action: 'confirm_payment',
    from: ['awaiting_payment'],
    to: 'paid',
    getChanges: (_order, now) => ({ shipDeadline: addMilliseconds(now, SHIPPING_DAYS * DAY_MS) }),
    event: 'paid',
  },
  {
    actor: 'system',
    action: 'expire',
    from: ['awaiting_payment'],
    to: 'cancelled',
    guard: isOverdue,
    event: 'expired',
  },
  {
    actor: 'system',
    action: 'abort',
    from: ['awaiting_payment'],
    to: 'cancelled',
    event: 'aborted',
  },
  {
    actor: 'seller',
    action: 'ship',
    from: ['paid'],
    to: 'shipped',
    getChanges: (_order, now) => ({
      receiveDeadline: addMilliseconds(now, AUTO_COMPLETE_DAYS * DAY_MS),
    }),
    event: 'shipped',
  },
  {
    actor: 'buyer',
    action: 'cancel',
    from: ['paid'],
    to: 'cancelled',
    guard: isOverdue,
    event: 'cancelled_unshipped',
  },
  { actor: 'buyer', action: 'receive', from: ['shipped'], to: 'received', event: 'received' },
  {
    actor: 'buyer',
    action: 'rate',
    from: ['received', 'completed'],
    to: 'completed',
    guard: order => !order.hasBuyerRated,
    getChanges: () => ({ hasBuyerRated: true }),
    event: 'buyer_rated',
  },
  {
    actor: 'seller',
    action: 'rate',
    from: ['completed'],
    guard: order => !order.hasSellerRated,
    getChanges: () => ({ hasSellerRated: true }),
    event: 'seller_rated',
  },
  {
    actor: 'system',
    action: 'complete',
    from: ['shipped', 'received'],
    to: 'completed',
    guard: isOverdue,
    event: 'auto_completed',
  },
  {
    actor: 'buyer',
    action: 'dispute',
    from: ESCROW_ORDER_STATUSES,
    getChanges: (_order, now) => ({ disputedAt: now }),
    event: 'buyer_disputed',
  },
  {
    actor: 'seller',
    action: 'dispute',
    from: ESCROW_ORDER_STATUSES,
    getChanges: (_order, now) => ({ disputedAt: now }),
    event: 'seller_disputed',
  },
  {
    actor: 'staff',
    action: 'resume',
    from: ESCROW_ORDER_STATUSES,
    dispute: 'required',
    getChanges: getResumeChanges,
    event: 'staff_resumed',
  },
  {
    actor: 'staff',
    action: 'complete',
    from: ESCROW_ORDER_STATUSES,
    to: 'completed',
    dispute: 'required',
    getChanges: () => ({ disputedAt: null }),
    event: 'staff_completed',
  },
  {
    actor: 'staff',
    action: 'cancel',
    from: OPEN_ORDER_STATUSES,
    to: 'cancelled',
    dispute: 'ignored',
    getChanges: () => ({ disputedAt: null }),
    event: 'staff_cancelled',
  },
  { actor: 'buyer', action: 'message', from: ORDER_STATUSES, dispute: 'ignored' },
  { actor: 'seller', action: 'message', from: ORDER_STATUSES, dispute: 'ignored' },
];
