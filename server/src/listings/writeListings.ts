import { RequestError } from '@gareichi/core/errors/requestError';
import type { ListingInput } from '@gareichi/core/listings/listingInput';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { lockOwnedMedia } from '../media/ownedMedia';
import type { MediaRow } from '../media/tables';
import { indexListings } from '../search/indexListings';
import { enqueueSavedSearchAlerts } from '../search/savedSearches/savedSearchAlerts';
import { type ListingRow, listings, photos } from './tables';

export interface NewListing extends ListingInput {
  id: string;
}

function toListingColumns({ photoIds, ...fields }: ListingInput, mediaById: Map<string, MediaRow>) {
  const cover = photoIds[0] === undefined ? undefined : mediaById.get(photoIds[0]);
  return { ...fields, coverMediaId: cover?.id ?? null, coverThumbhash: cover?.thumbhash ?? null };
}

async function insertPhotos(
  tx: Transaction,
  owners: Pick<NewListing, 'id' | 'photoIds'>[],
): Promise<void> {
  const rows = owners.flatMap(({ id, photoIds }) =>
    photoIds.map((mediaId, order) => ({ listingId: id, order, mediaId })),
  );
  if (rows.length > 0) {
    await tx.insert(photos).values(rows);
  }
}

/** Inserts one or more listings of `sellerId` with a fixed number of queries. */
export async function insertListings(
  context: ServerContext,
  tx: Transaction,
  sellerId: string,
  newListings: NewListing[],
): Promise<void> {
  const now = context.clock.now();
  const mediaById = await lockOwnedMedia(
    tx,
    sellerId,
    newListings.flatMap(listing => listing.photoIds),
  );
  await tx.insert(listings).values(
    newListings.map(listing => ({
      ...toListingColumns(listing, mediaById),
      id: listing.id,
      sellerId,
      publishedAt: listing.status === 'on_sale' ? now : null,
      createdAt: now,
      updatedAt: now,
    })),
  );
  await insertPhotos(tx, newListings);
  const listingIds = newListings.map(listing => listing.id);
  await indexListings(tx, listingIds);
  await enqueueSavedSearchAlerts(context, tx, listingIds);
}

/** Locks a listing against purchases and other edits until `tx` ends. */
export async function lockListing(tx: Transaction, listingId: string): Promise<ListingRow> {
  const [listing] = await tx
    .select()
    .from(listings)
    .where(eq(listings.id, listingId))
    .for('no key update');
  if (!listing || listing.status === 'removed') {
    throw new RequestError('listing_not_found');
  }
  return listing;
}

function assertEditable(listing: ListingRow): void {
  if (!isListingEditable(listing.status)) {
    throw new RequestError('listing_locked');
  }
}

/** `listing` must come from `lockListing` in the same transaction. */
export async function replaceListing(
  context: ServerContext,
  tx: Transaction,
  listing: ListingRow,
  input: ListingInput,
): Promise<void> {
  assertEditable(listing);
  const now = context.clock.now();
  const isPublishing = listing.status === 'draft' && input.status === 'on_sale';
  const mediaById = await lockOwnedMedia(tx, listing.sellerId, input.photoIds);
  await tx
    .update(listings)
    .set({
      ...toListingColumns(input, mediaById),
      publishedAt: isPublishing ? now : listing.publishedAt,
      updatedAt: now,
    })
    .where(eq(listings.id, listing.id));
  await tx.delete(photos).where(eq(photos.listingId, listing.id));
  await insertPhotos(tx, [{ id: listing.id, photoIds: input.photoIds }]);
  await indexListings(tx, [listing.id]);
  await enqueueSavedSearchAlerts(context, tx, [listing.id]);
}

/** `listing` must come from `lockListing` in the same transaction. The row stays for past orders. */
export async function removeListing(
  context: ServerContext,
  tx: Transaction,
  listing: ListingRow,
): Promise<void> {
  assertEditable(listing);
  await tx
    .update(listings)
    .set({ status: 'removed', updatedAt: context.clock.now() })
    .where(eq(listings.id, listing.id));
}
