import { randomInt, randomUUID } from 'node:crypto';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { orderSchema } from '@gareichi/core/api/orderSchemas';
import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { calculateBuyerTotal, calculateSaleProceeds } from '@gareichi/core/money/fees';
import type { OrderInput } from '@gareichi/core/orders/orderInput';
import type { OrderActor } from '@gareichi/core/orders/orderOptions';
import { getOrderProgress, requireTransition } from '@gareichi/core/orders/orderProgress';
import { CASH_PAYMENT_DAYS } from '@gareichi/core/orders/orderRules';
import { getCardPayDeadline, type OrderAction } from '@gareichi/core/orders/orderTransitions';
import { getOrderRole } from '@gareichi/server/orders/transitionOrder';
import type { z } from 'zod';
import { getListing, toListing } from './listingHandlers';
import { getById, implementMemoryRoute, toPage } from './memoryRoute';
import type { MemoryListing, MemoryOrder, MemoryState, MemoryUser } from './state';

type OrderResponse = z.input<typeof orderSchema>;

interface OrderRequest {
  caller: MemoryUser;
  params: { id: string };
}

function listOwnOrders(state: MemoryState, user: MemoryUser): MemoryOrder[] {
  return state.orders.filter(order => order.buyer === user || order.seller === user);
}

function getOwnOrder(state: MemoryState, { caller, params }: OrderRequest): MemoryOrder {
  return getById(listOwnOrders(state, caller), params.id, 'order_not_found');
}

function toOrder({ now }: MemoryState, order: MemoryOrder, viewer: MemoryUser): OrderResponse {
  const role = getOrderRole(order, viewer.id);
  const isUnpaid = order.status === 'awaiting_payment';
  const isAddressHidden = role === 'seller' && (isUnpaid || order.status === 'cancelled');
  const isPayable = role === 'buyer' && isUnpaid;
  return {
    ...order,
    ...getOrderProgress(order, role, now),
    role,
    messageCount: order.messages.length,
    addressSnapshot: isAddressHidden ? null : order.addressSnapshot,
    paymentUrl: isPayable ? order.paymentUrl : null,
    paymentCode: isPayable ? order.paymentCode : null,
  };
}

export function applyAction(
  { now }: MemoryState,
  order: MemoryOrder,
  actor: OrderActor,
  action: OrderAction,
): void {
  const previousStatus = order.status;
  const { to = previousStatus, getChanges, event } = requireTransition(order, actor, action, now);
  Object.assign(order, getChanges?.(order, now), { status: to });
  if (event) {
    order.timeline.push({ type: event, createdAt: now });
  }

  const enteredStatus = to === previousStatus ? null : to;
  if (enteredStatus === 'paid') {
    order.listing.status = 'sold';
  } else if (enteredStatus === 'cancelled') {
    order.listing.status = previousStatus === 'awaiting_payment' ? 'on_sale' : 'draft';
  } else if (enteredStatus === 'completed') {
    order.completedAt = now;
    const entry = { id: randomUUID(), amount: order.sellerNet, createdAt: now };
    order.seller.ledger.unshift({ ...entry, kind: 'sale', sale: order });
  }
}

/** Expires or completes every order whose deadline has passed. */
export function applyDueActions(state: MemoryState): void {
  for (const order of state.orders) {
    const { actions } = getOrderProgress(order, 'system', state.now);
    const dueAction = actions.find(action => action === 'expire' || action === 'complete');
    if (dueAction) {
      applyAction(state, order, 'system', dueAction);
    }
  }
}

function applyCallerAction(
  state: MemoryState,
  request: OrderRequest,
  action: OrderAction,
  changes?: Partial<MemoryOrder>,
): OrderResponse {
  const order = getOwnOrder(state, request);
  applyAction(state, order, getOrderRole(order, request.caller.id), action);
  return toOrder(state, Object.assign(order, changes), request.caller);
}

function assertPurchasable(listing: MemoryListing, buyer: MemoryUser, input: OrderInput): void {
  if (listing.seller === buyer) {
    throw new RequestError('own_listing');
  }
  if (listing.status !== 'on_sale') {
    throw new RequestError('just_sold');
  }
  if (buyer.blockedUsers.has(listing.seller) || listing.seller.blockedUsers.has(buyer)) {
    throw new RequestError('purchase_blocked');
  }
  if (typeof input.expectedPrice === 'number' && input.expectedPrice !== listing.price) {
    throw new RequestError('price_changed', { details: { price: listing.price } });
  }
}

function createPayment(input: OrderInput, now: Date) {
  return input.paymentMethod === 'card'
    ? { payAt: null, payDeadline: getCardPayDeadline(now), paymentUrl: `/pay/${randomUUID()}` }
    : {
        payAt: input.payAt,
        payDeadline: addMilliseconds(now, CASH_PAYMENT_DAYS * DAY_MS),
        paymentCode: String(randomInt(100_000, 1_000_000)),
      };
}

function createOrder(state: MemoryState, buyer: MemoryUser, input: OrderInput): MemoryOrder {
  const listing = getListing(state, input.listingId);
  assertPurchasable(listing, buyer, input);
  const { seller, price, shippingPayer } = listing;
  const order: MemoryOrder = {
    ...calculateSaleProceeds(price),
    ...calculateBuyerTotal(price, input.paymentMethod),
    ...createPayment(input, state.now),
    id: randomUUID(),
    listing,
    listingId: listing.id,
    buyer,
    buyerId: buyer.id,
    seller,
    sellerId: seller.id,
    itemName: listing.name,
    coverPhoto: toListing(state, listing).coverPhoto,
    price,
    shippingPayer,
    carrier: listing.shippingMethod,
    trackingNo: null,
    addressSnapshot: { ...getById(buyer.addresses, input.addressId, 'address_not_found') },
    paymentMethod: input.paymentMethod,
    status: 'awaiting_payment',
    shipDeadline: null,
    receiveDeadline: null,
    disputedAt: null,
    wasPaymentRefused: false,
    hasBuyerRated: false,
    hasSellerRated: false,
    timeline: [{ type: 'purchased', createdAt: state.now }],
    refunds: [],
    messages: [],
    createdAt: state.now,
    completedAt: null,
  };
  listing.status = 'reserved';
  state.orders.unshift(order);
  return order;
}

export const orderHandlers = [
  implementMemoryRoute(orderRoutes.getPaymentCaps, (_request, state) => state.paymentCaps),
  implementMemoryRoute(orderRoutes.createOrder, ({ caller, body }, state) =>
    toOrder(state, createOrder(state, caller, body), caller),
  ),
  implementMemoryRoute(orderRoutes.listOrders, ({ caller, query }, state) => {
    const orders = state.orders
      .filter(order => order[query.role] === caller)
      .filter(order => query.status === undefined || order.status === query.status)
      .map(order => toOrder(state, order, caller));
    return toPage(orders, query);
  }),
  ...[orderRoutes.getOrder, orderRoutes.checkPayment].map(contract =>
    implementMemoryRoute(contract, (request, state) =>
      toOrder(state, getOwnOrder(state, request), request.caller),
    ),
  ),
  implementMemoryRoute(orderRoutes.findListingOrder, ({ caller, params }, state) => {
    const liveOrders = listOwnOrders(state, caller).filter(order => order.status !== 'cancelled');
    return { orderId: liveOrders.find(order => order.listingId === params.id)?.id ?? null };
  }),

  implementMemoryRoute(orderRoutes.payOrder, (request, state) =>
    applyCallerAction(state, request, 'pay'),
  ),
  implementMemoryRoute(orderRoutes.shipOrder, (request, state) =>
    applyCallerAction(state, request, 'ship', request.body),
  ),
  implementMemoryRoute(orderRoutes.receiveOrder, (request, state) =>
    applyCallerAction(state, request, 'receive'),
  ),
  implementMemoryRoute(orderRoutes.cancelOrder, (request, state) =>
    applyCallerAction(state, request, 'cancel'),
  ),
  implementMemoryRoute(orderRoutes.disputeOrder, (request, state) =>
    applyCallerAction(state, request, 'dispute'),
  ),
  implementMemoryRoute(orderRoutes.rateOrder, (request, state) => {
    const order = applyCallerAction(state, request, 'rate');
    const ratee = getOwnOrder(state, request)[order.role === 'buyer' ? 'seller' : 'buyer'];
    const rater = { rater: request.caller, raterRole: order.role };
    ratee.ratings.unshift({ ...request.body, ...rater, id: randomUUID(), createdAt: state.now });
    ratee[request.body.value === 'good' ? 'ratingGood' : 'ratingBad'] += 1;
    return order;
  }),
  implementMemoryRoute(ratingRoutes.listRatings, ({ params, query }, state) =>
    toPage(getById(state.users, params.id).ratings, query),
  ),

  implementMemoryRoute(orderRoutes.listMessages, (request, state) =>
    toPage(getOwnOrder(state, request).messages, request.query),
  ),
  implementMemoryRoute(orderRoutes.sendMessage, (request, state) => {
    const { id: orderId, messages } = getOwnOrder(state, request);
    const senderId = request.caller.id;
    const message = { ...request.body, id: randomUUID(), orderId, senderId, createdAt: state.now };
    messages.unshift(message);
    return message;
  }),
];
