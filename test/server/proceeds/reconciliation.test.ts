import { payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { closeProceeds } from '@gareichi/server/proceeds/accountClosure';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createMember } from '../../support/members';
import { createTrade } from '../../support/orders';
import { confirmBatch, createDuePayout, runBatch } from '../../support/payoutBatches';
import { requestPayout, saveBankAccount, TUESDAY, WEDNESDAY } from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

describe('consistent tables', async () => {
  const server = await startSuiteServer();
  const staff = await createMember(server, { isStaff: true });

  test('account for every yen received', async () => {
    await server.moveClock(TUESDAY);
    await createTrade(server, 'shipped', { listing: { price: 5000 }, paymentMethod: 'konbini' });
    for (const paymentMethod of ['card', 'konbini'] as const) {
      const { order } = await createTrade(server, 'paid', {
        listing: { price: 700 },
        paymentMethod,
      });
      await staff.call(staffOrderRoutes.cancelOrder, {
        params: { id: order.id },
        body: { reason: 'Out of stock' },
      });
    }
    const { seller } = await createTrade(server, 'completed', { paymentMethod: 'konbini' });
    await saveBankAccount(seller);
    await requestPayout(seller, 8216);
    await server.moveClock(WEDNESDAY);
    await confirmBatch(staff, await runBatch(staff));
    await requestPayout(seller, 2500);
    await server.context.db.transaction(tx => closeProceeds(server.context, tx, seller.id));
    await createTrade(server, 'completed', { listing: { price: 1000 } });

    expect(await staff.call(payoutBatchRoutes.getReconciliation)).toEqual({
      received: 5108 + 700 + 808 + 12_108 + 1000,
      refundsMade: 700,
      escrow: 5108,
      refundsOwed: 808,
      balances: 900,
      payoutsInFlight: 2284,
      paidOut: 8000,
      feesEarned: 1924,
      fees: { salesFees: 1300, paymentFees: 108, payoutFees: 432, forfeits: 84 },
      difference: 0,
      deletedMemberBalances: [],
      discrepancies: [],
    });
  });
});

describe('a corrupted table', async () => {
  const server = await startSuiteServer();
  const staff = await createMember(server, { isStaff: true });
  const { db } = server.context;

  test('a short payment changes the difference and names its order', async () => {
    const { order } = await createTrade(server, 'paid');
    const { difference } = await staff.call(payoutBatchRoutes.getReconciliation);
    await db.execute(
      sql`update payment_attempts set captured_amount = 11999 where order_id = ${order.id}`,
    );

    const books = await staff.call(payoutBatchRoutes.getReconciliation);

    expect(books.difference).toBe(difference - 1);
    expect(books.discrepancies).toContainEqual({
      kind: 'order_payment',
      id: order.id,
      expected: 12_000,
      actual: 11_999,
    });
  });

  test('a completed order without a sale entry is named', async () => {
    const { order } = await createTrade(server, 'paid');
    await db.execute(sql`update orders set status = 'completed' where id = ${order.id}`);

    const books = await staff.call(payoutBatchRoutes.getReconciliation);

    expect(books.discrepancies).toContainEqual({
      kind: 'order_ledger',
      id: order.id,
      expected: 10_800,
      actual: 0,
    });
  });

  test('a payout that differs from its entries is named', async () => {
    const { payout } = await createDuePayout(server);
    await db.execute(sql`update payouts set amount = 20000 where id = ${payout.id}`);

    const books = await staff.call(payoutBatchRoutes.getReconciliation);

    expect(books.discrepancies).toContainEqual({
      kind: 'payout_ledger',
      id: payout.id,
      expected: -20_000,
      actual: -10_800,
    });
  });
});
