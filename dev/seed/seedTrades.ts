import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@gareichi/core/calendar/durations';
import { isPayoutOpen } from '@gareichi/core/payouts/payoutWindow';
import {
  advanceTrade,
  createOrder,
  type Trade,
  TRADE_STATUSES,
  type TradeStatus,
} from '../../test/support/orders';
import { getBalance, requestPayout, saveBankAccount } from '../../test/support/proceeds';
import type { DevServer } from '../server/startDevServer';
import type { SeedListing } from './seedListings';
import type { SeedMembers } from './seedMembers';

const STEP_INTERVAL_MS = 11 * HOUR_MS;

interface TradePlan {
  buyer: keyof SeedMembers;
  status: TradeStatus;
  ageDays: number;
  disputeReason?: string;
}

/** One plan for each of the oldest listings, in order. */
const TRADE_PLANS: TradePlan[] = [
  { buyer: 'tourer', status: 'completed', ageDays: 7 },
  { buyer: 'member', status: 'shipped', ageDays: 2 },
  { buyer: 'member', status: 'completed', ageDays: 6 },
  { buyer: 'tourer', status: 'completed', ageDays: 6 },
  { buyer: 'restorer', status: 'paid', ageDays: 1 },
  {
    buyer: 'restorer',
    status: 'shipped',
    ageDays: 3,
    disputeReason: '説明にない歪みがあり、取り付けできませんでした。',
  },
  { buyer: 'tourer', status: 'paid', ageDays: 1 },
  { buyer: 'member', status: 'awaiting_payment', ageDays: 0 },
];

async function exchangeGreetings({ buyer, seller, order }: Trade): Promise<void> {
  const params = { id: order.id };
  await buyer.call(orderRoutes.sendMessage, {
    params,
    body: { body: '購入しました。よろしくお願いします。' },
  });
  await seller.call(orderRoutes.sendMessage, {
    params,
    body: { body: 'ありがとうございます。お支払いの確認後、しっかり梱包して発送します。' },
  });
}

async function seedTrade(
  server: DevServer,
  members: SeedMembers,
  { listing, seller }: SeedListing,
  plan: TradePlan,
): Promise<void> {
  const buyer = members[plan.buyer];
  server.clock.moveTo(addMilliseconds(new Date(), -plan.ageDays * DAY_MS));
  const order = await createOrder(
    buyer,
    listing,
    plan.status === 'awaiting_payment' ? 'konbini' : 'card',
  );
  let trade = { buyer, seller, listing, order };
  await exchangeGreetings(trade);

  for (const status of TRADE_STATUSES.slice(1, TRADE_STATUSES.indexOf(plan.status) + 1)) {
    server.clock.moveTo(
      addMilliseconds(server.clock.now(), status === 'paid' ? 0 : STEP_INTERVAL_MS),
    );
    trade = await advanceTrade(server, trade, status);
  }

  const params = { id: order.id };
  if (plan.status === 'completed') {
    await seller.call(orderRoutes.rateOrder, {
      params,
      body: { value: 'good', comment: 'スムーズなお取引をありがとうございました。' },
    });
  }
  if (plan.disputeReason) {
    await buyer.call(orderRoutes.disputeOrder, { params, body: { reason: plan.disputeReason } });
  }
}

function findPreviousPayoutDay(instant: Date): Date {
  const previousDay = addMilliseconds(instant, -DAY_MS);
  return isPayoutOpen(previousDay) ? previousDay : findPreviousPayoutDay(previousDay);
}

/** Leaves orders in several states, sellers with balances, and one payout due for the next batch. */
export async function seedTrades(
  server: DevServer,
  members: SeedMembers,
  seededListings: SeedListing[],
): Promise<void> {
  const plansOldestFirst = [...TRADE_PLANS.entries()].sort(([, a], [, b]) => b.ageDays - a.ageDays);
  for (const [listingIndex, plan] of plansOldestFirst) {
    const seededListing = seededListings[listingIndex];
    if (!seededListing) {
      throw new RangeError(`seededListings has no index ${listingIndex}`);
    }
    await seedTrade(server, members, seededListing, plan);
  }

  const { member, trader, restorer } = members;
  server.clock.moveTo(findPreviousPayoutDay(new Date()));
  await Promise.all([member, trader, restorer].map(seller => saveBankAccount(seller)));
  await requestPayout(restorer, await getBalance(restorer));
  server.clock.moveTo(null);
}
