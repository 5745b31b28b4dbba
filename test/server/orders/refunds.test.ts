import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { PaymentMethod } from '@gareichi/core/money/fees';
import { KomojuProcessor } from '@gareichi/server/payments/komoju/komojuProcessor';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { getFakeKomojuSettings, startFakeKomoju } from '../../../dev/komoju/startFakeKomoju';
import { createMember } from '../../support/members';
import {
  advanceClock,
  assertBooksReconciled,
  getOutcomeCode,
  readProcessorPayments,
} from '../../support/orderChecks';
import { createTrade, getOrderStatus, getRefunds, type Trade } from '../../support/orders';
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

async function settleRefund(trade: Trade): Promise<void> {
  const [refund] = await getRefunds(server, trade);
  await staff.call(staffOrderRoutes.settleRefund, {
    params: { id: String(refund?.id) },
    body: { reason: 'Sent by registered cash mail' },
  });
}

async function setRefundAccount({ buyer, order }: Trade): Promise<void> {
  await buyer.call(orderRoutes.setRefundAccount, { params: { id: order.id }, body: BANK_ACCOUNT });
  await server.context.jobQueue.drainJobs();
}

describe('a refund', () => {
  test('of late money is shown to staff and does not revive the order', async () => {
    const trade = await createTrade(server, 'awaiting_payment', { seller, paymentMethod: 'card' });
    await advanceClock(server, 30 * MINUTE_MS);

    await komoju.settleOrder(trade.order.id, 'paid');

    expect(await getOrderStatus(trade)).toBe('cancelled');
    const { items } = await staff.call(staffOrderRoutes.listRefunds, {
      query: { reason: 'late_payment' },
    });
    expect(items).toMatchObject([{ orderId: trade.order.id, amount: 12_000 }]);
  });

  test('to a card is made at once', async () => {
    const trade = await createCancelledTrade('card');

    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'done' }]);
    expect(await readProcessorPayments(server, trade.order)).toMatchObject([
      { amount_refunded: 12_000 },
    ]);
  });

  test('stays pending through an outage and is retried', async () => {
    const trade = await createCancelledTrade('card', () => (komoju.outage = 'unavailable'));
    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'pending' }]);
    komoju.outage = 'none';

    await advanceClock(server, 10 * MINUTE_MS);

    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'done' }]);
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

    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'done' }]);
  });

  test('that is done cannot be retried', async () => {
    const [refund] = await getRefunds(server, await createCancelledTrade('card'));

    const retry = staff.call(staffOrderRoutes.retryRefund, {
      params: { id: String(refund?.id) },
      body: { reason: 'Again' },
    });

    expect(await getOutcomeCode(retry)).toBe('refund_not_failed');
  });

  test('of cash includes the 108 yen and waits for a bank account', async () => {
    const trade = await createCancelledTrade('konbini');

    await advanceClock(server, 2 * DAY_MS);

    expect(await getRefunds(server, trade)).toMatchObject([
      { amount: 12_108, status: 'pending', needsBankAccount: true },
    ]);
  });

  test('of cash is requested once and done when the processor has transferred it', async () => {
    const trade = await createCancelledTrade('konbini');
    await setRefundAccount(trade);

    await advanceClock(server, HOUR_MS);
    expect(await getRefunds(server, trade)).toMatchObject([
      { status: 'pending', needsBankAccount: false },
    ]);
    await advanceClock(server, DAY_MS);

    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'done' }]);
    expect(await readProcessorPayments(server, trade.order)).toMatchObject([
      { refund_requests: [{ amount: 12_108 }] },
    ]);
  });

  test('of cash that the bank rejects succeeds with a corrected account', async () => {
    const trade = await createCancelledTrade('konbini');
    komoju.rejectsRefunds = true;
    await setRefundAccount(trade);
    await advanceClock(server, DAY_MS);
    expect(await getRefunds(server, trade)).toMatchObject([
      { status: 'failed', needsBankAccount: true },
    ]);
    komoju.rejectsRefunds = false;

    await setRefundAccount(trade);
    await advanceClock(server, DAY_MS);

    expect(await getRefunds(server, trade)).toMatchObject([{ status: 'done' }]);
  });

  test('of cash without a bank account is done once staff record a manual refund', async () => {
    const trade = await createCancelledTrade('konbini');

    await settleRefund(trade);

    expect(await getRefunds(server, trade)).toMatchObject([
      { status: 'done', needsBankAccount: false },
    ]);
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
