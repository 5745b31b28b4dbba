import { z } from 'zod';
import { SHIPPING_METHODS, SHIPPING_PAYERS } from '../listings/listingOptions';
import { PAYMENT_METHODS } from '../money/fees';
import {
  ORDER_EVENT_TYPES,
  ORDER_ROLES,
  ORDER_STATUSES,
  REFUND_REASONS,
  REFUND_STATUSES,
} from '../orders/orderOptions';
import { ORDER_ACTIONS } from '../orders/orderTransitions';
import { PAY_AT_OPTIONS } from '../orders/paymentOptions';
import { timestampSchema } from '../validation/fieldSchemas';
import { addressFieldsSchema } from './addressRoutes';
import { photoSchema } from './mediaRoutes';
import { publicUserSchema } from './userSchemas';

export const orderSummarySchema = z.object({
  id: z.string(),
  listingId: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  buyer: publicUserSchema,
  seller: publicUserSchema,
  itemName: z.string(),
  coverPhoto: photoSchema.nullable(),
  price: z.number(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentFee: z.number(),
  total: z.number(),
  salesFee: z.number(),
  sellerNet: z.number(),
  status: z.enum(ORDER_STATUSES),
  disputedAt: timestampSchema.nullable(),
  /** What the caller can do now. */
  actions: z.array(z.enum(ORDER_ACTIONS)),
  nextDeadline: timestampSchema.nullable(),
  shippingPayer: z.enum(SHIPPING_PAYERS),
  carrier: z.enum(SHIPPING_METHODS).nullable(),
  trackingNo: z.string().nullable(),
  /** `null` for the seller of an unpaid or cancelled order. */
  addressSnapshot: addressFieldsSchema.nullable(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

export const orderEventSchema = z.object({
  type: z.enum(ORDER_EVENT_TYPES),
  createdAt: timestampSchema,
});

export const refundSchema = z.object({
  id: z.string(),
  method: z.enum(PAYMENT_METHODS),
  amount: z.number(),
  reason: z.enum(REFUND_REASONS),
  status: z.enum(REFUND_STATUSES),
  needsBankAccount: z.boolean(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type Refund = z.output<typeof refundSchema>;

/** Present only for the buyer, and only while it can be used to pay. */
const paymentInstructionSchema = z.string().nullable().default(null);

export const orderSchema = orderSummarySchema.extend({
  role: z.enum(ORDER_ROLES),
  payAt: z.enum(PAY_AT_OPTIONS).nullable(),
  payDeadline: timestampSchema.nullable(),
  wasPaymentRefused: z.boolean(),
  paymentUrl: paymentInstructionSchema,
  paymentCode: paymentInstructionSchema,
  confirmationCode: paymentInstructionSchema,
  institutionCode: paymentInstructionSchema,
  instructionsUrl: paymentInstructionSchema,
  timeline: z.array(orderEventSchema),
  messageCount: z.number(),
  /** Empty for the seller. */
  refunds: z.array(refundSchema),
});
export type Order = z.output<typeof orderSchema>;

export const messageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  senderId: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
});
export type Message = z.output<typeof messageSchema>;
