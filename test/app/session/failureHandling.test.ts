import { authRoutes } from '@gareichi/core/api/authRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@gareichi/core/calendar/durations';
import { type ApiClient, createApiClient } from '@gareichi/core/client/apiClient';
import { NetworkError } from '@gareichi/core/client/apiError';
import { getErrorMessage } from '@gareichi/core/client/errorMessage';
import { withIdempotencyKeys } from '@gareichi/core/client/routeQueries';
import axios from 'axios';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createQueryClient } from '../../../app/src/data/cache/createQueryClient';
import { openSessionStore } from '../../../app/src/data/storage/keychainSessionStore';
import { createUuid } from '../../../app/src/domain/createUuid';
import type { SessionStore } from '../../../app/src/domain/session/sessionStore';
import { type Member, signUpMember } from '../../../dev/server/memberClients';
import { InMemoryServer } from '../../support/inMemoryServer/inMemoryServer';
import { TOKEN_LIFETIMES_MS } from '../../support/inMemoryServer/tokens';
import { buildListingBody, createListing } from '../../support/listings';
import { createOrder } from '../../support/orders';
import { createMemoryDevice } from '../shell/memoryDevice';

const { getMe } = profileRoutes;
const { refreshTokens } = authRoutes;

let server: InMemoryServer;
let member: Member;
let sessionStore: SessionStore;
let api: ApiClient;
let expiryCount: number;

function createAppClient(timeoutMs?: number): ApiClient {
  return createApiClient({
    http: axios.create({ baseURL: server.url, proxy: false, timeout: timeoutMs }),
    tokenStore: sessionStore,
    getLanguage: () => 'en',
    onSessionExpired: () => expiryCount++,
  });
}

/** Advances the server's clock and the device's together. */
function advanceClocks(durationMs: number): void {
  server.moveClock(addMilliseconds(server.state.now, durationMs));
  vi.setSystemTime(Date.now() + durationMs);
}

function readDisplayedError(call: Promise<unknown>): Promise<unknown> {
  return call.catch((error: unknown) => getErrorMessage(error, 'en', true));
}

/** Reads the profile with the retry policy of the app's screens. */
function queryProfile(): Promise<unknown> {
  return createQueryClient().fetchQuery({
    queryKey: ['me'],
    queryFn: () => api.call(getMe),
    retryDelay: 0,
    gcTime: Infinity,
  });
}

beforeEach(async () => {
  server = await new InMemoryServer().startListening();
  vi.setSystemTime(server.state.now);
  member = await signUpMember(server);
  sessionStore = await openSessionStore(createMemoryDevice());
  await sessionStore.saveSession({ userId: member.id, ...member.tokens });
  api = createAppClient();
  expiryCount = 0;
});

afterEach(() => {
  vi.useRealTimers();
  server.close();
});

describe('after a 401', () => {
  test('concurrent requests share one refresh and succeed', async () => {
    server.failNextCalls(getMe, 'unauthenticated');
    server.failNextCalls(proceedsRoutes.getProceeds, 'unauthenticated');

    await Promise.all([api.call(getMe), api.call(proceedsRoutes.getProceeds)]);

    expect(server.countCalls(refreshTokens)).toBe(1);
  });

  test('a second 401 ends the session without another refresh', async () => {
    server.failNextCalls(getMe, 'unauthenticated', 2);

    await expect(api.call(getMe)).rejects.toMatchObject({ status: 401 });

    expect(server.countCalls(refreshTokens)).toBe(1);
    expect(sessionStore.getSession()).toBeNull();
  });

  test('a revoked session is reported once for all requests', async () => {
    server.state.sessions = [];

    await Promise.allSettled([api.call(getMe), api.call(getMe), api.call(getMe)]);

    expect(expiryCount).toBe(1);
  });

  test('browsing continues as a guest', async () => {
    const { id } = await createListing(member);
    server.state.sessions = [];

    await expect(api.call(searchRoutes.searchListings)).resolves.toMatchObject({ items: [{ id }] });
  });

  test('the request is not repeated as a member who signed in meanwhile', async () => {
    const nextMember = await signUpMember(server);
    server.failNextCalls(getMe, 'unauthenticated');

    const call = api.call(getMe);
    await sessionStore.saveSession({ userId: nextMember.id, ...nextMember.tokens });

    await expect(call).rejects.toMatchObject({ status: 401 });
    expect(sessionStore.getSession()?.userId).toBe(nextMember.id);
  });
});

describe('early refresh', () => {
  test.each([
    [61, 0],
    [59, 1],
  ])(
    '%i seconds before expiry, the refresh count is %i',
    async (remainingSeconds, expectedCount) => {
      advanceClocks(TOKEN_LIFETIMES_MS.access - remainingSeconds * SECOND_MS);

      await api.call(getMe);

      expect(server.countCalls(refreshTokens)).toBe(expectedCount);
    },
  );

  test('falls back to the valid token when it fails', async () => {
    advanceClocks(TOKEN_LIFETIMES_MS.access - 30 * SECOND_MS);
    server.failNextCalls(refreshTokens, 'internal_error');

    await expect(api.call(getMe)).resolves.toMatchObject({ id: member.id });
  });

  test.each([
    ['ahead', DAY_MS],
    ['behind', -DAY_MS],
  ])('a device clock that is a day %s causes no further refresh', async (_direction, offsetMs) => {
    vi.setSystemTime(Date.now() + offsetMs);
    advanceClocks(TOKEN_LIFETIMES_MS.access);

    await api.call(getMe);
    await api.call(getMe);

    expect(server.countCalls(refreshTokens)).toBe(1);
  });
});

test.each(['offline', 'lost_reply', 'internal_error', 'rate_limited'] as const)(
  'the session survives a refresh that fails with %s, and is renewed a week later',
  async failure => {
    advanceClocks(TOKEN_LIFETIMES_MS.access);
    server.failNextCalls(refreshTokens, failure);
    await expect(api.call(getMe)).rejects.toThrow();

    advanceClocks(7 * DAY_MS);

    await expect(api.call(getMe)).resolves.toMatchObject({ id: member.id });
  },
);

describe('the displayed error', () => {
  test("of a 409 is the server's message", async () => {
    const listing = await createListing(await signUpMember(server));
    server.failNextCalls(orderRoutes.createOrder, 'just_sold');

    expect(await readDisplayedError(createOrder(api, listing))).toBe('This item was just sold');
  });

  test("of a 403 is the server's message", async () => {
    server.failNextCalls(proceedsRoutes.requestPayout, 'payout_weekend');

    const call = api.call(proceedsRoutes.requestPayout, { body: { amount: 1000 } });

    expect(await readDisplayedError(call)).toBe('Payout requests are accepted on weekdays only');
  });

  test('of a timeout asks to retry', async () => {
    server.failNextCalls(getMe, 'timeout');

    expect(await readDisplayedError(createAppClient(50).call(getMe))).toBe(
      "We couldn't reach the server. Please try again in a moment.",
    );
  });
});

describe('retries', () => {
  test('a read is repeated once after a 5xx', async () => {
    server.failNextCalls(getMe, 'internal_error', 3);

    await expect(queryProfile()).rejects.toMatchObject({ status: 500 });

    expect(server.countCalls(getMe)).toBe(2);
  });

  test('a read is not repeated after a 403', async () => {
    server.failNextCalls(getMe, 'forbidden');

    await expect(queryProfile()).rejects.toMatchObject({ status: 403 });
  });

  test('a write that is repeated after a lost reply acts once', async () => {
    const client = withIdempotencyKeys(api, createUuid);
    const body = await buildListingBody(member);
    server.failNextCalls(listingRoutes.createListing, 'lost_reply');

    await expect(client.call(listingRoutes.createListing, { body })).rejects.toThrow(NetworkError);
    await client.call(listingRoutes.createListing, { body });

    expect(server.state.listings).toHaveLength(1);
  });
});
