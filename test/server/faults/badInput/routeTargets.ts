import { randomUUID } from 'node:crypto';
import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { getOnlyRow } from '@gareichi/server/database/rows';
import { refunds } from '@gareichi/server/payments/tables';
import { eq } from 'drizzle-orm';
import { createAddress } from '../../../support/addresses';
import { createBanner } from '../../../support/banners';
import { createListing } from '../../../support/listings';
import { createMember, type Member } from '../../../support/members';
import { createTrade, type Trade, type TradeStatus } from '../../../support/orders';
import { createDuePayout, runBatch } from '../../../support/payoutBatches';
import { createFundedSeller } from '../../../support/proceeds';
import type { TestServer } from '../../../support/testServer';
import { applyAsTrader, uploadDocument } from '../../../support/traders';

export const REASON_BODY = { reason: 'Checked' };

export interface Market {
  server: TestServer;
  member: Member;
  trader: Member;
  staff: Member;
}

/** A resource in a state that the route accepts, and a caller if the shared ones do not qualify. */
interface RouteTarget {
  id?: string;
  caller?: Member;
}

type TargetFactory = (market: Market) => RouteTarget | Promise<RouteTarget>;

async function createOrderTarget(
  { server, member, trader }: Market,
  status: TradeStatus,
): Promise<{ id: string }> {
  return (await createTrade(server, status, { buyer: member, seller: trader })).order;
}

async function cancelCashOrder({ server, member, trader, staff }: Market): Promise<Trade['order']> {
  const options = { buyer: member, seller: trader, paymentMethod: 'konbini' } as const;
  const { order } = await createTrade(server, 'paid', options);
  await staff.call(staffOrderRoutes.cancelOrder, { params: { id: order.id }, body: REASON_BODY });
  return order;
}

async function createComment({ member, trader }: Market): Promise<RouteTarget> {
  const { id } = await createListing(trader);
  return member.call(commentRoutes.createComment, { params: { id }, body: { body: '質問です' } });
}

/** For routes that change the caller's own account, or that limit how much one member creates. */
async function createCallerTarget({ server }: Market): Promise<{ caller: Member }> {
  return { caller: await createMember(server) };
}

/** Keyed by path prefix. The first match applies. */
const TARGET_FACTORIES: Record<string, TargetFactory> = {
  '/addresses': async ({ server }) => {
    const caller = await createMember(server);
    return { caller, id: (await createAddress(caller)).id };
  },
  '/blocks/{id}': ({ server }) => createMember(server),
  '/comments/{id}': createComment,
  '/listings/{id}/': ({ trader }) => createListing(trader),
  '/listings/{id}': ({ member }) => createListing(member),
  '/media': () => ({}),
  '/me': createCallerTarget,
  '/notifications/{id}': async market => {
    await createComment(market);
    const { items } = await market.trader.call(notificationRoutes.listNotifications);
    return { caller: market.trader, id: items[0]?.id };
  },
  '/orders/{id}/pay': async ({ server }) => {
    const { buyer, order } = await createTrade(server, 'awaiting_payment');
    return { caller: buyer, id: order.id };
  },
  '/orders/{id}/ship': async market => ({
    caller: market.trader,
    id: (await createOrderTarget(market, 'paid')).id,
  }),
  '/orders/{id}/receive': market => createOrderTarget(market, 'shipped'),
  '/orders/{id}/rate': market => createOrderTarget(market, 'received'),
  '/orders/{id}/cancel': async market => {
    const order = await createOrderTarget(market, 'paid');
    market.server.clock.moveTo(addMilliseconds(market.server.clock.now(), 8 * DAY_MS));
    return order;
  },
  '/orders/{id}/refund-account': cancelCashOrder,
  '/orders/{id}': market => createOrderTarget(market, 'paid'),
  '/orders': createCallerTarget,
  '/payouts': async ({ server }) => ({ caller: await createFundedSeller(server) }),
  '/saved-searches': async ({ server }) => {
    const caller = await createMember(server);
    const body = { query: { q: 'ミラー' } };
    return { caller, id: (await caller.call(searchRoutes.createSavedSearch, { body })).id };
  },
  '/staff/banners/{id}': ({ staff }) => createBanner(staff),
  '/staff/comments/{id}': createComment,
  '/staff/listings/{id}': ({ trader }) => createListing(trader),
  '/staff/members/{id}/reinstate': ({ server }) => createMember(server, { suspended: true }),
  '/staff/members/{id}': ({ server }) => createMember(server),
  '/staff/orders/{id}': async market => {
    const { id } = await createOrderTarget(market, 'paid');
    return market.member.call(orderRoutes.disputeOrder, { params: { id }, body: REASON_BODY });
  },
  '/staff/payout-batches/{id}': async ({ server, staff }) => {
    await createDuePayout(server);
    return runBatch(staff);
  },
  '/staff/payouts/{id}/fail': async ({ server, staff }) => {
    const { payout } = await createDuePayout(server);
    await runBatch(staff);
    return payout;
  },
  '/staff/payout': async ({ server }) => (await createDuePayout(server)).payout,
  '/staff/refunds/{id}/settle': async market => {
    const order = await cancelCashOrder(market);
    return getOnlyRow(
      await market.server.context.db.select().from(refunds).where(eq(refunds.orderId, order.id)),
    );
  },
  '/staff/refunds/{id}': async market => {
    const order = await cancelCashOrder(market);
    return getOnlyRow(
      await market.server.context.db
        .update(refunds)
        .set({ status: 'failed', method: 'card' })
        .where(eq(refunds.orderId, order.id))
        .returning(),
    );
  },
  '/staff/reports/{id}': async ({ server, trader, staff }) => {
    const reporter = await createMember(server);
    await reporter.call(reportRoutes.createReport, {
      body: { targetType: 'member', targetId: trader.id, reason: 'stolen' },
    });
    return { id: (await staff.call(reportRoutes.listReports)).items[0]?.id };
  },
  '/staff/terms/{id}': ({ staff }) =>
    staff.call(searchRoutes.createTerm, {
      body: { ...REASON_BODY, canonical: randomUUID(), synonyms: [] },
    }),
  '/staff/trader-applications/{id}': async ({ server }) => {
    const applicant = await createMember(server);
    await applyAsTrader(applicant);
    return applicant;
  },
  '/trader/application': createCallerTarget,
  '/trader/documents/{id}': ({ member }) => uploadDocument(member),
  '/users/{id}': ({ trader }) => trader,
};

/** Returns an authorised caller for `route`, and path parameters that name real resources. */
export async function createRouteTarget(
  market: Market,
  { method, path, access }: RouteContract,
): Promise<{ caller: Member; params: Record<string, string | undefined> }> {
  if (method === 'GET' && path === '/trader/application') {
    return { caller: market.trader, params: {} };
  }
  const factory = Object.entries(TARGET_FACTORIES).find(([prefix]) => path.startsWith(prefix))?.[1];
  const target = await factory?.(market);
  const sharedCaller = access === 'staff' || access === 'trader' ? market[access] : market.member;
  return {
    caller: target?.caller ?? sharedCaller,
    params: { id: target?.id, postalCode: '1040061', bankCode: '0001' },
  };
}
