import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { DictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { MAX_PRICE, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { blocks, users } from '../../accounts/tables';
import { listings } from '../../listings/tables';
import { closeYears, matchFilters, matchPriceBands } from './filterTokens';
import { matchKeywords } from './matchKeywords';
import { matchAll, type TokenQuery } from './tokenQuery';

export interface CompiledSearch {
  tokenQuery: TokenQuery;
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
  const queries = [
    ...(query.q ? [matchKeywords(index, query.q)] : []),
    ...matchFilters(index, query),
    ...(hasPriceRange ? [matchPriceBands(priceMin, priceMax)] : []),
  ];
  const years = closeYears(query) ?? { yearFrom: null, yearTo: null };
  return { tokenQuery: matchAll(queries), priceMin, priceMax, ...years };
}

/** The one definition of "this document matches this search", for results and for alerts. */
export function buildMatchCondition(
  document: Record<'tokens' | 'price' | 'yearFrom' | 'yearTo', SQLWrapper>,
  search: Record<keyof CompiledSearch, SQLWrapper>,
): SQL {
  // "is true" keeps the price index out of the plan: the token query has the price bands.
  return sql`(${document.price} between ${search.priceMin} and ${search.priceMax}) is true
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
