import { setTimeout as sleep } from 'node:timers/promises';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import {
  autoCompleteOrdersTask,
  expireUnpaidOrdersTask,
} from '@gareichi/server/orders/orderTimers';
import { afterEach, describe, expect, test } from 'vitest';
import { createAddress } from '../../support/addresses';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { assertBooksReconciled, getListingStatus, getOutcomeCode } from '../../support/orderChecks';
import { createOrder, createTrade, getOrder, TRACKING_NO, type Trade } from '../../support/orders';
import { getBalance } from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const buyer = await createMember(server);

afterEach(() => assertBooksReconciled(server));

/** Moves the clock without running the timers. */
function skipTime(durationMs: number): void {
  server.clock.moveTo(addMilliseconds(server.clock.now(), durationMs));
}

async function readResult(trade: Trade): Promise<object> {
  const order = await getOrder(buyer, trade.order);
  return {
    status: order.disputedAt ? 'disputed' : order.status,
    listingStatus: await getListingStatus(trade),
    refundCount: order.refunds.length,
    balance: await getBalance(trade.seller),
  };
}

const HELD = { listingStatus: 'sold', refundCount: 0, balance: 0 };
const COMPLETED = { ...HELD, status: 'completed', balance: 10_800 };
const REFUNDED = { status: 'cancelled', refundCount: 1, balance: 0 };

test('50 buyers at once make one order and 49 answers of "This item was just sold"', async () => {
  const seller = await createMember(server);
  const listing = await createListing(seller);
  const purchases = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const member = await createMember(server);
      return { member, addressId: (await createAddress(member)).id };
    }),
  );

  const results = await Promise.allSettled(
    purchases.map(({ member, addressId }) =>
      member.call(orderRoutes.createOrder, {
        body: { listingId: listing.id, addressId, paymentMethod: 'card' },
      }),
    ),
  );

  expect(results.filter(result => result.status === 'rejected')).toMatchObject(
    Array(49).fill({ reason: { status: 409, message: 'This item was just sold' } }),
  );
  const sales = await seller.call(orderRoutes.listOrders, { query: { role: 'seller' } });
  expect(sales.items).toHaveLength(1);
});

test('one buyer cannot exceed five unpaid orders by buying at once', async () => {
  const [seller, eagerBuyer] = [await createMember(server), await createMember(server)];
  const listings = await Promise.all(Array.from({ length: 8 }, () => createListing(seller)));

  const codes = await Promise.all(
    listings.map(listing => getOutcomeCode(createOrder(eagerBuyer, listing))),
  );

  expect(codes.filter(code => code !== 'ok')).toEqual(Array(3).fill('too_many_unpaid_orders'));
});

test('a timer that runs on several servers fires once', async () => {
  const trade = await createTrade(server, 'shipped', { buyer });
  skipTime(9 * DAY_MS);

  await Promise.all([1, 2, 3].map(() => autoCompleteOrdersTask.run(server.context)));

  const { timeline } = await getOrder(buyer, trade.order);
  expect(timeline.filter(event => event.type === 'auto_completed')).toHaveLength(1);
});

describe.each([
  [0, 30],
  [0, 0],
  [5, 0],
  [30, 0],
])('with start delays of %i ms and %i ms', (firstDelayMs, secondDelayMs) => {
  function runRace<Result>(
    first: () => Promise<Result>,
    second: () => Promise<unknown>,
  ): Promise<[Result, unknown]> {
    return Promise.all([sleep(firstDelayMs).then(first), sleep(secondDelayMs).then(second)]);
  }

  test('payment against expiry ends paid, or cancelled and refunded', async () => {
    const trade = await createTrade(server, 'awaiting_payment', { buyer });
    skipTime(30 * MINUTE_MS);

    await runRace(
      () => server.komoju.settleOrder(trade.order.id, 'paid'),
      () => expireUnpaidOrdersTask.run(server.context),
    );

    expect(await readResult(trade)).toBeOneOf([
      { ...HELD, status: 'paid' },
      { ...REFUNDED, listingStatus: 'on_sale' },
    ]);
  });

  test('ship against cancel lets exactly one succeed', async () => {
    const trade = await createTrade(server, 'paid', { buyer });
    const params = { id: trade.order.id };
    skipTime(7 * DAY_MS);

    const codes = await runRace(
      () =>
        getOutcomeCode(
          trade.seller.call(orderRoutes.shipOrder, { params, body: { trackingNo: TRACKING_NO } }),
        ),
      () => getOutcomeCode(buyer.call(orderRoutes.cancelOrder, { params })),
    );

    expect([...codes, await readResult(trade)]).toBeOneOf([
      ['ok', 'order_action_unavailable', { ...HELD, status: 'shipped' }],
      ['order_action_unavailable', 'ok', { ...REFUNDED, listingStatus: 'draft' }],
    ]);
  });

  test('rate against auto-complete keeps the rating and pays the seller once', async () => {
    const trade = await createTrade(server, 'received', { buyer });
    skipTime(9 * DAY_MS);

    await runRace(
      () =>
        buyer.call(orderRoutes.rateOrder, {
          params: { id: trade.order.id },
          body: { value: 'good' },
        }),
      () => autoCompleteOrdersTask.run(server.context),
    );

    expect(await readResult(trade)).toEqual(COMPLETED);
    expect((await getOrder(buyer, trade.order)).seller.ratingGood).toBe(1);
  });

  test('dispute against auto-complete never pays out a frozen order', async () => {
    const trade = await createTrade(server, 'shipped', { buyer });
    const request = { params: { id: trade.order.id }, body: { reason: 'Broken' } };
    skipTime(9 * DAY_MS);

    const [code] = await runRace(
      () => getOutcomeCode(buyer.call(orderRoutes.disputeOrder, request)),
      () => autoCompleteOrdersTask.run(server.context),
    );

    expect([code, await readResult(trade)]).toBeOneOf([
      ['ok', { ...HELD, status: 'disputed' }],
      ['order_action_unavailable', COMPLETED],
    ]);
  });
});
