import type { listingSchema } from '@gareichi/core/api/listingRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { PUBLIC_LISTING_STATUSES } from '@gareichi/core/listings/listingRules';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { isActiveStaff } from '../accounts/staffRole';
import { type UserRow, users } from '../accounts/tables';
import { publicUserColumns, toPublicUser } from '../accounts/userMappers';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/preparedQuery';
import { toPhoto } from '../media/photoUrls';
import { media } from '../media/tables';
import { toListingSummary } from './listingSummary';
import { likes, type ListingRow, listings, photos } from './tables';

type Viewer = Pick<UserRow, 'id' | 'isStaff' | 'suspended'> | null;
type ListingDetail = z.input<typeof listingSchema>;

const getListingDetailQuery = definePreparedQuery(db =>
  db
    .select({
      listing: listings,
      seller: publicUserColumns,
      isSellerSuspended: users.suspended,
      photos: sql<{ id: string; thumbhash: string; order: number }[]>`(
        select coalesce(json_agg(
          json_build_object('id', ${media.id}, 'thumbhash', ${media.thumbhash}, 'order', ${photos.order})
          order by ${photos.order}), '[]')
        from ${photos} join ${media} on ${media.id} = ${photos.mediaId}
        where ${photos.listingId} = ${listings.id})`,
      isLiked: sql<boolean>`exists (
        select from ${likes}
        where ${likes.listingId} = ${listings.id} and ${likes.userId} = ${sql.placeholder('viewerId')})`,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(eq(listings.id, sql.placeholder('listingId')))
    .prepare('listing_detail'),
);

function canViewListing(listing: ListingRow, isSellerSuspended: boolean, viewer: Viewer): boolean {
  if (viewer && isActiveStaff(viewer)) {
    return true;
  }
  if (viewer?.id === listing.sellerId) {
    return listing.status !== 'removed';
  }
  return PUBLIC_LISTING_STATUSES.includes(listing.status) && !isSellerSuspended;
}

/** Throws `listing_not_found` if the listing does not exist or `viewer` may not see it. */
export async function readListing(
  { db, config }: ServerContext,
  listingId: string,
  viewer: Viewer,
): Promise<ListingDetail> {
  const [row] = await getListingDetailQuery(db).execute({
    listingId,
    viewerId: viewer?.id ?? null,
  });
  if (!row || !canViewListing(row.listing, row.isSellerSuspended, viewer)) {
    throw new RequestError('listing_not_found');
  }
  return {
    ...row.listing,
    ...toListingSummary(config, row.listing),
    photos: row.photos.map(photo => ({ ...toPhoto(config, photo), order: photo.order })),
    seller: toPublicUser(config, row.seller),
    isLiked: row.isLiked,
  };
}
