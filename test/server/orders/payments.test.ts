import { createHmac } from 'node:crypto';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Refund } from '@gareichi/core/api/orderSchemas';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { PaymentMethod } from '@gareichi/core/money/fees';
import { KomojuProcessor } from '@gareichi/server/payments/komoju/komojuProcessor';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { getFakeKomojuSettings, startFakeKomoju } from '../../../dev/komoju/startFakeKomoju';
import { FAKE_WEBHOOK_SECRET } from '../../../dev/komoju/webhookSender';
import { createMember } from '../../support/members';
import {
  advanceClock,
  assertBooksReconciled,
  getListingStatus,
  getOutcomeCode,
  readProcessorPayments,
} from '../../support/orderChecks';
import { createTrade, getOrder, type Trade } from '../../support/orders';
import { BANK_ACCOUNT } from '../../support/proceeds';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { komoju } = server;
const seller = await createMember(server);
const staff = await createMember(server, { isStaff: true });

afterEach(async () => {
  komoju.resetSwitches();
  await assertBooksReconciled(server);
});

function createUnpaidTrade(paymentMethod: PaymentMethod): Promise<Trade> {
  return createTrade(server, 'awaiting_payment', { seller, paymentMethod });
}

async function createCancelledTrade(
  paymentMethod: PaymentMethod,
  beforeCancel?: () => void,
): Promise<Trade> {
  const trade = await createTrade(server, 'paid', { seller, paymentMethod });
  beforeCancel?.();
  await staff.call(staffOrderRoutes.cancelOrder, {
    params: { id: trade.order.id },
    body: { reason: 'Lost parcel' },
  });
  await server.context.jobQueue.drainJobs();
  return trade;
}

async function getStatus({ buyer, order }: Trade): Promise<string> {
  return (await getOrder(buyer, order)).status;
}

async function getRefunds({ buyer, order }: Trade): Promise<Refund[]> {
  await server.context.jobQueue.drainJobs();
  return (await getOrder(buyer, order)).refunds;
}

async function settleRefund(trade: Trade): Promise<void> {
  const [refund] = await getRefunds(trade);
  await staff.call(staffOrderRoutes.settleRefund, {
    params: { id: String(refund?.id) },
    body: { reason: 'Sent by registered cash mail' },
  });
}

async function setRefundAccount({ buyer, order }: Trade): Promise<void> {
  await buyer.call(orderRoutes.setRefundAccount, { params: { id: order.id }, body: BANK_ACCOUNT });
  await server.context.jobQueue.drainJobs();
}

async function postWebhook(event: object, secret = FAKE_WEBHOOK_SECRET): Promise<number> {
  const body = JSON.stringify(event);
  const headers = { 'X-Komoju-Signature': createHmac('sha256', secret).update(body).digest('hex') };
  return (await fetch(`${server.url}/payments/webhook`, { method: 'POST', headers, body })).status;
}

describe('a webhook', () => {
  test('sent by POST /dev/payments marks the order paid and the listing sold', async () => {
    const trade = await createUnpaidTrade('konbini');

    await fetch(`${server.url}/dev/payments/${trade.order.id}`, {
      method: 'POST',
      body: JSON.stringify({ outcome: 'paid' }),
    });

    expect([await getStatus(trade), await getListingStatus(trade)]).toEqual(['paid', 'sold']);
  });

  test('with a wrong signature is refused', async () => {
    expect(await postWebhook({ type: 'ping' }, 'another secret')).toBe(401);
  });

  test('about nothing of ours is acknowledged', async () => {
    expect(await postWebhook({ type: 'ping' })).toBe(200);
  });

  test('is not believed over the payment that the processor holds', async () => {
    const trade = await createUnpaidTrade('konbini');
    const [payment] = await readProcessorPayments(server, trade.order);

    await postWebhook({ type: 'payment.captured', data: { ...payment, status: 'captured' } });

    expect(await getStatus(trade)).toBe('awaiting_payment');
  });

  test('that repeats pays the order once', async () => {
    const { buyer, order } = await createUnpaidTrade('card');
    komoju.webhooks.mode = 'repeat';

    await komoju.settleOrder(order.id, 'paid');

    expect(await getOrder(buyer, order)).toMatchObject({
      timeline: [{ type: 'purchased' }, { type: 'paid' }],
      refunds: [],
    });
  });

  test('for a refusal that arrives after the capture changes nothing', async () => {
    const trade = await createUnpaidTrade('card');
    komoju.webhooks.mode = 'hold';
    await komoju.settleOrder(trade.order.id, 'refused');
    await komoju.settleOrder(trade.order.id, 'paid');

    await komoju.webhooks.releaseHeldEvents();

    expect(await getOrder(trade.buyer, trade.order)).toMatchObject({
      status: 'paid',
      wasPaymentRefused: false,
    });
  });

  test('for the wrong amount refunds it and leaves the order unpaid', async () => {
    const trade = await createUnpaidTrade('card');

    await komoju.settleOrder(trade.order.id, 'paid', 11_999);

    expect(await getStatus(trade)).toBe('awaiting_payment');
    expect(await getRefunds(trade)).toMatchObject([
      { reason: 'amount_mismatch', amount: 11_999, status: 'done' },
    ]);
  });
});

describe('a payment whose webhook was lost is found', () => {
  async function createSilentlyPaidTrade(paymentMethod: PaymentMethod): Promise<Trade> {
    komoju.webhooks.mode = 'drop';
    const trade = await createUnpaidTrade(paymentMethod);
    await komoju.settleOrder(trade.order.id, 'paid');
    return trade;
  }

  test('before the order would expire', async () => {
    const trade = await createSilentlyPaidTrade('konbini');

    await advanceClock(server, 4 * DAY_MS);

    expect(await getStatus(trade)).toBe('paid');
  });

  test('when the buyer returns to the app', async () => {
    const { buyer, order } = await createSilentlyPaidTrade('card');

    expect(await buyer.call(orderRoutes.checkPayment, { params: { id: order.id } })).toMatchObject({
      status: 'paid',
    });
  });

  test('instead of opening a second card page', async () => {
    const { buyer, order } = await createSilentlyPaidTrade('card');

    expect(await buyer.call(orderRoutes.payOrder, { params: { id: order.id } })).toMatchObject({
      status: 'paid',
      paymentUrl: null,
    });
  });
});

describe('an unpaid order', () => {
  test('at a store expires after its deadline and frees the listing', async () => {
    const trade = await createUnpaidTrade('konbini');

    await server.moveClock(new Date(Date.parse(String(trade.order.payDeadline)) - MINUTE_MS));
    expect(await getStatus(trade)).toBe('awaiting_payment');
    await advanceClock(server, MINUTE_MS);

    expect([await getStatus(trade), await getListingStatus(trade)]).toEqual([
      'cancelled',
      'on_sale',
    ]);
  });

  test('with an abandoned card page expires after 30 minutes', async () => {
    const trade = await createUnpaidTrade('card');

    await advanceClock(server, 30 * MINUTE_MS);

    expect(await getStatus(trade)).toBe('cancelled');
  });

  test('expires 30 minutes after the first refusal, whatever refusals follow', async () => {
    const trade = await createUnpaidTrade('card');
    await advanceClock(server, 20 * MINUTE_MS);
    await komoju.settleOrder(trade.order.id, 'refused');

    await advanceClock(server, 29 * MINUTE_MS);
    await komoju.settleOrder(trade.order.id, 'refused');
    expect(await getStatus(trade)).toBe('awaiting_payment');
    await advanceClock(server, MINUTE_MS);

    expect(await getStatus(trade)).toBe('cancelled');
  });

  test('closes its first card page before opening another', async () => {
    const { buyer, order } = await createUnpaidTrade('card');

    const { paymentUrl } = await buyer.call(orderRoutes.payOrder, { params: { id: order.id } });

    expect(await (await fetch(String(order.paymentUrl))).text()).toContain('no longer open');
    expect(await (await fetch(String(paymentUrl))).text()).toContain('Choose a test card');
  });

  test('waits one hour for an unreachable processor, then frees the listing', async () => {
    await advanceClock(server, 4 * DAY_MS);
    const trade = await createUnpaidTrade('card');
    komoju.outage = 'unavailable';

    await advanceClock(server, 30 * MINUTE_MS);
    expect(await getListingStatus(trade)).toBe('reserved');
    await advanceClock(server, HOUR_MS);

    expect(await getListingStatus(trade)).toBe('on_sale');
  });
});

describe('a refund', () => {
  test('of late money is shown to staff and does not revive the order', async () => {
    const trade = await createUnpaidTrade('card');
    await advanceClock(server, 30 * MINUTE_MS);

    await komoju.settleOrder(trade.order.id, 'paid');

    expect(await getStatus(trade)).toBe('cancelled');
    const { items } = await staff.call(staffOrderRoutes.listRefunds, {
      query: { reason: 'late_payment' },
    });
    expect(items).toMatchObject([{ orderId: trade.order.id, amount: 12_000 }]);
  });

  test('to a card is made at once', async () => {
    const trade = await createCancelledTrade('card');

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done' }]);
    expect(await readProcessorPayments(server, trade.order)).toMatchObject([
      { amount_refunded: 12_000 },
    ]);
  });

  test('stays pending through an outage and is retried', async () => {
    const trade = await createCancelledTrade('card', () => (komoju.outage = 'unavailable'));
    expect(await getRefunds(trade)).toMatchObject([{ status: 'pending' }]);
    komoju.outage = 'none';

    await advanceClock(server, 10 * MINUTE_MS);

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done' }]);
  });

  test('that the processor rejects fails until staff retry it', async () => {
    komoju.rejectsRefunds = true;
    const trade = await createCancelledTrade('card');
    const {
      items: [refund],
    } = await staff.call(staffOrderRoutes.listRefunds, { query: { status: 'failed' } });
    expect(refund?.lastError).toContain('insufficient_funds');
    komoju.rejectsRefunds = false;

    await staff.call(staffOrderRoutes.retryRefund, {
      params: { id: String(refund?.id) },
      body: { reason: 'Topped up' },
    });

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done' }]);
  });

  test('that is done cannot be retried', async () => {
    const [refund] = await getRefunds(await createCancelledTrade('card'));

    const retry = staff.call(staffOrderRoutes.retryRefund, {
      params: { id: String(refund?.id) },
      body: { reason: 'Again' },
    });

    expect(await getOutcomeCode(retry)).toBe('refund_not_failed');
  });

  test('of cash includes the 108 yen and waits for a bank account', async () => {
    const trade = await createCancelledTrade('konbini');

    await advanceClock(server, 2 * DAY_MS);

    expect(await getRefunds(trade)).toMatchObject([
      { amount: 12_108, status: 'pending', needsBankAccount: true },
    ]);
  });

  test('of cash is requested once and done when the processor has transferred it', async () => {
    const trade = await createCancelledTrade('konbini');
    await setRefundAccount(trade);

    await advanceClock(server, HOUR_MS);
    expect(await getRefunds(trade)).toMatchObject([{ status: 'pending', needsBankAccount: false }]);
    await advanceClock(server, DAY_MS);

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done' }]);
    expect(await readProcessorPayments(server, trade.order)).toMatchObject([
      { refund_requests: [{ amount: 12_108 }] },
    ]);
  });

  test('of cash that the bank rejects succeeds with a corrected account', async () => {
    const trade = await createCancelledTrade('konbini');
    komoju.rejectsRefunds = true;
    await setRefundAccount(trade);
    await advanceClock(server, DAY_MS);
    expect(await getRefunds(trade)).toMatchObject([{ status: 'failed', needsBankAccount: true }]);
    komoju.rejectsRefunds = false;

    await setRefundAccount(trade);
    await advanceClock(server, DAY_MS);

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done' }]);
  });

  test('of cash without a bank account is done once staff record a manual refund', async () => {
    const trade = await createCancelledTrade('konbini');

    await settleRefund(trade);

    expect(await getRefunds(trade)).toMatchObject([{ status: 'done', needsBankAccount: false }]);
    expect(await listStaffActions(server, trade.order.id)).toMatchObject([
      { action: 'cancel_order' },
      { action: 'settle_refund' },
    ]);
  });

  test('of cash that the processor is transferring cannot be recorded as manual', async () => {
    const trade = await createCancelledTrade('konbini');
    await setRefundAccount(trade);

    expect(await getOutcomeCode(settleRefund(trade))).toBe('refund_not_settleable');
  });

  test('repeated with a new key against a restarted processor returns the money once', async () => {
    const { order } = await createCancelledTrade('card');
    const [payment] = await readProcessorPayments(server, order);
    const restarted = await startFakeKomoju({
      databaseUrl: server.context.databaseUrl,
      serverUrl: server.url,
    });
    onTestFinished(restarted.close);

    const state = await new KomojuProcessor(getFakeKomojuSettings(restarted.url)).refundPayment({
      idempotencyKey: 'new key',
      paymentId: String(payment?.id),
      amount: 12_000,
      bankAccount: null,
    });

    expect(state).toEqual({ status: 'done' });
    expect(await readProcessorPayments(server, order)).toMatchObject([{ amount_refunded: 12_000 }]);
  });
});
