import type { SearchQuery } from '../api/searchRoutes';

/** Whether `query` has keywords or a filter other than `onSaleOnly`. */
export function hasCriteria(query: SearchQuery): boolean {
  const { q, category, bikeMaker, bikeModel, condition, shippingIncluded } = query;
  const bounds = [query.yearFrom, query.yearTo, query.priceMin, query.priceMax];
  return (
    [q, category, bikeMaker, bikeModel, condition, shippingIncluded].some(Boolean) ||
    bounds.some(bound => bound !== undefined)
  );
}
