import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { describe, expect, test } from 'vitest';
import { createListing } from '../../support/listings';
import { createClient, createMember } from '../../support/members';
import { advanceTrade, createTrade, getOrder } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';
import { applyAsTrader } from '../../support/traders';

const server = await startSuiteServer();
const guest = createClient(server);
const staff = await createMember(server, { isStaff: true });
const REASON = 'Counterfeit goods';

function buildActionInput({ id }: { id: string }): {
  params: { id: string };
  body: { reason: string };
} {
  return { params: { id }, body: { reason: REASON } };
}

async function listFeedIds(): Promise<string[]> {
  return (await guest.call(searchRoutes.searchListings)).items.map(listing => listing.id);
}

describe('member search', async () => {
  const member = await createMember(server, {
    nickname: 'ガレージ田中',
    email: 'tanaka@example.jp',
    phone: '+819012345678',
  });
  await applyAsTrader(member, { businessName: '田中輪業' });

  test.each([
    ['part of the nickname', 'ｶﾞﾚｰｼﾞ'],
    ['part of the email', 'TANAKA@'],
    ['the business name', '輪業'],
    ['a typed mobile number', '０９０-１２３４-５６７８'],
    ['the id', member.id],
  ])('finds a member by %s', async (_kind, q) => {
    const { items } = await staff.call(staffRoutes.listMembers, { query: { q } });
    expect(items.map(item => item.id)).toEqual([member.id]);
  });
});

describe('suspension', () => {
  test("applies to the member's next request", async () => {
    const member = await createMember(server);
    await staff.call(staffRoutes.suspendMember, buildActionInput(member));
    await expect(createListing(member)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('hides listings until the member is reinstated', async () => {
    const seller = await createMember(server);
    const listing = await createListing(seller);

    await staff.call(staffRoutes.suspendMember, buildActionInput(seller));
    expect(await listFeedIds()).not.toContain(listing.id);
    await staff.call(staffRoutes.reinstateMember, buildActionInput(seller));
    expect(await listFeedIds()).toContain(listing.id);
  });

  test('cancels unpaid purchases', async () => {
    const { buyer, order } = await createTrade(server, 'awaiting_payment');
    await staff.call(staffRoutes.suspendMember, buildActionInput(buyer));
    expect((await getOrder(buyer, order)).status).toBe('cancelled');
  });

  test('still lets a seller ship', async () => {
    const trade = await createTrade(server, 'paid');
    await staff.call(staffRoutes.suspendMember, buildActionInput(trade.seller));
    expect((await advanceTrade(server, trade, 'shipped')).order.status).toBe('shipped');
  });

  test('staff cannot suspend themselves', async () => {
    await expect(
      staff.call(staffRoutes.suspendMember, buildActionInput(staff)),
    ).rejects.toMatchObject({ code: 'cannot_suspend_self' });
  });
});

describe('listing removal', async () => {
  const seller = await createMember(server);
  const listing = await createListing(seller);
  await staff.call(staffRoutes.removeListing, buildActionInput(listing));

  test('takes the listing off the market', async () => {
    await expect(
      guest.call(listingRoutes.getListing, { params: { id: listing.id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('tells the seller why', async () => {
    const { items } = await seller.call(notificationRoutes.listNotifications);
    expect(items.map(item => item.body)).toEqual([expect.stringContaining(REASON)]);
  });

  test('is logged with who and why', async () => {
    const { items } = await staff.call(staffRoutes.listActions, {
      query: { action: 'remove_listing' },
    });
    expect(items).toMatchObject([
      { targetId: listing.id, reason: REASON, staff: { id: staff.id } },
    ]);
  });

  test('is refused once the listing is bought', async () => {
    const trade = await createTrade(server, 'paid');
    await expect(
      staff.call(staffRoutes.removeListing, buildActionInput(trade.listing)),
    ).rejects.toMatchObject({ code: 'listing_locked' });
  });
});

test('the queue counts follow new applications, disputes and reports', async () => {
  const initialCounts = await staff.call(staffRoutes.getQueueCounts);
  const { buyer, seller, order } = await createTrade(server, 'paid');
  await applyAsTrader(seller);
  await buyer.call(orderRoutes.disputeOrder, buildActionInput(order));
  await buyer.call(reportRoutes.createReport, {
    body: { targetType: 'member', targetId: seller.id, reason: 'other' },
  });

  expect(await staff.call(staffRoutes.getQueueCounts)).toEqual({
    ...initialCounts,
    traderApplications: initialCounts.traderApplications + 1,
    disputes: initialCounts.disputes + 1,
    reports: initialCounts.reports + 1,
  });
});
