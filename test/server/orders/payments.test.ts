import { createHmac } from 'node:crypto';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { PaymentMethod } from '@gareichi/core/money/fees';
import { afterEach, describe, expect, test } from 'vitest';
import { FAKE_WEBHOOK_SECRET } from '../../../dev/komoju/webhookSender';
import { createMember } from '../../support/members';
import {
  advanceClock,
  assertBooksReconciled,
  getListingStatus,
  readProcessorPayments,
} from '../../support/orderChecks';
import {
  createTrade,
  getOrder,
  getOrderStatus,
  getRefunds,
  type Trade,
} from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { komoju } = server;
const seller = await createMember(server);

afterEach(async () => {
  komoju.resetSwitches();
  await assertBooksReconciled(server);
});

function createUnpaidTrade(paymentMethod: PaymentMethod): Promise<Trade> {
  return createTrade(server, 'awaiting_payment', { seller, paymentMethod });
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

    expect([await getOrderStatus(trade), await getListingStatus(trade)]).toEqual(['paid', 'sold']);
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

    expect(await getOrderStatus(trade)).toBe('awaiting_payment');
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

    expect(await getOrderStatus(trade)).toBe('awaiting_payment');
    expect(await getRefunds(server, trade)).toMatchObject([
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

    expect(await getOrderStatus(trade)).toBe('paid');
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
    expect(await getOrderStatus(trade)).toBe('awaiting_payment');
    await advanceClock(server, MINUTE_MS);

    expect([await getOrderStatus(trade), await getListingStatus(trade)]).toEqual([
      'cancelled',
      'on_sale',
    ]);
  });

  test('with an abandoned card page expires after 30 minutes', async () => {
    const trade = await createUnpaidTrade('card');

    await advanceClock(server, 30 * MINUTE_MS);

    expect(await getOrderStatus(trade)).toBe('cancelled');
  });

  test('expires 30 minutes after the first refusal, whatever refusals follow', async () => {
    const trade = await createUnpaidTrade('card');
    await advanceClock(server, 20 * MINUTE_MS);
    await komoju.settleOrder(trade.order.id, 'refused');

    await advanceClock(server, 29 * MINUTE_MS);
    await komoju.settleOrder(trade.order.id, 'refused');
    expect(await getOrderStatus(trade)).toBe('awaiting_payment');
    await advanceClock(server, MINUTE_MS);

    expect(await getOrderStatus(trade)).toBe('cancelled');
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
