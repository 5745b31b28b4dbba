import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import type { ServerConfig } from '../context';
import { toCoverPhoto } from '../media/photoUrls';
import { type ListingRow, listings } from './tables';

/** The selection that `toListingSummary` needs. */
export const listingSummaryColumns = {
  id: listings.id,
  name: listings.name,
  price: listings.price,
  status: listings.status,
  categoryId: listings.categoryId,
  condition: listings.condition,
  shippingPayer: listings.shippingPayer,
  likeCount: listings.likeCount,
  coverMediaId: listings.coverMediaId,
  coverThumbhash: listings.coverThumbhash,
};

export function toListingSummary(
  config: ServerConfig,
  row: Pick<ListingRow, keyof typeof listingSummaryColumns>,
): ListingSummary {
  return { ...row, coverPhoto: toCoverPhoto(config, row) };
}
