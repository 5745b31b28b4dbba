import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Transaction } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import { implementRoute } from '../http/implementRoute';
import { listingSummaryColumns, toListingSummary } from './listingSummary';
import { getPublicListing, IS_PUBLIC_LISTING } from './publicListings';
import { likes, listings } from './tables';

/** Returns the new count. `delta` is the number of rows that `tx` inserted into or deleted from `likes`. */
async function adjustLikeCount(tx: Transaction, listingId: string, delta: number): Promise<number> {
  const rows = await tx
    .update(listings)
    .set({ likeCount: sql`${listings.likeCount} + ${delta}` })
    .where(eq(listings.id, listingId))
    .returning({ likeCount: listings.likeCount });
  return getOnlyRow(rows).likeCount;
}

export const likeHandlers = [
  implementRoute(likeRoutes.likeListing, ({ caller, params }, { db }) =>
    db.transaction(async tx => {
      const { id: listingId } = await getPublicListing(tx, params.id);
      const insertedRows = await tx
        .insert(likes)
        .values({ userId: caller.id, listingId })
        .onConflictDoNothing()
        .returning();
      return {
        isLiked: true,
        likeCount: await adjustLikeCount(tx, listingId, insertedRows.length),
      };
    }),
  ),

  implementRoute(likeRoutes.unlikeListing, ({ caller, params }, { db }) =>
    db.transaction(async tx => {
      const { id: listingId } = await getPublicListing(tx, params.id);
      const deletedRows = await tx
        .delete(likes)
        .where(and(eq(likes.userId, caller.id), eq(likes.listingId, listingId)))
        .returning();
      return {
        isLiked: false,
        likeCount: await adjustLikeCount(tx, listingId, -deletedRows.length),
      };
    }),
  ),

  implementRoute(likeRoutes.listLikedListings, async ({ caller, query }, { db, config }) => {
    const page = await fetchPage(
      db
        .select({ ...listingSummaryColumns, sequence: likes.sequence })
        .from(likes)
        .innerJoin(listings, eq(listings.id, likes.listingId))
        .innerJoin(users, eq(users.id, listings.sellerId)),
      {
        where: and(eq(likes.userId, caller.id), IS_PUBLIC_LISTING),
        sequenceColumn: likes.sequence,
        page: query,
      },
    );
    return mapPage(page, row => toListingSummary(config, row));
  }),
];
