import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import type { Language } from '@gareichi/core/i18n/language';
import type { PaymentMethod } from '@gareichi/core/money/fees';
import type { CashPaymentCaps, PayAt } from '@gareichi/core/orders/paymentOptions';

export type PaymentChannel =
  | { type: 'card'; returnUrl: string }
  | { type: 'store'; store: Exclude<PayAt, 'atm'>; email: string }
  | { type: 'atm'; email: string; phone: string; familyNameKana: string; givenNameKana: string };

export interface PaymentRequest {
  /** Repeating a request with the same `attemptId` creates no second payment. */
  attemptId: string;
  orderId: string;
  amount: number;
  language: Language;
  channel: PaymentChannel;
}

/** What the buyer needs in order to pay. */
export interface PaymentInstructions {
  paymentUrl?: string | null;
  paymentCode?: string | null;
  confirmationCode?: string | null;
  /** Pay-easy's collecting institution number (収納機関番号). */
  institutionCode?: string | null;
  instructionsUrl?: string | null;
}

export interface CreatedPayment {
  processorRef: string;
  instructions: PaymentInstructions;
  /** When a cash code stops being payable. `null` for cards. */
  deadline: Date | null;
}

export interface PaymentReference {
  method: PaymentMethod;
  processorRef: string;
}

/** `refused` is not final: the buyer can try another card on the same page. */
export type PaymentState =
  | { status: 'open' | 'refused' | 'closed' }
  | { status: 'captured'; paymentId: string; amount: number };

export interface RefundBankAccount extends BankAccountInput {
  bankName: string;
}

export interface RefundRequest {
  idempotencyKey: string;
  paymentId: string;
  amount: number;
  /** Where a cash payment is returned to. `null` for cards. */
  bankAccount: RefundBankAccount | null;
}

export type RefundState = { status: 'done' | 'pending' } | { status: 'rejected'; cause: string };

/** A webhook only says which attempt to read again, because events repeat and arrive out of order. */
export interface PaymentEvent {
  attemptId: string;
  processorRef: string;
}

/** The processor was unreachable, refused the call or answered unexpectedly. */
export class PaymentProcessorError extends Error {
  override name = 'PaymentProcessorError';
}

/** Every asynchronous method rejects with `PaymentProcessorError`. Call none inside a transaction. */
export interface PaymentProcessor {
  cashCaps: CashPaymentCaps;
  createPayment(request: PaymentRequest): Promise<CreatedPayment>;
  readPayment(reference: PaymentReference): Promise<PaymentState>;
  /** Resolves to `closed`, or to `captured` if the buyer paid first. */
  cancelPayment(reference: PaymentReference): Promise<PaymentState>;
  /** Starts the refund unless one is under way, and reports its state. Safe to repeat. */
  refundPayment(request: RefundRequest): Promise<RefundState>;
  isWebhookAuthentic(rawBody: Buffer, headers: Headers): boolean;
  /** Returns `null` for an event that concerns none of our attempts. */
  parseWebhook(body: unknown): PaymentEvent | null;
}
