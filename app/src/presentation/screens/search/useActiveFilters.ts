import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import { useTranslation } from 'react-i18next';
import { useFitmentLabels } from '../../hooks/useFitmentLabels';
import { useLanguage } from '../../hooks/useLanguage';

interface ActiveFilter {
  label: string;
  /** Merged into the query, this removes the filter. */
  removal: SearchQuery;
}

/** Describes each filter that `query` sets. Keywords and the sort order are not filters. */
export function useActiveFilters(query: SearchQuery): ActiveFilter[] {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { formatBike, formatYears } = useFitmentLabels();
  const {
    category,
    condition,
    bikeMaker = null,
    bikeModel = null,
    yearFrom = null,
    yearTo = null,
  } = query;

  function formatPrices({ priceMin, priceMax }: SearchQuery): string {
    if (priceMin === undefined) {
      return priceMax === undefined
        ? ''
        : t('filters.priceUpTo', { priceMax: formatYen(priceMax) });
    }
    return priceMax === undefined
      ? t('filters.priceFrom', { priceMin: formatYen(priceMin) })
      : t('filters.priceRange', { priceMin: formatYen(priceMin), priceMax: formatYen(priceMax) });
  }

  return [
    {
      label: category ? CATEGORY_LABELS[category][language] : '',
      removal: { category: undefined },
    },
    {
      label: formatBike({ bikeMaker, bikeModel }),
      removal: { bikeMaker: undefined, bikeModel: undefined },
    },
    {
      label: formatYears({ yearFrom, yearTo }),
      removal: { yearFrom: undefined, yearTo: undefined },
    },
    {
      label: condition ? CONDITION_LABELS[condition][language] : '',
      removal: { condition: undefined },
    },
    {
      label: formatPrices(query),
      removal: { priceMin: undefined, priceMax: undefined },
    },
    {
      label: query.shippingIncluded ? SHIPPING_PAYER_LABELS.seller[language] : '',
      removal: { shippingIncluded: undefined },
    },
    { label: query.onSaleOnly ? t('filters.onSaleOnly') : '', removal: { onSaleOnly: undefined } },
  ].filter(({ label }) => label !== '');
}
