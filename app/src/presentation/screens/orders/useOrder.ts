import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { SECOND_MS } from '@gareichi/core/calendar/durations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiQuery } from '../../hooks/useApiQuery';

export const ORDER_POLLING = { pollIntervalMs: 5 * SECOND_MS, staleTimeMs: 0 };

export const ROUTES_AFFECTED_BY_ORDERS = [
  listingRoutes.getListing,
  notificationRoutes.getUnreadCount,
  orderRoutes.findListingOrder,
  orderRoutes.listOrders,
  ...Object.values(proceedsRoutes),
  ratingRoutes.listRatings,
  searchRoutes.searchListings,
  ...Object.values(sellerRoutes),
];

/** Polls an order while its screen is in view, and refreshes other screens when it progresses. */
export function useOrder(orderId: string): UseQueryResult<Order> {
  const cache = useApiCache();
  const query = useApiQuery(orderRoutes.getOrder, { params: { id: orderId } }, ORDER_POLLING);
  const eventCount = query.data?.timeline.length;

  useEffect(() => {
    if (eventCount !== undefined) {
      void cache.invalidateRoutes(ROUTES_AFFECTED_BY_ORDERS);
    }
  }, [cache, eventCount]);
  return query;
}

/** Returns a function that shows the order from a mutation's response without waiting for a poll. */
export function useStoreOrder(): (order: Order) => void {
  const cache = useApiCache();
  return order => {
    cache.setData(orderRoutes.getOrder, { params: { id: order.id } }, order);
    // Discards a poll that started before the mutation.
    void cache.invalidateRoutes([orderRoutes.getOrder]);
  };
}
