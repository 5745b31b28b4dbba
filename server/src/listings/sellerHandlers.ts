import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import { type OwnListingFilter, sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import type { ListingStatus } from '@gareichi/core/listings/listingOptions';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { matchBlock } from '../accounts/blocks';
import { getExistingUser } from '../accounts/getExistingUser';
import { blocks, users } from '../accounts/tables';
import { toPublicUser } from '../accounts/userMappers';
import type { ServerContext } from '../context';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { listingSummaryColumns, toListingSummary } from './listingSummary';
import { IS_PUBLIC_LISTING } from './publicListings';
import { listings } from './tables';

const STATUSES_BY_FILTER: Record<OwnListingFilter, ListingStatus[]> = {
  draft: ['draft'],
  on_sale: ['on_sale'],
  sold: ['reserved', 'sold'],
};

async function listListings(
  { db, config }: ServerContext,
  where: SQL | undefined,
  page: PageQuery,
): Promise<Page<ListingSummary>> {
  const rows = await fetchPage(
    db
      .select({ ...listingSummaryColumns, sequence: listings.sequence })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.sellerId)),
    { where, sequenceColumn: listings.sequence, page },
  );
  return mapPage(rows, row => toListingSummary(config, row));
}

export const sellerHandlers = [
  implementRoute(sellerRoutes.getSeller, async ({ caller, params }, { db, config }) => {
    const seller = await getExistingUser(db, params.id);
    const isOnSale = and(eq(listings.sellerId, seller.id), eq(listings.status, 'on_sale'));
    return {
      ...toPublicUser(config, seller),
      onSaleCount: seller.suspended ? 0 : await db.$count(listings, isOnSale),
      isBlocked: caller !== null && (await db.$count(blocks, matchBlock(caller.id, seller.id))) > 0,
      createdAt: seller.createdAt,
    };
  }),

  implementRoute(sellerRoutes.listSellerListings, ({ params, query }, context) =>
    listListings(context, and(eq(listings.sellerId, params.id), IS_PUBLIC_LISTING), query),
  ),

  implementRoute(sellerRoutes.listOwnListings, ({ caller, query }, context) => {
    const hasStatus = query.status
      ? inArray(listings.status, STATUSES_BY_FILTER[query.status])
      : ne(listings.status, 'removed');
    return listListings(context, and(eq(listings.sellerId, caller.id), hasStatus), query);
  }),
];
