import { randomUUID } from 'node:crypto';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { recordSale } from '@gareichi/server/proceeds/ledger';
import { balanceEntries } from '@gareichi/server/proceeds/tables';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClient } from '../../support/members';
import { advanceTrade, createTrade } from '../../support/orders';
import {
  createFundedSeller,
  getBalance,
  getProceeds,
  MONDAY,
  requestPayout,
  SATURDAY,
  TUESDAY,
} from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { db } = server.context;

beforeEach(() => server.moveClock(TUESDAY));

describe('requesting', () => {
  test('takes the fee from the amount and empties the balance', async () => {
    const seller = await createFundedSeller(server);

    const payout = await requestPayout(seller, 10_800);

    expect(payout).toMatchObject({ amount: 10_800, fee: 216, net: 10_584, status: 'requested' });
    expect(await getBalance(seller)).toBe(0);
  });

  test('pays 1 yen for the minimum amount', async () => {
    expect(await requestPayout(await createFundedSeller(server), 217)).toMatchObject({ net: 1 });
  });

  test.each([
    [216, 'payout_below_minimum'],
    [-1000, 'payout_below_minimum'],
    [10_801, 'payout_exceeds_balance'],
    [300.5, 'invalid_input'],
  ])('refuses %d with %s', async (amount, code) => {
    const seller = await createFundedSeller(server);

    await expect(requestPayout(seller, amount)).rejects.toMatchObject({ code });
    expect(await getBalance(seller)).toBe(10_800);
  });

  test('needs a bank account', async () => {
    const { seller } = await createTrade(server, 'completed');

    await expect(requestPayout(seller, 1000)).rejects.toMatchObject({
      code: 'bank_account_required',
    });
  });

  test('needs a sign-in', async () => {
    await expect(requestPayout(createClient(server), 1000)).rejects.toMatchObject({ status: 401 });
  });

  test('100 simultaneous requests never overdraw the balance', async () => {
    const seller = await createFundedSeller(server);

    const results = await Promise.allSettled(
      Array.from({ length: 100 }, () => requestPayout(seller, 1000, randomUUID())),
    );

    const refusals = results.filter(result => result.status === 'rejected');
    expect(refusals).toMatchObject(Array(90).fill({ reason: { code: 'payout_exceeds_balance' } }));
    expect(await getBalance(seller)).toBe(800);
  });
});

describe('Idempotency-Key', () => {
  test('simultaneous repeats make one payout', async () => {
    const seller = await createFundedSeller(server);

    const payouts = await Promise.all(
      Array.from({ length: 20 }, () => requestPayout(seller, 1000, 'key')),
    );

    expect(new Set(payouts.map(payout => payout.id)).size).toBe(1);
    expect(await getBalance(seller)).toBe(9800);
  });

  test('a repeat on Saturday returns the first result', async () => {
    const seller = await createFundedSeller(server);
    const { id, requestedAt } = await requestPayout(seller, 10_800, 'key');
    await server.moveClock(SATURDAY);

    expect(await requestPayout(seller, 10_800, 'key')).toMatchObject({ id, requestedAt });
  });

  test('the same key with another amount is refused', async () => {
    const seller = await createFundedSeller(server);
    await requestPayout(seller, 1000, 'key');

    await expect(requestPayout(seller, 2000, 'key')).rejects.toMatchObject({
      code: 'idempotency_key_reused',
    });
  });

  test('a weekend refusal stores neither the key nor a debit', async () => {
    const seller = await createFundedSeller(server);
    await server.moveClock(SATURDAY);
    await expect(requestPayout(seller, 1000, 'key')).rejects.toMatchObject({ status: 403 });
    await server.moveClock(MONDAY);

    expect(await requestPayout(seller, 10_800, 'key')).toMatchObject({ amount: 10_800 });
  });
});

describe('ledger', () => {
  test('records the transfer and the fee separately', async () => {
    const payout = await requestPayout(await createFundedSeller(server), 10_800);

    const entries = await db
      .select()
      .from(balanceEntries)
      .where(eq(balanceEntries.payoutId, payout.id))
      .orderBy(balanceEntries.sequence);

    expect(entries).toMatchObject([
      { kind: 'payout', amount: -10_584 },
      { kind: 'payout_fee', amount: -216 },
    ]);
  });

  test.each([
    'update balance_entries set amount = amount * 2',
    'delete from balance_entries',
    'truncate balance_entries',
  ])('the database refuses "%s"', async statement => {
    await expect(db.execute(sql.raw(statement))).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining('append-only'),
    );
  });

  test('the database refuses a second sale entry for one order', async () => {
    const { seller, order } = await createTrade(server, 'completed');
    const sale = { sellerId: seller.id, orderId: order.id, sellerNet: 10_800 };

    await expect(db.transaction(tx => recordSale(server.context, tx, sale))).rejects.toMatchObject({
      cause: { constraint: 'balance_entries_order_unique' },
    });
  });

  test('sums stay exact beyond 2^31 yen', async () => {
    const seller = await createFundedSeller(server, { saleCount: 600, price: 9_999_999 });

    expect(await requestPayout(seller, 3_000_000_001)).toMatchObject({ net: 2_999_999_785 });
    expect(await getBalance(seller)).toBe(2_399_999_999);
  });

  test('an amount that no bank file can carry is refused', async () => {
    const seller = await createFundedSeller(server, { saleCount: 1200, price: 9_999_999 });

    await expect(requestPayout(seller, 10_000_000_000)).rejects.toMatchObject({
      code: 'payout_above_maximum',
    });
  });
});

describe('pending amount', () => {
  test('counts paid orders but not unpaid ones', async () => {
    const { seller, order } = await createTrade(server, 'shipped');
    await createTrade(server, 'awaiting_payment', { seller });

    expect(await getProceeds(seller)).toMatchObject({ balance: 0, pending: 10_800 });
    expect((await seller.call(proceedsRoutes.listPendingSales)).items).toMatchObject([
      { id: order.id, status: 'shipped', sellerNet: 10_800 },
    ]);
  });

  test('moves to the balance when the order completes', async () => {
    const trade = await createTrade(server, 'received');

    await advanceTrade(server, trade, 'completed');

    expect(await getProceeds(trade.seller)).toMatchObject({ balance: 10_800, pending: 0 });
  });
});

describe('history', () => {
  test('explains a sale and a payout in one row each', async () => {
    const seller = await createFundedSeller(server);
    await requestPayout(seller, 5000);

    expect((await seller.call(proceedsRoutes.listHistory)).items).toMatchObject([
      {
        kind: 'payout',
        amount: -5000,
        payout: { fee: 216, net: 4784, transferDate: '2027-06-09' },
      },
      {
        kind: 'sale',
        amount: 10_800,
        sale: { itemName: 'マフラー', price: 12_000, salesFee: 1200 },
      },
    ]);
  });

  test('pages without gaps or repeats', async () => {
    const seller = await createFundedSeller(server, { saleCount: 30, price: 1000 });

    const firstPage = await seller.call(proceedsRoutes.listHistory);
    const lastPage = await seller.call(proceedsRoutes.listHistory, {
      query: { cursor: firstPage.nextCursor ?? undefined },
    });

    const entryIds = [...firstPage.items, ...lastPage.items].map(entry => entry.id);
    expect([entryIds.length, new Set(entryIds).size, lastPage.nextCursor]).toEqual([30, 30, null]);
  });
});
