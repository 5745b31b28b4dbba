import { createRequiredTextSchema } from '@gareichi/core/validation/fieldSchemas';
import { z } from 'zod';
import type { PaymentInstructions, PaymentState } from '../paymentProcessor';

const webUrlSchema = z.url({ protocol: /^https?$/ });

export const paymentSchema = z.object({
  id: z.string(),
  status: z.enum([
    'pending',
    'authorized',
    'captured',
    'cancelled',
    'expired',
    'refunded',
    'failed',
  ]),
  total: z.int(),
  currency: z.literal('JPY'),
  amount_refunded: z.int(),
  payment_deadline: z.iso.datetime({ offset: true }).nullish(),
  payment_details: z.object({
    receipt: z.string().nullish(),
    confirmation_code: z.string().nullish(),
    bank_id: z.string().nullish(),
    customer_id: z.string().nullish(),
    confirmation_id: z.string().nullish(),
    instructions_url: webUrlSchema.nullish(),
  }),
  refund_requests: z.array(
    z.object({
      status: z.enum(['pending', 'rejected', 'completed']),
      description: z.string().nullish(),
    }),
  ),
});
export type KomojuPayment = z.output<typeof paymentSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'completed', 'cancelled']),
  expired: z.boolean(),
  amount: z.int(),
  session_url: webUrlSchema,
  payment: paymentSchema.nullish(),
});
type KomojuSession = z.output<typeof sessionSchema>;

const resourceIdSchema = createRequiredTextSchema(255);

export const paymentEventSchema = z.object({
  type: z.string().startsWith('payment.'),
  data: z.object({
    id: resourceIdSchema,
    session: resourceIdSchema.nullish(),
    external_order_num: z.uuid(),
  }),
});

export const errorSchema = z.object({ error: z.object({ code: z.string() }) });

export function toPaymentState(payment: KomojuPayment): PaymentState {
  switch (payment.status) {
    case 'captured':
    case 'refunded':
      return { status: 'captured', paymentId: payment.id, amount: payment.total };
    // `authorized` means only that a cash code was issued.
    case 'pending':
    case 'authorized':
      return { status: 'open' };
    case 'failed':
      return { status: 'refused' };
    case 'cancelled':
    case 'expired':
      return { status: 'closed' };
  }
}

export function toSessionState(session: KomojuSession): PaymentState {
  const paymentState = session.payment && toPaymentState(session.payment);
  if (paymentState?.status === 'captured') {
    return paymentState;
  }
  if (session.status === 'cancelled' || session.expired) {
    return { status: 'closed' };
  }
  return { status: paymentState?.status === 'refused' ? 'refused' : 'open' };
}

export function toCashInstructions({
  payment_details: details,
}: KomojuPayment): PaymentInstructions {
  return {
    paymentCode: details.receipt ?? details.customer_id,
    confirmationCode: details.confirmation_code ?? details.confirmation_id,
    institutionCode: details.bank_id,
    instructionsUrl: details.instructions_url,
  };
}
