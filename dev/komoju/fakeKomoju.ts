import { addMilliseconds, DAY_MS, SECOND_MS } from '@gareichi/core/calendar/durations';
import { addDays, getStartOfJapanDate, toJapanDate } from '@gareichi/core/calendar/japanTime';
import type { Clock } from '@gareichi/server/context';
import pLimit from 'p-limit';
import type { DocumentStore } from './documentStore';
import type { CashPaymentRequest, CashRefund, SessionRequest } from './requestSchemas';
import {
  createApiError,
  createDigits,
  createResourceId,
  type Payment,
  type Session,
} from './resources';
import type { WebhookSender } from './webhookSender';

const CONSUMPTION_TAX_RATE = 0.1;
const CASH_REFUND_DURATION_MS = DAY_MS;

export type PaymentOutcome = 'paid' | 'refused';

/** KOMOJU's state and rules, as far as its documentation and SDK describe them. */
export class FakeKomoju {
  /** `lost_response` carries out a request and then reports an error. */
  outage: 'none' | 'unavailable' | 'lost_response' = 'none';
  rejectsRefunds = false;
  /** Runs read-modify-write steps one at a time. */
  readonly runExclusively = pLimit(1);

  constructor(
    readonly store: DocumentStore,
    readonly webhooks: WebhookSender,
    private readonly clock: Clock,
    private readonly publicUrl: string,
  ) {}

  resetSwitches(): void {
    this.outage = 'none';
    this.rejectsRefunds = false;
    this.webhooks.mode = 'deliver';
  }

  createSession(request: SessionRequest): Promise<Session> {
    const id = createResourceId();
    return this.store.saveDocument<Session>({
      ...request,
      id,
      resource: 'session',
      status: 'pending',
      expired: false,
      session_url: `${this.publicUrl}/sessions/${id}`,
      created_at: this.clock.now().toISOString(),
    });
  }

  async readSession(id: string): Promise<Session> {
    const session = await this.findResource<Session>({ id, resource: 'session' });
    const isOverdue = this.hasPassed(session.created_at, session.expires_in_seconds * SECOND_MS);
    return { ...session, expired: session.status === 'pending' && isOverdue };
  }

  async cancelSession(id: string): Promise<Session> {
    const session = await this.readSession(id);
    if (session.status !== 'pending') {
      throw createApiError(422, 'not_cancellable');
    }
    return this.store.saveDocument<Session>({ ...session, status: 'cancelled' });
  }

  async createCashPayment(request: CashPaymentRequest): Promise<Payment> {
    const {
      amount,
      tax = Math.round(amount * CONSUMPTION_TAX_RATE),
      payment_details: details,
    } = request;
    const id = createResourceId();
    const firstExpiredDate = addDays(toJapanDate(this.clock.now()), details.expiry_days + 1);
    const codes =
      details.type === 'pay_easy'
        ? {
            bank_id: createDigits(5),
            customer_id: createDigits(11),
            confirmation_id: createDigits(6),
          }
        : {
            receipt: createDigits(12),
            confirmation_code: details.store === 'seven-eleven' ? null : createDigits(4),
          };
    return this.saveAndAnnounce({
      ...request,
      id,
      resource: 'payment',
      status: 'authorized',
      total: amount + tax,
      amount_refunded: 0,
      session: null,
      payment_deadline: addMilliseconds(
        getStartOfJapanDate(firstExpiredDate),
        -SECOND_MS,
      ).toISOString(),
      payment_details: {
        ...details,
        ...codes,
        instructions_url: `${this.publicUrl}/instructions/${id}`,
      },
      refund_requests: [],
      created_at: this.clock.now().toISOString(),
    });
  }

  /** Also applies what time has done: expiry, and the result of a cash refund. */
  async readPayment(id: string): Promise<Payment> {
    const payment = await this.findResource<Payment>({ id, resource: 'payment' });
    if (
      payment.status === 'authorized' &&
      payment.payment_deadline &&
      this.hasPassed(payment.payment_deadline)
    ) {
      payment.status = 'expired';
    }
    for (const request of payment.refund_requests) {
      if (
        request.status === 'pending' &&
        this.hasPassed(request.created_at, CASH_REFUND_DURATION_MS)
      ) {
        request.status = this.rejectsRefunds ? 'rejected' : 'completed';
        payment.amount_refunded += this.rejectsRefunds ? 0 : request.amount;
      }
    }
    return this.store.saveDocument(payment);
  }

  async cancelPayment(id: string): Promise<Payment> {
    const payment = await this.readPayment(id);
    if (payment.status !== 'authorized') {
      throw createApiError(422, 'not_cancellable');
    }
    return this.saveAndAnnounce({ ...payment, status: 'cancelled' });
  }

  async refundCardPayment(id: string, requestedAmount?: number): Promise<Payment> {
    const payment = await this.readPayment(id);
    const refundedAmount = payment.amount_refunded + (requestedAmount ?? payment.total);
    if (
      payment.payment_details.type !== 'credit_card' ||
      payment.status !== 'captured' ||
      refundedAmount > payment.total
    ) {
      throw createApiError(422, 'not_refundable');
    }
    if (this.rejectsRefunds) {
      throw createApiError(422, 'insufficient_funds');
    }
    const status = refundedAmount === payment.total ? 'refunded' : 'captured';
    return this.saveAndAnnounce({ ...payment, status, amount_refunded: refundedAmount });
  }

  async requestCashRefund(id: string, request: CashRefund): Promise<void> {
    const payment = await this.readPayment(id);
    if (payment.status !== 'captured' || request.amount > payment.total) {
      throw createApiError(422, 'not_refundable');
    }
    payment.refund_requests.push({
      ...request,
      status: 'pending',
      created_at: this.clock.now().toISOString(),
    });
    await this.store.saveDocument(payment);
  }

  /**
   * Acts as the buyer on the order's latest session or code, and waits for the webhook. It ignores
   * cancellation and expiry, which simulates late money. `total` overrides the amount paid.
   */
  async settleOrder(orderId: string, outcome: PaymentOutcome, total?: number): Promise<void> {
    const resources = await this.store.findDocuments<Payment | Session>({
      metadata: { order_id: orderId },
    });
    const latest = resources.find(found => found.resource === 'session' || found.session === null);
    if (!latest) {
      throw createApiError(404, 'not_found');
    }
    await this.settleResource(latest.id, outcome, total);
  }

  async settleResource(id: string, outcome: PaymentOutcome, total?: number): Promise<void> {
    const payment = await this.runExclusively(async () => {
      const resource = await this.findResource<Payment | Session>({ id });
      const current =
        resource.resource === 'session' ? await this.getSessionPayment(resource) : resource;
      if (current.status === 'captured' || current.status === 'refunded') {
        return current;
      }
      if (resource.resource === 'payment' && outcome === 'refused') {
        throw createApiError(422, 'cash_cannot_be_refused');
      }
      if (resource.resource === 'session' && outcome === 'paid') {
        await this.store.saveDocument<Session>({ ...resource, status: 'completed' });
      }
      return this.store.saveDocument<Payment>({
        ...current,
        status: outcome === 'paid' ? 'captured' : 'failed',
        total: total ?? current.total,
      });
    });
    await this.webhooks.sendEvent(payment);
  }

  async findSessionPayment(sessionId: string): Promise<Payment | undefined> {
    const [payment] = await this.store.findDocuments<Payment>({ session: sessionId });
    return payment;
  }

  /** A session has one payment, which can fail repeatedly and then be captured. */
  private async getSessionPayment(session: Session): Promise<Payment> {
    const { amount, currency, metadata } = session;
    return (
      (await this.findSessionPayment(session.id)) ?? {
        id: createResourceId(),
        resource: 'payment',
        status: 'authorized',
        amount,
        total: amount,
        amount_refunded: 0,
        currency,
        metadata,
        external_order_num: session.payment_data.external_order_num,
        session: session.id,
        locale: session.default_locale,
        payment_deadline: null,
        payment_details: { type: 'credit_card' },
        refund_requests: [],
        created_at: this.clock.now().toISOString(),
      }
    );
  }

  private async findResource<Resource>(pattern: Partial<Resource>): Promise<Resource> {
    const [resource] = await this.store.findDocuments(pattern);
    if (!resource) {
      throw createApiError(404, 'not_found');
    }
    return resource;
  }

  /** Does not wait for the webhook, which can therefore overtake the API's response. */
  private async saveAndAnnounce(payment: Payment): Promise<Payment> {
    await this.store.saveDocument(payment);
    void this.webhooks.sendEvent(payment);
    return payment;
  }

  private hasPassed(instant: string, delayMs = 0): boolean {
    return addMilliseconds(new Date(instant), delayMs) < this.clock.now();
  }
}
