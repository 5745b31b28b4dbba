import { searchQueryInputSchema, type SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { CategoryId, Condition } from '@gareichi/core/listings/listingOptions';
import { z } from 'zod';

/** The filter sheet's values. An empty string or `false` does not filter. */
export interface FilterValues {
  category: CategoryId | '';
  bikeMaker: string;
  bikeModel: string;
  yearFrom: string;
  yearTo: string;
  condition: Condition | '';
  priceMin: string;
  priceMax: string;
  shippingIncluded: boolean;
  onSaleOnly: boolean;
}

export function toFilterValues(query: SearchQuery): FilterValues {
  return {
    category: query.category ?? '',
    bikeMaker: query.bikeMaker ?? '',
    bikeModel: query.bikeModel ?? '',
    yearFrom: String(query.yearFrom ?? ''),
    yearTo: String(query.yearTo ?? ''),
    condition: query.condition ?? '',
    priceMin: String(query.priceMin ?? ''),
    priceMax: String(query.priceMax ?? ''),
    shippingIncluded: query.shippingIncluded ?? false,
    onSaleOnly: query.onSaleOnly ?? false,
  };
}

function toQueryInput(values: FilterValues): z.input<typeof searchQueryInputSchema> {
  return {
    ...values,
    category: values.category || undefined,
    condition: values.condition || undefined,
    shippingIncluded: values.shippingIncluded || undefined,
    onSaleOnly: values.onSaleOnly || undefined,
  };
}

export const filterFormSchema = z
  .custom<FilterValues>()
  .transform(toQueryInput)
  .pipe(searchQueryInputSchema);
