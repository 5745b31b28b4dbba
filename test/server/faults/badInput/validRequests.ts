import { randomUUID } from 'node:crypto';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import { getRouteKey } from '@gareichi/core/client/routeQueries';
import { createFileForm } from '../../../../dev/server/memberClients';
import { ADDRESS_BODY, createAddress } from '../../../support/addresses';
import { BANNER_BODY } from '../../../support/banners';
import { buildCsv, buildCsvLine } from '../../../support/imports';
import {
  buildListingBody,
  createListing,
  createSolidImage,
  uploadTestPhotos,
} from '../../../support/listings';
import { createMember, type Member } from '../../../support/members';
import {
  generatePhoneNumber,
  readLatestCode,
  requestPhoneCode,
} from '../../../support/oneTimeCodes';
import { TRACKING_NO } from '../../../support/orders';
import { BANK_ACCOUNT, TUESDAY } from '../../../support/proceeds';
import { PDF_BYTES, TRADER_DETAILS, uploadDocument } from '../../../support/traders';
import { createRouteTarget, type Market, REASON_BODY } from './routeTargets';

/** Values in `params` and `query` are already URL-encoded. */
export interface TestRequest {
  params: Record<string, string | undefined>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
  /** Is sent instead of `body`. */
  rawBody?: BodyInit;
}

type BodyFactory = (market: Market & { caller: Member }) => unknown;

const FITMENT = { bikeMaker: 'Honda', bikeModel: 'CB400SF', yearFrom: 2008, yearTo: 2013 };
const CSV_BYTES = Buffer.from(buildCsv([buildCsvLine('マフラー'), buildCsvLine('')]));

function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

function createListingBody({ caller }: { caller: Member }): Promise<object> {
  return buildListingBody(caller, {
    ...FITMENT,
    description: '美品です',
    partNumber: '18300-MFM-000',
    shippingMethod: 'yamato',
    status: 'on_sale',
  });
}

const createBannerBody: BodyFactory = async ({ caller }) => ({
  ...BANNER_BODY,
  body: BANNER_BODY.title,
  photoId: (await uploadTestPhotos(caller, 1))[0],
  isActive: true,
});

const createTermBody: BodyFactory = () => ({
  ...REASON_BODY,
  kind: 'model',
  canonical: randomUUID(),
  synonyms: [randomUUID()],
  categoryId: null,
  broaderTerm: null,
  japaneseName: randomUUID(),
  bikeMaker: 'Honda',
  modelCodes: [{ code: randomUUID(), yearFrom: 2008, yearTo: 2013 }],
});

const createRefreshBody: BodyFactory = async ({ server }) => ({
  refreshToken: (await createMember(server)).tokens.refreshToken,
});

/** Each body has the optional fields too. A route that is not listed takes `REASON_BODY`. */
const BODY_FACTORIES: Record<string, BodyFactory> = {
  'POST /addresses': () => ADDRESS_BODY,
  'PUT /addresses/{id}': () => ADDRESS_BODY,
  'POST /auth/signup': () => ({ email: generateEmail(), password: randomUUID(), code: undefined }),
  // Has both credentials, so that a bad value in the first pair makes the server try the second.
  'POST /auth/login': async ({ server, caller: { email, password } }) => {
    const phone = generatePhoneNumber();
    return { email, password, phone, code: await requestPhoneCode(server, phone) };
  },
  'POST /auth/phone-code': () => ({ phone: generatePhoneNumber() }),
  'POST /auth/email-code': () => ({ email: generateEmail() }),
  'POST /auth/password-reset-code': ({ caller }) => ({ email: caller.email }),
  'POST /auth/password-reset': async ({ server, caller }) => {
    const { email } = await createMember(server);
    await caller.call(authRoutes.sendPasswordResetCode, { body: { email } });
    return { email, code: await readLatestCode(server, email), newPassword: randomUUID() };
  },
  'POST /auth/refresh': createRefreshBody,
  'POST /auth/logout': createRefreshBody,
  'POST /auth/reauthenticate': ({ caller }) => ({ password: caller.password, code: undefined }),
  'PUT /bank-account': () => BANK_ACCOUNT,
  'POST /listings': createListingBody,
  'PUT /listings/{id}': createListingBody,
  'POST /listings/{id}/comments': () => ({ body: '質問です' }),
  'PATCH /me': async ({ caller }) => ({
    nickname: 'たろう',
    avatarMediaId: (await uploadTestPhotos(caller, 1))[0],
    language: 'ja',
    receivesActivityMail: false,
  }),
  'PUT /me/email': async ({ server, caller }) => {
    const email = generateEmail();
    await caller.call(authRoutes.sendEmailCode, { body: { email } });
    return { email, code: await readLatestCode(server, email) };
  },
  'PUT /me/password': ({ caller }) => ({
    currentPassword: caller.password,
    newPassword: randomUUID(),
  }),
  'POST /orders': async ({ caller, trader }) => ({
    listingId: (await createListing(trader)).id,
    addressId: (await createAddress(caller)).id,
    expectedPrice: 12_000,
    paymentMethod: 'konbini',
    payAt: 'atm',
    payer: { email: caller.email, familyNameKana: 'ヤマダ', givenNameKana: 'タロウ' },
  }),
  'POST /orders/{id}/ship': () => ({ trackingNo: TRACKING_NO, carrier: 'yamato' }),
  'POST /orders/{id}/rate': () => ({ value: 'good', comment: 'ありがとうございました' }),
  'POST /orders/{id}/refund-account': () => BANK_ACCOUNT,
  'POST /orders/{id}/messages': () => ({ body: 'よろしくお願いします' }),
  'POST /payouts': () => ({ amount: 10_800 }),
  'POST /reports': async ({ trader }) => ({
    targetType: 'listing',
    targetId: (await createListing(trader)).id,
    reason: 'stolen',
    detail: '盗難品です',
  }),
  'POST /saved-searches': () => ({
    query: {
      ...FITMENT,
      q: 'マフラー',
      category: 'exhaust',
      condition: 'good',
      priceMin: 1000,
      priceMax: 50_000,
      shippingIncluded: true,
      onSaleOnly: true,
      sort: 'newest',
    },
    notify: true,
  }),
  'PATCH /saved-searches/{id}': () => ({ notify: false }),
  'POST /staff/banners': createBannerBody,
  'PUT /staff/banners/{id}': createBannerBody,
  'POST /staff/payouts/{id}/fail': () => ({ failureReason: 'holder_mismatch', note: 'By phone' }),
  'POST /staff/payout-batches/{id}/reissue': () => ({ ...REASON_BODY, fileRevision: 1 }),
  'POST /staff/payout-batches/{id}/confirm': () => ({ fileRevision: 1 }),
  'POST /staff/terms': createTermBody,
  'PUT /staff/terms/{id}': createTermBody,
  'POST /trader/application': async ({ caller }) => ({
    ...TRADER_DETAILS,
    line2: '2F',
    documentIds: [(await uploadDocument(caller)).id],
  }),
  'PUT /trader/contact': () => ({ ...TRADER_DETAILS, line2: '2F' }),
  'POST /trader/imports': async market => ({
    listings: [
      { ...(await createListingBody(market)), name: randomUUID(), photoFileNames: ['1.jpg'] },
    ],
  }),
};

const VALID_QUERIES: Record<string, Record<string, string>> = {
  'GET /listings': { sort: 'price_asc' },
  'GET /price-guide': { categoryId: 'exhaust' },
};

export const VALID_FILES: Record<string, Uint8Array> = {
  'POST /media': await createSolidImage().jpeg().toBuffer(),
  'POST /trader/documents': PDF_BYTES,
  'POST /trader/imports/preview': CSV_BYTES,
  'POST /trader/imports/failed-rows': CSV_BYTES,
};

/** Arranges what `route` needs, and returns a request that succeeds. */
export async function createValidRequest(
  market: Market,
  route: RouteContract,
): Promise<TestRequest> {
  market.server.clock.moveTo(new Date(TUESDAY));
  const { caller, params } = await createRouteTarget(market, route);
  const createBody = BODY_FACTORIES[getRouteKey(route)] ?? (() => REASON_BODY);
  const file = VALID_FILES[getRouteKey(route)];
  return {
    params,
    query: VALID_QUERIES[getRouteKey(route)] ?? {},
    headers: { Authorization: `Bearer ${caller.tokens.accessToken}` },
    body: route.body && (await createBody({ ...market, caller })),
    rawBody: file && createFileForm(file),
  };
}
