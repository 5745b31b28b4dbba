import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { likes } from '@gareichi/server/listings/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const seller = await createMember(server);
const member = await createMember(server);

test('a repeated like counts once', async () => {
  const params = { id: (await createListing(seller)).id };
  await member.call(likeRoutes.likeListing, { params });

  expect(await member.call(likeRoutes.likeListing, { params })).toEqual({
    isLiked: true,
    likeCount: 1,
  });
});

test("a repeated unlike leaves other members' likes", async () => {
  const params = { id: (await createListing(seller)).id };
  await seller.call(likeRoutes.likeListing, { params });
  await member.call(likeRoutes.likeListing, { params });
  await member.call(likeRoutes.unlikeListing, { params });

  expect(await member.call(likeRoutes.unlikeListing, { params })).toEqual({
    isLiked: false,
    likeCount: 1,
  });
});

test('likeCount equals the number of likes after concurrent likes and unlikes', async () => {
  const params = { id: (await createListing(seller)).id };
  const members = await Promise.all(Array.from({ length: 6 }, () => createMember(server)));
  const { likeListing, unlikeListing } = likeRoutes;
  const routes = [likeListing, likeListing, unlikeListing, likeListing, unlikeListing, likeListing];

  await Promise.all(members.flatMap(client => routes.map(route => client.call(route, { params }))));

  const { likeCount } = await seller.call(listingRoutes.getListing, { params });
  expect(likeCount).toBe(await server.context.db.$count(likes, eq(likes.listingId, params.id)));
});

test('the most recently liked listing comes first', async () => {
  const older = await createListing(seller);
  const newer = await createListing(seller);
  await member.call(likeRoutes.likeListing, { params: { id: newer.id } });
  await member.call(likeRoutes.likeListing, { params: { id: older.id } });

  const { items } = await member.call(likeRoutes.listLikedListings, { query: { limit: 2 } });

  expect(items.map(listing => listing.id)).toEqual([older.id, newer.id]);
});
