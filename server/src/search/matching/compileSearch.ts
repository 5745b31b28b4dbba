import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { DictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { MAX_PRICE, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { blocks, users } from '../../accounts/tables';
import { listings } from '../../listings/tables';
import { closeYears, matchFilters, matchPriceBands } from './filterTokens';
import { matchKeywords } from './matchKeywords';
import { matchAll, sortByFrequency, type TokenQuery } from './tokenQuery';

/** Intersecting more of the filters' long posting lists costs more than reading the extra rows. */
const MAX_INDEXED_FILTER_COUNT = 2;

export interface CompiledSearch {
  tokenQuery: TokenQuery;
  /** The most selective conditions of `tokenQuery`, to look up in the token index. */
  indexQuery: TokenQuery;
  priceMin: number;
  priceMax: number;
  /** Both years or neither. */
  yearFrom: number | null;
  yearTo: number | null;
}

/** Keeps a price bound within an integer column. A bound beyond every price stays beyond them. */
function clampPrice(price: number): number {
  return Math.min(Math.max(price, MIN_PRICE - 1), MAX_PRICE + 1);
}

/** `query` must satisfy `hasCriteria`; otherwise the result matches nothing. */
export function compileSearch(index: DictionaryIndex, query: SearchQuery): CompiledSearch {
  const priceMin = clampPrice(query.priceMin ?? MIN_PRICE);
  const priceMax = clampPrice(query.priceMax ?? MAX_PRICE);
  const hasPriceRange = query.priceMin !== undefined || query.priceMax !== undefined;
  const keywords = query.q ? [matchKeywords(index, query.q)] : [];
  const filters = [
    ...matchFilters(index, query),
    ...(hasPriceRange ? [matchPriceBands(priceMin, priceMax)] : []),
  ];
  return {
    tokenQuery: matchAll([...keywords, ...filters]),
    indexQuery: matchAll([
      ...keywords,
      ...sortByFrequency(filters).slice(0, MAX_INDEXED_FILTER_COUNT),
    ]),
    priceMin,
    priceMax,
    ...(closeYears(query) ?? { yearFrom: null, yearTo: null }),
  };
}

/** The one definition of "this document matches this search", for results and for alerts. */
export function buildMatchCondition(
  document: Record<'tokens' | 'price' | 'yearFrom' | 'yearTo', SQLWrapper>,
  search: Record<Exclude<keyof CompiledSearch, 'indexQuery'>, SQLWrapper>,
): SQL {
  return sql`${document.price} between ${search.priceMin} and ${search.priceMax}
    and (${search.yearFrom} is null
      or (${document.yearFrom} <= ${search.yearTo} and ${document.yearTo} >= ${search.yearFrom}))
    and ${document.tokens} @@ ${search.tokenQuery}`;
}

/** Holds for a row of `listings` whose seller is neither suspended nor blocked by `viewerId`. */
export function buildSellerCondition(viewerId: SQLWrapper): SQL {
  return sql`not (select ${users.suspended} from ${users} where ${users.id} = ${listings.sellerId})
    and not exists (select from ${blocks}
      where ${blocks.blockerId} = ${viewerId} and ${blocks.blockedId} = ${listings.sellerId})`;
}
