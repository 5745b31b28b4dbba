import { RequestError } from '@gareichi/core/errors/requestError';
import { PUBLIC_LISTING_STATUSES } from '@gareichi/core/listings/listingRules';
import { and, eq, getTableColumns, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { QueryRunner } from '../database/connection';
import { type ListingRow, listings } from './tables';

/** Matches the listings that a guest may see. The query must join `users` as the seller. */
export const IS_PUBLIC_LISTING = and(
  inArray(listings.status, PUBLIC_LISTING_STATUSES),
  not(users.suspended),
);

export async function findPublicListing(
  db: QueryRunner,
  listingId: string,
): Promise<ListingRow | undefined> {
  const [listing] = await db
    .select(getTableColumns(listings))
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(and(eq(listings.id, listingId), IS_PUBLIC_LISTING));
  return listing;
}

/** Throws `listing_not_found` unless a guest may see the listing. */
export async function getPublicListing(db: QueryRunner, listingId: string): Promise<ListingRow> {
  const listing = await findPublicListing(db, listingId);
  if (!listing) {
    throw new RequestError('listing_not_found');
  }
  return listing;
}
