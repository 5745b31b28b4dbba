import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { lockActiveUser } from '@gareichi/server/accounts/lockActiveUser';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildListingBody, createListing } from '../../support/listings';
import { createMember, type Member } from '../../support/members';
import { getOutcomeCode } from '../../support/orderChecks';
import { createTrade } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';
import { waitUntil } from '../../support/waitUntil';

const server = await startSuiteServer();
const { db } = server.context;

async function waitForBlockedQueries(expectedCount: number): Promise<void> {
  await waitUntil(`${expectedCount} queries wait for a lock`, async () => {
    const { rowCount } = await db.execute(
      sql`select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and query not like '%pgboss%'`,
    );
    return rowCount === expectedCount;
  });
}

/** Lets `sendRequest` pass authorization, and then queues it behind the deletion of `member`. */
async function raceWithDeletion(
  member: Member,
  sendRequest: () => Promise<unknown>,
): Promise<{ deletion: string; request: string }> {
  const outcomes = await db.transaction(async tx => {
    await lockActiveUser(tx, member.id, 'update');
    const deletion = getOutcomeCode(member.call(profileRoutes.deleteAccount, {}));
    await waitForBlockedQueries(1);
    const request = getOutcomeCode(sendRequest());
    await waitForBlockedQueries(2);
    return { deletion, request };
  });
  return { deletion: await outcomes.deletion, request: await outcomes.request };
}

describe('a deletion in progress', () => {
  const REQUEST_REFUSED = { deletion: 'ok', request: 'unauthenticated' };

  test("refuses the member's new listing", async () => {
    const member = await createMember(server);
    const body = await buildListingBody(member);

    const outcomes = await raceWithDeletion(member, () =>
      member.call(listingRoutes.createListing, { body }),
    );

    expect(outcomes).toEqual(REQUEST_REFUSED);
  });

  test("refuses the member's new comment", async () => {
    const member = await createMember(server);
    const { id } = await createListing(await createMember(server));

    const outcomes = await raceWithDeletion(member, () =>
      member.call(commentRoutes.createComment, { params: { id }, body: { body: 'Hello' } }),
    );

    expect(outcomes).toEqual(REQUEST_REFUSED);
  });

  test("refuses the member's new message", async () => {
    const { buyer, order } = await createTrade(server, 'completed');

    const outcomes = await raceWithDeletion(buyer, () =>
      buyer.call(orderRoutes.sendMessage, { params: { id: order.id }, body: { body: 'Hello' } }),
    );

    expect(outcomes).toEqual(REQUEST_REFUSED);
  });

  test("refuses the member's new saved search", async () => {
    const member = await createMember(server);

    const outcomes = await raceWithDeletion(member, () =>
      member.call(searchRoutes.createSavedSearch, { body: { query: { q: 'exhaust' } } }),
    );

    expect(outcomes).toEqual(REQUEST_REFUSED);
  });

  test('and a rating of the member, which lock in opposite orders, both succeed', async () => {
    const { buyer, seller, order } = await createTrade(server, 'completed');

    const outcomes = await raceWithDeletion(buyer, () =>
      seller.call(orderRoutes.rateOrder, { params: { id: order.id }, body: { value: 'good' } }),
    );

    expect(outcomes).toEqual({ deletion: 'ok', request: 'ok' });
  });
});
