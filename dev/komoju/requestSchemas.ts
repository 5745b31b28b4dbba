import { z } from 'zod';

const localeSchema = z.enum(['ja', 'en']).default('ja');
const katakanaSchema = z.string().regex(/^[ァ-ヶー]+$/);
const chargeSchema = z.object({
  amount: z.int().positive(),
  currency: z.literal('JPY'),
  metadata: z.record(z.string(), z.string()).default({}),
});
const cashDetailsSchema = z.object({
  email: z.email(),
  expiry_days: z.int().min(1).max(59).default(3),
});

export const sessionRequestSchema = chargeSchema.extend({
  return_url: z.url(),
  default_locale: localeSchema,
  expires_in_seconds: z.int().max(86_400).default(86_400),
  payment_data: z.object({ external_order_num: z.string() }),
});
export type SessionRequest = z.output<typeof sessionRequestSchema>;

export const cashPaymentRequestSchema = chargeSchema.extend({
  tax: z.int().optional(),
  locale: localeSchema,
  external_order_num: z.string(),
  payment_details: z.discriminatedUnion('type', [
    cashDetailsSchema.extend({
      type: z.literal('konbini'),
      store: z.enum([
        'seven-eleven',
        'lawson',
        'family-mart',
        'ministop',
        'daily-yamazaki',
        'seicomart',
      ]),
    }),
    cashDetailsSchema.extend({
      type: z.literal('pay_easy'),
      phone: z.string(),
      family_name: z.string(),
      given_name: z.string(),
      family_name_kana: katakanaSchema,
      given_name_kana: katakanaSchema,
    }),
  ]),
});
export type CashPaymentRequest = z.output<typeof cashPaymentRequestSchema>;

export const cardRefundSchema = z.object({ amount: z.int().positive().optional() });

export const cashRefundSchema = z.object({
  amount: z.int().positive(),
  customer_name: z.string().regex(/^[ -~ｦ-ﾟ]+$/),
  bank_name: z.string(),
  branch_number: z.string().length(3),
  account_type: z.enum(['normal', 'checking', 'savings']),
  account_number: z.int(),
  include_payment_method_fee: z.boolean(),
  description: z.string().optional(),
});
export type CashRefund = z.output<typeof cashRefundSchema>;
