import { type PayoutBatch, payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import type { Payout } from '@gareichi/core/api/proceedsRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { addMilliseconds, HOUR_MS } from '@gareichi/core/calendar/durations';
import { ApiError } from '@gareichi/core/client/apiError';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMember, type Member } from '../../support/members';
import { createTrade, type Trade, type TradeStatus } from '../../support/orders';
import { confirmBatch, failPayout, reissueFile, runBatch } from '../../support/payoutBatches';
import { createFundedSeller, getBalance, requestPayout, TUESDAY } from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });

/** One seller's activity, and the balance that it should leave. */
interface Scenario {
  seller: Member;
  buyer: Member;
  expectedBalance: number;
  payouts: Payout[];
  batches: PayoutBatch[];
}

/** `value` is a random integer that sets the step's price, amount, duration or target. */
type Step = (scenario: Scenario, value: number) => Promise<unknown>;

function createSale(
  { seller, buyer }: Scenario,
  status: TradeStatus,
  price: number,
): Promise<Trade> {
  const paymentMethod = price % 2 === 0 ? 'card' : 'konbini';
  return createTrade(server, status, { seller, buyer, paymentMethod, listing: { price } });
}

const STEPS = {
  async completeSale(scenario, price) {
    await createSale(scenario, 'completed', price);
    scenario.expectedBalance += price - Math.floor(price / 10);
  },
  payOrder: (scenario, price) => createSale(scenario, 'paid', price),
  async refundOrder(scenario, price) {
    const { order } = await createSale(scenario, 'paid', price);
    await staff.call(staffOrderRoutes.cancelOrder, {
      params: { id: order.id },
      body: { reason: 'Out of stock' },
    });
  },
  async requestPayout(scenario, amount) {
    scenario.payouts.push(await requestPayout(scenario.seller, amount));
    scenario.expectedBalance -= amount;
  },
  async runBatchLater({ batches }, value) {
    server.clock.moveTo(addMilliseconds(server.clock.now(), (12 + (value % 36)) * HOUR_MS));
    batches.push(await runBatch(staff));
  },
  async reissueFile({ batches }) {
    const batch = batches.pop();
    if (batch) {
      batches.push(await reissueFile(staff, batch));
    }
  },
  async confirmBatch({ batches }) {
    const batch = batches.shift();
    if (batch) {
      await confirmBatch(staff, batch);
    }
  },
  async failPayout(scenario, value) {
    const payout = scenario.payouts[value % scenario.payouts.length];
    if (payout) {
      await failPayout(staff, payout);
      scenario.expectedBalance += payout.amount;
    }
  },
} satisfies Record<string, Step>;

/** A refusal, such as a weekend request or a second failure, is a valid outcome of a random step. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError && [403, 409, 422].includes(error.status))) {
    throw error;
  }
}

test('random sales, refunds, payouts, batches and failures always reconcile to zero', async () => {
  await server.moveClock(TUESDAY);
  const stepArbitrary = fc.tuple(
    fc.constantFrom<Step>(...Object.values(STEPS)),
    fc.integer({ min: 300, max: 9000 }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }), async steps => {
      const seller = await createFundedSeller(server);
      const buyer = await createMember(server);
      const scenario: Scenario = {
        seller,
        buyer,
        expectedBalance: 10_800,
        payouts: [],
        batches: [],
      };
      for (const [runStep, value] of steps) {
        await runStep(scenario, value).catch(ignoreRefusal);

        const books = await staff.call(payoutBatchRoutes.getReconciliation);
        expect(books).toMatchObject({ difference: 0, discrepancies: [] });
        expect(await getBalance(seller)).toBe(scenario.expectedBalance);
        expect(scenario.expectedBalance).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 216, numRuns: 3, endOnFailure: true },
  );

  // Guards against a seed whose steps were all refused.
  const { items: batches } = await staff.call(payoutBatchRoutes.listBatches);
  expect(batches.some(batch => batch.paid.payoutCount > 0)).toBe(true);
  expect(batches.some(batch => batch.failed.payoutCount > 0)).toBe(true);
});
