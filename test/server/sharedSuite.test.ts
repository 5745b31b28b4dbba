import { randomUUID } from 'node:crypto';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { authRoutes, type TokenPair } from '@gareichi/core/api/authRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, signUpMember } from '../../dev/server/memberClients';
import { createAddress } from '../support/addresses';
import { InMemoryServer } from '../support/inMemoryServer/inMemoryServer';
import { buildListingBody, createListing } from '../support/listings';
import { generatePhoneNumber, readLatestCode } from '../support/oneTimeCodes';
import { createOrder, getOrder, TRACKING_NO, type Trade } from '../support/orders';
import {
  getProceeds,
  requestPayout,
  SATURDAY,
  saveBankAccount,
  TUESDAY,
} from '../support/proceeds';
import { startSuiteServer } from '../support/startSuiteServer';

interface ServerUnderTest {
  url: string;
  moveClock: (instant: string) => Promise<void> | void;
  confirmPayment: (orderId: string) => Promise<unknown> | void;
  readCode: (destination: string) => Promise<string> | string;
}

const realServer = await startSuiteServer();
const memoryServer = await new InMemoryServer().startListening();
afterAll(() => memoryServer.close());

const SERVERS: Record<string, ServerUnderTest> = {
  real: {
    url: realServer.url,
    moveClock: realServer.moveClock,
    confirmPayment: orderId => realServer.komoju.settleOrder(orderId, 'paid'),
    readCode: destination => readLatestCode(realServer, destination),
  },
  'in-memory': memoryServer,
};

describe.each(Object.entries(SERVERS))('the %s server', (_name, server) => {
  const guest = createClient(server);

  function refreshTokens({ refreshToken }: TokenPair): Promise<TokenPair> {
    return guest.call(authRoutes.refreshTokens, { body: { refreshToken } });
  }

  async function createUnpaidTrade(): Promise<Trade> {
    const [seller, buyer] = await Promise.all([signUpMember(server), signUpMember(server)]);
    const listing = await createListing(seller);
    return { seller, buyer, listing, order: await createOrder(buyer, listing, 'konbini') };
  }

  async function createCompletedTrade(): Promise<Trade> {
    const trade = await createUnpaidTrade();
    const params = { id: trade.order.id };
    await server.confirmPayment(trade.order.id);
    await trade.seller.call(orderRoutes.shipOrder, { params, body: { trackingNo: TRACKING_NO } });
    await trade.buyer.call(orderRoutes.receiveOrder, { params });
    await trade.buyer.call(orderRoutes.rateOrder, { params, body: { value: 'good' } });
    await saveBankAccount(trade.seller);
    return trade;
  }

  beforeEach(() => server.moveClock(TUESDAY));

  test('checks the caller before the input', async () => {
    await expect(createAddress(guest, { postalCode: '1' })).rejects.toMatchObject({ status: 401 });
  });

  test('names an invalid field', async () => {
    await expect(
      createAddress(await signUpMember(server), { postalCode: '1' }),
    ).rejects.toMatchObject({
      fields: { postalCode: 'Enter a 7-digit postal code' },
    });
  });

  test('lists a saved address', async () => {
    const member = await signUpMember(server);

    const address = await createAddress(member);

    expect(await member.call(addressRoutes.listAddresses)).toEqual({
      items: [address],
      nextCursor: null,
    });
  });

  test('accepts a phone code once', async () => {
    const phone = generatePhoneNumber();
    await guest.call(authRoutes.sendPhoneCode, { body: { phone } });
    const body = { phone, code: await server.readCode(phone) };

    await expect(guest.call(authRoutes.logIn, { body })).resolves.toMatchObject({
      user: { phone },
    });
    await expect(guest.call(authRoutes.logIn, { body })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('accepts two refreshes at once', async () => {
    const { id, tokens } = await signUpMember(server);

    const pairs = await Promise.all([refreshTokens(tokens), refreshTokens(tokens)]);

    for (const pair of pairs) {
      expect(await createClient(server, pair).call(profileRoutes.getMe)).toMatchObject({ id });
    }
  });

  test('rejects a refresh token that is two rotations old', async () => {
    const { tokens } = await signUpMember(server);

    await refreshTokens(await refreshTokens(tokens));

    await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
  });

  test('revokes a session at sign-out', async () => {
    const member = await signUpMember(server);

    await member.call(authRoutes.logOut, { body: member.tokens });

    await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('creates one listing for a repeated Idempotency-Key', async () => {
    const seller = await signUpMember(server);
    const input = { body: await buildListingBody(seller), idempotencyKey: randomUUID() };

    await seller.call(listingRoutes.createListing, input);
    const { id } = await seller.call(listingRoutes.createListing, input);

    expect((await seller.call(sellerRoutes.listOwnListings)).items).toMatchObject([{ id }]);
  });

  test('pages a list by cursor, newest first', async () => {
    const seller = await signUpMember(server);
    const [older, newer] = [await createListing(seller), await createListing(seller)];
    const readPage = (cursor?: string) =>
      seller.call(sellerRoutes.listOwnListings, { query: { limit: 1, cursor } });

    const firstPage = await readPage();
    const secondPage = await readPage(firstPage.nextCursor ?? undefined);

    expect(firstPage).toMatchObject({ items: [{ id: newer.id }] });
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });

  test('finds マフラー by "exhaust"', async () => {
    const { id } = await createListing(await signUpMember(server), { name: 'マフラー' });

    const { items } = await guest.call(searchRoutes.searchListings, { query: { q: 'exhaust' } });

    expect(items.map(item => item.id)).toContain(id);
  });

  test('stores a saved search', async () => {
    const member = await signUpMember(server);

    await member.call(searchRoutes.createSavedSearch, {
      body: { query: { priceMax: '５０００' } },
    });

    expect((await member.call(searchRoutes.listSavedSearches)).items).toMatchObject([
      { query: { priceMax: 5000 }, notify: true },
    ]);
  });

  test('counts a repeated like once', async () => {
    const { buyer, listing } = await createUnpaidTrade();

    await buyer.call(likeRoutes.likeListing, { params: { id: listing.id } });
    const result = await buyer.call(likeRoutes.likeListing, { params: { id: listing.id } });

    expect(result).toEqual({ isLiked: true, likeCount: 1 });
  });

  test('shows a guest a comment with its author', async () => {
    const seller = await signUpMember(server, { nickname: 'カブ主' });
    const params = { id: (await createListing(seller)).id };

    await seller.call(commentRoutes.createComment, { params, body: { body: '値下げしました' } });

    expect((await guest.call(commentRoutes.listComments, { params })).items).toMatchObject([
      { body: '値下げしました', author: { nickname: 'カブ主' } },
    ]);
  });

  test('adds 108 yen and a payment code to a store payment', async () => {
    const { order } = await createUnpaidTrade();

    expect(order).toMatchObject({ status: 'awaiting_payment', total: 12_108 });
    expect(order.paymentCode).toMatch(/\d/);
  });

  test('answers a second buyer with 409', async () => {
    const { listing } = await createUnpaidTrade();

    await expect(createOrder(await signUpMember(server), listing)).rejects.toMatchObject({
      status: 409,
      message: 'This item was just sold',
    });
  });

  test('rejects the purchase of a blocked member', async () => {
    const [seller, buyer] = await Promise.all([signUpMember(server), signUpMember(server)]);
    await seller.call(blockRoutes.blockMember, { params: { id: buyer.id } });

    await expect(createOrder(buyer, await createListing(seller))).rejects.toMatchObject({
      code: 'purchase_blocked',
    });
  });

  test('hides the address of an unpaid order from the seller', async () => {
    const { seller, order } = await createUnpaidTrade();

    expect(await getOrder(seller, order)).toMatchObject({ addressSnapshot: null });
  });

  test('puts a listing back on sale after its payment deadline', async () => {
    const { listing } = await createUnpaidTrade();

    await server.moveClock(SATURDAY);

    expect(
      await guest.call(listingRoutes.getListing, { params: { id: listing.id } }),
    ).toMatchObject({ status: 'on_sale' });
  });

  test('holds a payment as pending', async () => {
    const { seller, order } = await createUnpaidTrade();

    await server.confirmPayment(order.id);

    expect(await getProceeds(seller)).toMatchObject({ balance: 0, pending: 10_800 });
  });

  test("shows the buyer's rating on the seller's profile", async () => {
    const params = { id: (await createCompletedTrade()).seller.id };

    expect(await guest.call(sellerRoutes.getSeller, { params })).toMatchObject({ ratingGood: 1 });
    expect((await guest.call(ratingRoutes.listRatings, { params })).items).toMatchObject([
      { raterRole: 'buyer' },
    ]);
  });

  test('pays out a completed sale on a weekday', async () => {
    const { seller } = await createCompletedTrade();

    const payout = await requestPayout(seller, 10_800);

    expect(payout).toMatchObject({ fee: 216, net: 10_584, transferDate: '2027-06-09' });
    expect((await seller.call(proceedsRoutes.listHistory)).items).toMatchObject([
      { amount: -10_800 },
      { amount: 10_800 },
    ]);
  });

  test('answers a payout request on a Saturday with 403', async () => {
    const { seller } = await createCompletedTrade();

    await server.moveClock(SATURDAY);

    await expect(requestPayout(seller, 10_800)).rejects.toMatchObject({
      status: 403,
      code: 'payout_weekend',
    });
  });

  test('keeps an account with a balance from being deleted', async () => {
    const { seller } = await createCompletedTrade();

    await expect(seller.call(profileRoutes.deleteAccount)).rejects.toMatchObject({
      body: { blockers: ['withdrawable_balance'] },
    });
  });
});
