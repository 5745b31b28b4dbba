import { z } from 'zod';
import { bankAccountInputSchema } from '../bank/bankAccountInput';
import {
  disputeInputSchema,
  messageInputSchema,
  orderInputSchema,
  ratingInputSchema,
  shipmentInputSchema,
} from '../orders/orderInput';
import { ORDER_ROLES, ORDER_STATUSES } from '../orders/orderOptions';
import { idParamsSchema } from '../validation/fieldSchemas';
import { messageSchema, orderSchema, orderSummarySchema } from './orderSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';

const ORDER_ACTION = {
  method: 'POST',
  access: 'member',
  params: idParamsSchema,
  response: orderSchema,
} as const;

export const orderRoutes = {
  getPaymentCaps: defineRoute({
    method: 'GET',
    path: '/payment-caps',
    summary: 'Read the largest totals payable at a convenience store and at an ATM',
    access: 'member',
    response: z.object({ store: z.number(), atm: z.number() }),
  }),
  createOrder: defineRoute({
    method: 'POST',
    path: '/orders',
    summary: 'Reserve a listing and start its payment',
    access: 'active_member',
    body: orderInputSchema,
    idempotent: true,
    status: 201,
    response: orderSchema,
  }),
  listOrders: defineRoute({
    method: 'GET',
    path: '/orders',
    summary: 'List your purchases or your sales, newest first',
    access: 'member',
    query: pageQuerySchema.extend({
      role: z.enum(ORDER_ROLES).default('buyer'),
      status: z.enum(ORDER_STATUSES).optional(),
    }),
    response: createPageSchema(orderSummarySchema),
  }),
  getOrder: defineRoute({
    method: 'GET',
    path: '/orders/{id}',
    summary: 'Read an order of which you are the buyer or the seller',
    access: 'member',
    params: idParamsSchema,
    response: orderSchema,
  }),
  findListingOrder: defineRoute({
    method: 'GET',
    path: '/listings/{id}/order',
    summary: "Find a listing's uncancelled order, if you are its buyer or seller",
    access: 'member',
    params: idParamsSchema,
    response: z.object({ orderId: z.string().nullable() }),
  }),
  payOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/pay',
    summary: 'Cancel the current card page and open a new one',
    access: 'active_member',
  }),
  checkPayment: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/check-payment',
    summary: 'Ask the processor about the payment without waiting for its webhook',
  }),
  shipOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/ship',
    summary: 'Mark a paid order as shipped',
    body: shipmentInputSchema,
  }),
  receiveOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/receive',
    summary: 'Mark a shipped order as received',
  }),
  rateOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/rate',
    summary: "Rate the other party once. The buyer's rating completes the order",
    body: ratingInputSchema,
  }),
  cancelOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/cancel',
    summary: 'Cancel a purchase that was not shipped in time, for a full refund',
  }),
  disputeOrder: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/dispute',
    summary: 'Open a dispute, which freezes the order until staff resolve it',
    body: disputeInputSchema,
  }),
  setRefundAccount: defineRoute({
    ...ORDER_ACTION,
    path: '/orders/{id}/refund-account',
    summary: 'Give the bank account to which a cash payment is refunded',
    body: bankAccountInputSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/orders/{id}/messages',
    summary: "List an order's messages, newest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/orders/{id}/messages',
    summary: 'Send a message to the other party',
    access: 'active_member',
    params: idParamsSchema,
    body: messageInputSchema,
    idempotent: true,
    status: 201,
    response: messageSchema,
  }),
};
