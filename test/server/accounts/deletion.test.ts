import { authRoutes } from '@gareichi/core/api/authRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAddress } from '../../support/addresses';
import { findTablesContaining } from '../../support/findTablesContaining';
import { createListing, uploadTestPhotos } from '../../support/listings';
import { createClient, createMember, expireRecentSignIn, type Member } from '../../support/members';
import { generatePhoneNumber } from '../../support/oneTimeCodes';
import { createTrade, getOrder } from '../../support/orders';
import { confirmBatch, createDuePayout, failPayout, runBatch } from '../../support/payoutBatches';
import {
  createFundedSeller,
  requestPayout,
  saveBankAccount,
  TUESDAY,
  WEDNESDAY,
} from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';
import { applyAsTrader, PDF_BYTES, uploadDocument } from '../../support/traders';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });
/** The job queue purges its own rows, and the processor's stand-in holds the processor's records. */
const EXTERNAL_TABLES = ['job', 'job_common', 'komoju_documents'];
const PERSONAL_TEXT = 'PERSONALDATA';

beforeEach(() => server.clock.moveTo(new Date(TUESDAY)));

function deleteAccount(member: ApiClient, forfeitedBalance?: number): Promise<unknown> {
  return member.call(profileRoutes.deleteAccount, { query: { forfeitedBalance } });
}

/** Pays out all but `balance` yen of a new seller's 10,800. */
async function createSellerWithBalance(balance: number): Promise<Member> {
  const seller = await createFundedSeller(server);
  await requestPayout(seller, 10_800 - balance);
  server.clock.moveTo(new Date(WEDNESDAY));
  await confirmBatch(staff, await runBatch(staff));
  return seller;
}

/** Enters `PERSONAL_TEXT` in every feature that stores something about `member`. */
async function enterPersonalData(member: Member): Promise<void> {
  const text = PERSONAL_TEXT;
  await member.call(profileRoutes.updateMe, { body: { nickname: text } });
  await createAddress(member, { name: text, line1: text, line2: text });
  await saveBankAccount(member, { holderKana: text });
  await createListing(member, { name: text, description: text, bikeModel: text, partNumber: text });
  await member.call(searchRoutes.createSavedSearch, { body: { query: { q: text } } });
  const document = await uploadDocument(member, PDF_BYTES, `${text}.pdf`);
  await applyAsTrader(member, { representativeName: text, documentIds: [document.id] });

  const { seller, order } = await createTrade(server, 'received', {
    buyer: member,
    paymentMethod: 'konbini',
  });
  const params = { id: order.id };
  await member.call(orderRoutes.sendMessage, { params, body: { body: text } });
  await member.call(orderRoutes.rateOrder, { params, body: { value: 'good', comment: text } });

  const comment = await member.call(commentRoutes.createComment, {
    params: { id: (await createListing(seller)).id },
    body: { body: text },
  });
  await seller.call(reportRoutes.createReport, {
    body: { targetType: 'comment', targetId: comment.id, reason: 'other' },
  });
  await member.call(reportRoutes.createReport, {
    body: { targetType: 'member', targetId: seller.id, reason: 'other', detail: text },
  });
  await member.call(blockRoutes.blockMember, { params: { id: seller.id } });
}

describe('deletion waits for', () => {
  test.each(['buyer', 'seller'] as const)('an open order of the %s', async role => {
    const trade = await createTrade(server, 'awaiting_payment');

    await expect(deleteAccount(trade[role])).rejects.toMatchObject({
      status: 409,
      message: 'You have an order in progress. It must be completed or cancelled first',
    });
  });

  test('an unsettled refund', async () => {
    const { buyer, order } = await createTrade(server, 'paid', { paymentMethod: 'konbini' });
    server.clock.moveTo(new Date(order.nextDeadline ?? ''));
    await buyer.call(orderRoutes.cancelOrder, { params: { id: order.id } });

    await expect(deleteAccount(buyer)).rejects.toMatchObject({
      body: { blockers: ['unsettled_refunds'] },
    });
  });

  test('an unsettled payout', async () => {
    const seller = await createFundedSeller(server);
    await requestPayout(seller, 10_800);

    await expect(deleteAccount(seller)).rejects.toMatchObject({
      body: { blockers: ['unsettled_payouts'] },
    });
  });

  test('a balance of 217 yen, which cannot be forfeited', async () => {
    const seller = await createSellerWithBalance(217);

    await expect(deleteAccount(seller, 217)).rejects.toMatchObject({
      body: { blockers: ['withdrawable_balance'] },
    });
  });

  test('consent to forfeit a balance of 216 yen', async () => {
    const seller = await createSellerWithBalance(216);

    await expect(deleteAccount(seller)).rejects.toMatchObject({ code: 'forfeit_unconfirmed' });
  });

  test('revocation of the staff role', async () => {
    await expect(deleteAccount(staff)).rejects.toMatchObject({
      body: { blockers: ['staff_role'] },
    });
  });

  test('a recent sign-in', async () => {
    const member = await createMember(server);
    await expireRecentSignIn(server, member.id);

    await expect(deleteAccount(member)).rejects.toMatchObject({
      code: 'reauthentication_required',
    });
  });
});

describe('deletion', () => {
  test("leaves the member's personal data in no table", async () => {
    const phone = generatePhoneNumber();
    const member = await createMember(server, { phone });
    await enterPersonalData(member);
    const pattern = `(?i)${PERSONAL_TEXT}|${member.email}|${phone.slice('+81'.length)}`;
    expect((await findTablesContaining(server, pattern)).length).toBeGreaterThan(12);

    await deleteAccount(member);

    const tables = await findTablesContaining(server, pattern);
    expect(tables.filter(table => !EXTERNAL_TABLES.includes(table))).toEqual([]);
  });

  test('deletes the avatar and every photo', async () => {
    const { seller, listing } = await createTrade(server, 'awaiting_payment');
    await server.moveClock(WEDNESDAY);
    const [avatarMediaId] = await uploadTestPhotos(seller, 1);
    const { avatarUrl } = await seller.call(profileRoutes.updateMe, { body: { avatarMediaId } });

    await deleteAccount(seller);
    await server.context.jobQueue.drainJobs();

    expect(await fetch(avatarUrl ?? '')).toMatchObject({ status: 404 });
    expect(await fetch(listing.coverPhoto?.url ?? '')).toMatchObject({ status: 404 });
  });

  test('keeps the books balanced, with the forfeit as income', async () => {
    const seller = await createSellerWithBalance(216);

    await deleteAccount(seller, 216);

    expect(await staff.call(payoutBatchRoutes.getReconciliation)).toMatchObject({
      difference: 0,
      discrepancies: [],
      fees: { forfeits: 216 },
    });
  });

  test("keeps the other party's order", async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');

    await deleteAccount(buyer);

    expect(await getOrder(seller, order)).toMatchObject({
      sellerNet: 10_800,
      addressSnapshot: null,
      buyer: { nickname: '退会済み / Deleted' },
    });
  });

  test("subtracts the member's likes", async () => {
    const member = await createMember(server);
    const params = { id: (await createListing(staff)).id };
    await member.call(likeRoutes.likeListing, { params });

    await deleteAccount(member);

    expect(await staff.call(listingRoutes.getListing, { params })).toMatchObject({ likeCount: 0 });
  });

  test('stops notifications about past orders', async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');
    await deleteAccount(buyer);

    await seller.call(orderRoutes.rateOrder, { params: { id: order.id }, body: { value: 'good' } });

    expect(await findTablesContaining(server, buyer.id)).not.toContain('notifications');
  });

  test('shows staff a transfer that the bank returns afterwards', async () => {
    const { seller, payout } = await createDuePayout(server);
    await confirmBatch(staff, await runBatch(staff));
    await deleteAccount(seller);

    await failPayout(staff, payout);

    expect(await staff.call(payoutBatchRoutes.getReconciliation)).toMatchObject({
      difference: 0,
      deletedMemberBalances: [{ userId: seller.id, balance: 10_800 }],
    });
  });

  test('hides the ratings that the member received', async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');
    await seller.call(orderRoutes.rateOrder, { params: { id: order.id }, body: { value: 'good' } });

    await deleteAccount(buyer);

    const request = seller.call(ratingRoutes.listRatings, { params: { id: buyer.id } });
    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });

  test("removes the message action from the other party's order", async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');

    await deleteAccount(buyer);

    expect((await getOrder(seller, order)).actions).toEqual(['rate']);
  });

  test('ends every session', async () => {
    const member = await createMember(server);

    await deleteAccount(member);

    await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('frees the email for a new account', async () => {
    const member = await createMember(server);
    const { email, password } = member;
    await deleteAccount(member);

    const { user } = await createClient(server).call(authRoutes.signUp, {
      body: { email, password },
    });

    expect(user.id).not.toBe(member.id);
  });

  test('never succeeds together with a concurrent purchase', async () => {
    const [seller, buyer] = [await createMember(server), await createMember(server)];
    const body = {
      listingId: (await createListing(seller)).id,
      addressId: (await createAddress(buyer)).id,
      paymentMethod: 'card',
    } as const;

    const results = await Promise.allSettled([
      buyer.call(orderRoutes.createOrder, { body }),
      deleteAccount(seller),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
