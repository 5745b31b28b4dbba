import { createHmac, timingSafeEqual } from 'node:crypto';
import { CARD_PAYMENT_MINUTES, CASH_PAYMENT_DAYS } from '@gareichi/core/orders/orderRules';
import type { CashPaymentCaps } from '@gareichi/core/orders/paymentOptions';
import { z } from 'zod';
import {
  type CreatedPayment,
  type PaymentChannel,
  type PaymentEvent,
  type PaymentProcessor,
  PaymentProcessorError,
  type PaymentReference,
  type PaymentRequest,
  type PaymentState,
  type RefundBankAccount,
  type RefundRequest,
  type RefundState,
} from '../paymentProcessor';
import { KomojuClient, KomojuRejection } from './komojuClient';
import {
  type KomojuPayment,
  paymentEventSchema,
  paymentSchema,
  sessionSchema,
  toCashInstructions,
  toPaymentState,
  toSessionState,
} from './komojuResources';

// A refusal in the last second of the first period starts a second one.
const SESSION_LIFETIME_SECONDS = 2 * CARD_PAYMENT_MINUTES * 60;
const ACCOUNT_TYPES = { ordinary: 'normal', current: 'checking' };

export interface KomojuSettings {
  apiUrl: string;
  secretKey: string;
  webhookSecret: string;
  cashCaps: CashPaymentCaps;
}

type CashChannel = Exclude<PaymentChannel, { type: 'card' }>;

function toPaymentDetails(channel: CashChannel): object {
  const common = { email: channel.email, expiry_days: CASH_PAYMENT_DAYS };
  if (channel.type === 'store') {
    return { ...common, type: 'konbini', store: channel.store };
  }
  return {
    ...common,
    type: 'pay_easy',
    phone: channel.phone,
    family_name: channel.familyNameKana,
    given_name: channel.givenNameKana,
    family_name_kana: channel.familyNameKana,
    given_name_kana: channel.givenNameKana,
  };
}

function toRefundDestination(bankAccount: RefundBankAccount): object {
  return {
    customer_name: bankAccount.holderKana,
    bank_name: bankAccount.bankName,
    bank_code: bankAccount.bankCode,
    branch_number: bankAccount.branchCode,
    account_type: ACCOUNT_TYPES[bankAccount.accountType],
    account_number: Number(bankAccount.accountNo),
  };
}

function getResourcePath({ method, processorRef }: PaymentReference): string {
  return `${method === 'card' ? 'sessions' : 'payments'}/${encodeURIComponent(processorRef)}`;
}

/** A tax or customer fee set in KOMOJU's dashboard would charge more than the buyer agreed to. */
function assertTotal(actualTotal: number, expectedTotal: number): void {
  if (actualTotal !== expectedTotal) {
    throw new PaymentProcessorError(`KOMOJU's total is ${actualTotal}, expected ${expectedTotal}`);
  }
}

/** Returns `null` unless a refund of `payment` has finished, is under way or was rejected. */
function findRefundState(payment: KomojuPayment, request: RefundRequest): RefundState | null {
  const statuses = payment.refund_requests.map(({ status }) => status);
  if (payment.amount_refunded >= request.amount || statuses.includes('completed')) {
    return { status: 'done' };
  }
  if (statuses.includes('pending')) {
    return { status: 'pending' };
  }
  if (payment.refund_requests.some(({ description }) => description === request.idempotencyKey)) {
    return { status: 'rejected', cause: `KOMOJU rejected the refund request for ${payment.id}` };
  }
  return null;
}

export class KomojuProcessor implements PaymentProcessor {
  readonly cashCaps: CashPaymentCaps;
  private readonly client: KomojuClient;
  private readonly webhookSecret: string;

  constructor(settings: KomojuSettings) {
    this.cashCaps = settings.cashCaps;
    this.client = new KomojuClient(settings.apiUrl, settings.secretKey);
    this.webhookSecret = settings.webhookSecret;
  }

  createPayment(request: PaymentRequest): Promise<CreatedPayment> {
    return request.channel.type === 'card'
      ? this.createCardSession(request, request.channel.returnUrl)
      : this.createCashPayment(request, request.channel);
  }

  async readPayment(reference: PaymentReference): Promise<PaymentState> {
    const path = getResourcePath(reference);
    return reference.method === 'card'
      ? toSessionState(await this.client.get(path, sessionSchema))
      : toPaymentState(await this.client.get(path, paymentSchema));
  }

  async cancelPayment(reference: PaymentReference): Promise<PaymentState> {
    try {
      await this.client.post(`${getResourcePath(reference)}/cancel`, z.unknown());
    } catch (error) {
      // KOMOJU declines to cancel what is already paid, cancelled or expired.
      if (!(error instanceof KomojuRejection)) {
        throw error;
      }
    }
    const state = await this.readPayment(reference);
    if (state.status === 'open' || state.status === 'refused') {
      throw new PaymentProcessorError(
        `${reference.processorRef} is still payable after cancelling`,
      );
    }
    return state;
  }

  async refundPayment(request: RefundRequest): Promise<RefundState> {
    // KOMOJU forgets an idempotency key after 24 hours, so the payment is read first.
    const payment = await this.client.get(`payments/${request.paymentId}`, paymentSchema);
    try {
      return findRefundState(payment, request) ?? (await this.submitRefund(request));
    } catch (error) {
      if (error instanceof KomojuRejection) {
        return { status: 'rejected', cause: error.message };
      }
      throw error;
    }
  }

  isWebhookAuthentic(rawBody: Buffer, headers: Headers): boolean {
    const expected = Buffer.from(
      createHmac('sha256', this.webhookSecret).update(rawBody).digest('hex'),
    );
    const actual = Buffer.from(headers.get('X-Komoju-Signature') ?? '');
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  }

  parseWebhook(body: unknown): PaymentEvent | null {
    const payment = paymentEventSchema.safeParse(body).data?.data;
    return payment
      ? { attemptId: payment.external_order_num, processorRef: payment.session ?? payment.id }
      : null;
  }

  private async createCardSession(
    { attemptId, orderId, amount, language }: PaymentRequest,
    returnUrl: string,
  ): Promise<CreatedPayment> {
    const session = await this.client.post('sessions', sessionSchema, {
      idempotencyKey: attemptId,
      body: {
        mode: 'payment',
        amount,
        currency: 'JPY',
        payment_types: ['credit_card'],
        return_url: returnUrl,
        default_locale: language,
        expires_in_seconds: SESSION_LIFETIME_SECONDS,
        metadata: { order_id: orderId },
        payment_data: { capture: 'auto', external_order_num: attemptId },
      },
    });
    assertTotal(session.amount, amount);
    return {
      processorRef: session.id,
      instructions: { paymentUrl: session.session_url },
      deadline: null,
    };
  }

  private async createCashPayment(
    { attemptId, orderId, amount, language }: PaymentRequest,
    channel: CashChannel,
  ): Promise<CreatedPayment> {
    const payment = await this.client.post('payments', paymentSchema, {
      idempotencyKey: attemptId,
      body: {
        amount,
        tax: 0,
        currency: 'JPY',
        locale: language,
        external_order_num: attemptId,
        metadata: { order_id: orderId },
        payment_details: toPaymentDetails(channel),
      },
    });
    assertTotal(payment.total, amount);
    const instructions = toCashInstructions(payment);
    if (!instructions.paymentCode || !payment.payment_deadline) {
      throw new PaymentProcessorError(`KOMOJU payment ${payment.id} has no code or no deadline`);
    }
    return { processorRef: payment.id, instructions, deadline: new Date(payment.payment_deadline) };
  }

  private async submitRefund({
    idempotencyKey,
    paymentId,
    amount,
    bankAccount,
  }: RefundRequest): Promise<RefundState> {
    if (bankAccount) {
      await this.client.post(`payments/${paymentId}/refund_request`, z.unknown(), {
        idempotencyKey,
        body: {
          amount,
          description: idempotencyKey,
          include_payment_method_fee: false,
          ...toRefundDestination(bankAccount),
        },
      });
      return { status: 'pending' };
    }
    await this.client.post(`payments/${paymentId}/refund`, z.unknown(), {
      idempotencyKey,
      body: { amount },
    });
    return { status: 'done' };
  }
}
