import { listingSummarySchema, type Listing } from '@gareichi/core/api/listingRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { useEffect } from 'react';
import { useApiCache } from '../../hooks/useApiCache';

const GRID_ROUTES = [searchRoutes.searchListings, sellerRoutes.listSellerListings];

/** Copies a newly fetched listing's status, price and like count into the cached grids. */
export function useGridCacheSync(listing: Listing | undefined): void {
  const cache = useApiCache();
  useEffect(() => {
    if (listing) {
      cache.replaceListItem(GRID_ROUTES, listingSummarySchema.parse(listing));
    }
  }, [cache, listing]);
}
