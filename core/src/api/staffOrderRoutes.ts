import { z } from 'zod';
import { ORDER_STATUSES, REFUND_REASONS, REFUND_STATUSES } from '../orders/orderOptions';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import { idParamsSchema, idSchema } from '../validation/fieldSchemas';
import { messageSchema, orderEventSchema, orderSummarySchema, refundSchema } from './orderSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';

const staffRefundSchema = refundSchema.extend({
  orderId: z.string(),
  /** The processor's id for the payment that is returned. */
  paymentId: z.string(),
  failureCount: z.number(),
  lastError: z.string().nullable(),
});
export type StaffRefund = z.output<typeof staffRefundSchema>;

export const staffOrderSchema = orderSummarySchema.extend({
  paymentRef: z.string().nullable(),
  /** `note` is the reason given for a dispute or a staff decision. */
  timeline: z.array(orderEventSchema.extend({ note: z.string().nullable() })),
  refunds: z.array(staffRefundSchema),
});
export type StaffOrder = z.output<typeof staffOrderSchema>;

const STAFF_DECISION = {
  method: 'POST',
  access: 'staff',
  params: idParamsSchema,
  body: staffDecisionSchema,
} as const;

export const staffOrderRoutes = {
  listOrders: defineRoute({
    method: 'GET',
    path: '/staff/orders',
    summary: 'List orders, newest first',
    access: 'staff',
    query: pageQuerySchema.extend({
      status: z.enum([...ORDER_STATUSES, 'disputed']).optional(),
      userId: idSchema.optional(),
    }),
    response: createPageSchema(orderSummarySchema),
  }),
  getOrder: defineRoute({
    method: 'GET',
    path: '/staff/orders/{id}',
    summary: 'Read an order with its timeline and refunds',
    access: 'staff',
    params: idParamsSchema,
    response: staffOrderSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/staff/orders/{id}/messages',
    summary: "List an order's messages, newest first",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  resumeOrder: defineRoute({
    ...STAFF_DECISION,
    path: '/staff/orders/{id}/resume',
    summary: 'End a dispute and postpone the deadline by the time frozen',
    response: staffOrderSchema,
  }),
  completeOrder: defineRoute({
    ...STAFF_DECISION,
    path: '/staff/orders/{id}/complete',
    summary: 'End a dispute by releasing the proceeds to the seller',
    response: staffOrderSchema,
  }),
  cancelOrder: defineRoute({
    ...STAFF_DECISION,
    path: '/staff/orders/{id}/cancel',
    summary: 'Cancel an open order and refund what the buyer paid',
    response: staffOrderSchema,
  }),
  listRefunds: defineRoute({
    method: 'GET',
    path: '/staff/refunds',
    summary: 'List refunds, newest first. `reason=late_payment` gives the late payments',
    access: 'staff',
    query: pageQuerySchema.extend({
      status: z.enum(REFUND_STATUSES).optional(),
      reason: z.enum(REFUND_REASONS).optional(),
    }),
    response: createPageSchema(staffRefundSchema),
  }),
  retryRefund: defineRoute({
    ...STAFF_DECISION,
    path: '/staff/refunds/{id}/retry',
    summary: 'Submit a failed refund again',
    response: staffRefundSchema,
  }),
  settleRefund: defineRoute({
    ...STAFF_DECISION,
    path: '/staff/refunds/{id}/settle',
    summary: 'Record that the operator itself paid a cash refund that lacks a usable bank account',
    response: staffRefundSchema,
  }),
};
