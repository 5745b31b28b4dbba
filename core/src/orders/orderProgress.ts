import type { ReasonCode } from '../errors/reasonCodes';
import { RequestError } from '../errors/requestError';
import type { OrderActor } from './orderOptions';
import {
  getCurrentDeadline,
  ORDER_TRANSITIONS,
  type OrderAction,
  type OrderState,
  type OrderTransition,
} from './orderTransitions';

function findRefusal(transition: OrderTransition, order: OrderState, now: Date): ReasonCode | null {
  const isDisputed = order.disputedAt !== null;
  if (isDisputed && !transition.dispute) {
    return 'order_disputed';
  }
  const isAllowed =
    transition.from.includes(order.status) &&
    (isDisputed || transition.dispute !== 'required') &&
    (transition.guard?.(order, now) ?? true);
  return isAllowed ? null : 'order_action_unavailable';
}

/** Returns what `actor` can do to `order` at `now`, and the deadline that is running, if any. */
export function getOrderProgress(
  order: OrderState,
  actor: OrderActor,
  now: Date,
): { actions: OrderAction[]; nextDeadline: Date | null } {
  return {
    actions: ORDER_TRANSITIONS.filter(
      transition => transition.actor === actor && !findRefusal(transition, order, now),
    ).map(transition => transition.action),
    nextDeadline: order.disputedAt ? null : getCurrentDeadline(order),
  };
}

/** Returns the row for `action`, or throws the `RequestError` that refuses it. */
export function requireTransition(
  order: OrderState,
  actor: OrderActor,
  action: OrderAction,
  now: Date,
): OrderTransition {
  const transition = ORDER_TRANSITIONS.find(row => row.actor === actor && row.action === action);
  if (!transition) {
    throw new RequestError('forbidden');
  }
  const refusal = findRefusal(transition, order, now);
  if (refusal) {
    throw new RequestError(refusal);
  }
  return transition;
}
