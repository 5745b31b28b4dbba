import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Message } from '@gareichi/core/api/orderSchemas';
import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { DAY_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import { describe, expect, test } from 'vitest';
import { ADDRESS_BODY, createAddress } from '../../support/addresses';
import { createClient, createMember, type Member, updateUserRow } from '../../support/members';
import { readOutbox } from '../../support/oneTimeCodes';
import { advanceClock, getListingStatus, getOutcomeCode } from '../../support/orderChecks';
import { advanceTrade, createTrade, getOrder, type Trade } from '../../support/orders';
import { getBalance } from '../../support/proceeds';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });

function sendMessage(
  sender: Member,
  order: { id: string },
  body: string,
  idempotencyKey?: string,
): Promise<Message> {
  return sender.call(orderRoutes.sendMessage, {
    params: { id: order.id },
    body: { body },
    idempotencyKey,
  });
}

async function openDispute({ buyer, order }: Trade): Promise<void> {
  await buyer.call(orderRoutes.disputeOrder, {
    params: { id: order.id },
    body: { reason: 'It does not fit' },
  });
}

describe('escrow', () => {
  test("releases the seller's net when the buyer rates, not earlier", async () => {
    const trade = await createTrade(server, 'received');
    expect(await getBalance(trade.seller)).toBe(0);

    await advanceTrade(server, trade, 'completed');

    expect(await getBalance(trade.seller)).toBe(10_800);
  });

  test.each(['shipped', 'received'] as const)(
    'releases a %s order 9 days after shipping',
    async status => {
      const { seller } = await createTrade(server, status);

      await advanceClock(server, 9 * DAY_MS - MINUTE_MS);
      expect(await getBalance(seller)).toBe(0);
      await advanceClock(server, MINUTE_MS);

      expect(await getBalance(seller)).toBe(10_800);
    },
  );

  test('lets the buyer cancel from 7 days after payment, which makes the listing a draft', async () => {
    const trade = await createTrade(server, 'paid');

    await advanceClock(server, 7 * DAY_MS - MINUTE_MS);
    expect((await getOrder(trade.buyer, trade.order)).actions).not.toContain('cancel');
    await advanceClock(server, MINUTE_MS);
    await trade.buyer.call(orderRoutes.cancelOrder, { params: { id: trade.order.id } });

    expect(await getListingStatus(trade)).toBe('draft');
  });
});

describe('the seller', () => {
  test('sees neither the address nor the payment code before payment', async () => {
    const { seller, order } = await createTrade(server, 'awaiting_payment', {
      paymentMethod: 'konbini',
    });

    expect(await getOrder(seller, order)).toMatchObject({
      addressSnapshot: null,
      paymentCode: null,
      instructionsUrl: null,
    });
    const sales = await seller.call(orderRoutes.listOrders, { query: { role: 'seller' } });
    expect(sales.items).toMatchObject([{ addressSnapshot: null }]);
  });

  test('sees the address as it was at purchase once paid', async () => {
    const buyer = await createMember(server);
    const address = await createAddress(buyer);
    const { seller, order } = await createTrade(server, 'paid', { buyer });

    await buyer.call(addressRoutes.deleteAddress, { params: { id: address.id } });

    expect((await getOrder(seller, order)).addressSnapshot).toEqual(ADDRESS_BODY);
  });

  test('does not learn that a card was refused', async () => {
    const { seller, order } = await createTrade(server, 'awaiting_payment');

    await server.komoju.settleOrder(order.id, 'refused');

    expect(await getOrder(seller, order)).toMatchObject({
      wasPaymentRefused: false,
      timeline: [{ type: 'purchased' }],
    });
  });

  test("ships with the listing's carrier and a normalized tracking number", async () => {
    const { seller, order } = await createTrade(server, 'paid', {
      listing: { shippingMethod: 'sagawa' },
    });

    const shipped = await seller.call(orderRoutes.shipOrder, {
      params: { id: order.id },
      body: { trackingNo: ' １２３４ー５６７８　９０１３' },
    });

    expect(shipped).toMatchObject({ carrier: 'sagawa', trackingNo: '1234-5678-9013' });
  });

  test("rates back, which shows in the buyer's public ratings", async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');

    const rated = await seller.call(orderRoutes.rateOrder, {
      params: { id: order.id },
      body: { value: 'bad', comment: '連絡なし' },
    });

    expect(rated.buyer).toMatchObject({ ratingGood: 0, ratingBad: 1 });
    const { items } = await createClient(server).call(ratingRoutes.listRatings, {
      params: { id: buyer.id },
    });
    expect(items).toMatchObject([{ value: 'bad', comment: '連絡なし', raterRole: 'seller' }]);
  });
});

describe('a dispute', () => {
  test('stops the timer, which continues where it stopped once staff resume', async () => {
    const trade = await createTrade(server, 'shipped');
    await advanceClock(server, 8 * DAY_MS);
    await openDispute(trade);
    await advanceClock(server, 30 * DAY_MS);

    await staff.call(staffOrderRoutes.resumeOrder, {
      params: { id: trade.order.id },
      body: { reason: 'Settled' },
    });

    await advanceClock(server, DAY_MS - MINUTE_MS);
    expect(await getBalance(trade.seller)).toBe(0);
    await advanceClock(server, MINUTE_MS);
    expect(await getBalance(trade.seller)).toBe(10_800);
  });

  test('reaches staff with its reason, which the other party cannot read', async () => {
    const trade = await createTrade(server, 'shipped');

    await openDispute(trade);

    const queue = await staff.call(staffOrderRoutes.listOrders, {
      query: { status: 'disputed', userId: trade.buyer.id },
    });
    expect(queue.items).toMatchObject([{ id: trade.order.id }]);
    const { timeline } = await staff.call(staffOrderRoutes.getOrder, {
      params: { id: trade.order.id },
    });
    expect(timeline.at(-1)?.note).toBe('It does not fit');
    expect(JSON.stringify(await getOrder(trade.seller, trade.order))).not.toContain(
      'It does not fit',
    );
  });

  test('is decided with a log of who and why', async () => {
    const trade = await createTrade(server, 'shipped');
    await openDispute(trade);

    await staff.call(staffOrderRoutes.completeOrder, {
      params: { id: trade.order.id },
      body: { reason: 'As described' },
    });

    const log = await listStaffActions(server, trade.order.id);
    expect(log).toMatchObject([
      { staffId: staff.id, action: 'complete_order', reason: 'As described' },
    ]);
  });

  test('cannot be decided by a staff member who is a party to it', async () => {
    const trade = await createTrade(server, 'paid', { seller: staff });
    await openDispute(trade);

    const decision = staff.call(staffOrderRoutes.completeOrder, {
      params: { id: trade.order.id },
      body: { reason: 'Mine' },
    });

    expect(await getOutcomeCode(decision)).toBe('staff_conflict_of_interest');
  });
});

describe('a message', () => {
  test('holds up to 1,000 characters as a person counts them', async () => {
    const { buyer, order } = await createTrade(server, 'paid');

    expect(await getOutcomeCode(sendMessage(buyer, order, '🏍️'.repeat(1000)))).toBe('ok');
    expect(await getOutcomeCode(sendMessage(buyer, order, 'あ'.repeat(1001)))).toBe(
      'invalid_input',
    );
  });

  test('repeated with one key is stored once', async () => {
    const { buyer, seller, order } = await createTrade(server, 'paid');

    await sendMessage(buyer, order, 'Hello', 'key');
    await sendMessage(buyer, order, 'Hello', 'key');

    const { items } = await seller.call(orderRoutes.listMessages, { params: { id: order.id } });
    expect(items).toMatchObject([{ senderId: buyer.id, body: 'Hello' }]);
  });

  test('is refused from a suspended seller, who can still ship', async () => {
    const { seller, order } = await createTrade(server, 'paid');

    await updateUserRow(server, seller.id, { suspended: true });

    expect(await getOutcomeCode(sendMessage(seller, order, 'Hello'))).toBe('account_suspended');
    expect((await getOrder(seller, order)).actions).toEqual(['ship', 'dispute']);
  });

  test('passes a block only until the order has ended', async () => {
    const trade = await createTrade(server, 'paid');
    await trade.seller.call(blockRoutes.blockMember, { params: { id: trade.buyer.id } });
    expect(await getOutcomeCode(sendMessage(trade.buyer, trade.order, 'Hello'))).toBe('ok');

    await advanceTrade(server, trade, 'completed');

    expect(await getOutcomeCode(sendMessage(trade.buyer, trade.order, 'Hello'))).toBe(
      'messages_closed',
    );
  });
});

describe('notifications', () => {
  test("follow a sale in the reader's language", async () => {
    const { seller } = await createTrade(server, 'completed');

    const { items } = await createClient(server, seller.tokens, 'ja').call(
      notificationRoutes.listNotifications,
    );

    expect(items.map(item => item.title).reverse()).toEqual([
      '商品が購入されました',
      '商品を発送してください',
      '商品が購入者に届きました',
      '評価が届きました',
      '取引が完了しました',
    ]);
  });

  test('about money are also mailed', async () => {
    const { seller } = await createTrade(server, 'completed');

    const mails = await readOutbox(server, seller.email);

    expect(mails.map(mail => mail.text)).toContainEqual(
      expect.stringContaining('We added ¥10,800'),
    );
  });
});
