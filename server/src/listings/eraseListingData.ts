import { eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { searchDocuments } from '../search/tables';
import { comments, likes, listings, photos, reports } from './tables';

/** The row stays because orders and reports refer to it. */
const ERASED_LISTING = {
  status: 'removed',
  name: '',
  description: '',
  bikeMaker: null,
  bikeModel: null,
  partNumber: null,
  coverMediaId: null,
  coverThumbhash: null,
} as const;

/** Erases the listings, likes, comments and report texts of an account that is being deleted. */
export async function eraseListingData(
  { clock }: ServerContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const isOwnListing = eq(listings.sellerId, userId);
  const ownListingIds = tx.select({ id: listings.id }).from(listings).where(isOwnListing);
  await tx
    .update(listings)
    .set({ ...ERASED_LISTING, updatedAt: clock.now() })
    .where(isOwnListing);
  await tx.delete(photos).where(inArray(photos.listingId, ownListingIds));
  await tx.delete(searchDocuments).where(inArray(searchDocuments.listingId, ownListingIds));

  const isOwnLike = eq(likes.userId, userId);
  await tx
    .update(listings)
    .set({ likeCount: sql`${listings.likeCount} - 1` })
    .where(inArray(listings.id, tx.select({ id: likes.listingId }).from(likes).where(isOwnLike)));
  await tx.delete(likes).where(isOwnLike);

  await tx.delete(comments).where(eq(comments.userId, userId));
  await tx.update(reports).set({ detail: '' }).where(eq(reports.reporterId, userId));
  await tx.update(reports).set({ commentBody: null }).where(eq(reports.reportedMemberId, userId));
}
