import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import { SEARCH_SORTS, type SearchQuery, type SearchSort } from '@gareichi/core/api/searchRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { PUBLIC_LISTING_STATUSES } from '@gareichi/core/listings/listingRules';
import { hasCriteria } from '@gareichi/core/search/hasCriteria';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { decodeCursor, encodeCursor } from '../database/pagination';
import { toListingSummary } from '../listings/listingSummary';
import { getDictionaryIndex } from './dictionary/currentDictionary';
import { type CompiledSearch, compileSearch } from './matching/compileSearch';
import { matchPriceBands } from './matching/filterTokens';
import { matchAll } from './matching/tokenQuery';
import {
  getSearchStatements,
  type PageParameters,
  SAMPLE_SIZE,
  type SearchRow,
  type SearchStatements,
  WINDOW_SIZE,
} from './searchStatements';

const MAX_WINDOW_SIZE = 4 * WINDOW_SIZE;
/** A window that fills this share of a page is retried at `MAX_WINDOW_SIZE`. */
const MIN_RETRY_FILL_RATIO = 1 / 3;

const cursorSchema = z.tuple([z.enum(SEARCH_SORTS), z.int(), z.int()]);

type StartPosition = Pick<PageParameters, 'afterSortKey' | 'afterSequence'>;

function getStartPosition(query: SearchQuery & PageQuery, sort: SearchSort): StartPosition {
  if (query.cursor) {
    const [cursorSort, afterSortKey, afterSequence] = decodeCursor(query.cursor, cursorSchema);
    if (cursorSort !== sort) {
      throw new RequestError('invalid_cursor');
    }
    return { afterSortKey, afterSequence };
  }
  if (sort === 'price_asc') {
    return { afterSortKey: query.priceMin ?? 0, afterSequence: 0 };
  }
  const highestKey = sort === 'price_desc' ? query.priceMax : undefined;
  return {
    afterSortKey: highestKey ?? Number.MAX_SAFE_INTEGER,
    afterSequence: Number.MAX_SAFE_INTEGER,
  };
}

/** Restricts `search` to the prices that `sort` puts no later than `lastPrice`. */
function limitPrices(search: CompiledSearch, sort: SearchSort, lastPrice: number): CompiledSearch {
  const priceMin = sort === 'price_desc' ? lastPrice : search.priceMin;
  const priceMax = sort === 'price_asc' ? lastPrice : search.priceMax;
  const indexQuery = matchAll([search.indexQuery, matchPriceBands(priceMin, priceMax)]);
  return { ...search, indexQuery, priceMin, priceMax };
}

/** Tries the cheapest statement first. Whichever one answers, the rows are the same. */
async function findMatches(
  statements: SearchStatements,
  sort: SearchSort,
  search: CompiledSearch,
  page: PageParameters,
): Promise<SearchRow[]> {
  const toParameters = (compiled: CompiledSearch) => ({
    ...page,
    ...compiled,
    tokenQuery: compiled.tokenQuery.text,
    indexQuery: compiled.indexQuery.text,
  });

  // A common word fills the page from the next few documents in sort order.
  const window =
    page.categoryId && sort !== 'newest' ? statements.scanCategoryWindow : statements.scanWindow;
  for (const windowSize of [WINDOW_SIZE, MAX_WINDOW_SIZE]) {
    const windowRows = await window.execute({ ...toParameters(search), windowSize });
    if (windowRows.length === page.rowLimit) {
      return windowRows;
    }
    if (windowRows.length < page.rowLimit * MIN_RETRY_FILL_RATIO) {
      break;
    }
  }
  if (sort === 'newest') {
    return statements.sortMatches.execute(toParameters(search));
  }

  // A word can be common and yet absent from one end of the price order: no exhaust is among the
  // cheapest items. The page of a sample then bounds the prices that the true page can have.
  const sampleRows = await statements.sortSample.execute(toParameters(search));
  if (sampleRows.some(row => row.sampleCount < SAMPLE_SIZE)) {
    return sampleRows;
  }
  const lastPrice = sampleRows[page.rowLimit - 1]?.sortKey;
  return statements.sortMatches.execute(
    toParameters(lastPrice === undefined ? search : limitPrices(search, sort, lastPrice)),
  );
}

export async function searchListings(
  { db, config }: ServerContext,
  query: SearchQuery & PageQuery,
  viewerId: string | null,
): Promise<Page<ListingSummary>> {
  const sort = query.sort ?? 'newest';
  const statements = getSearchStatements(db)[sort];
  const page: PageParameters = {
    viewerId,
    statuses: query.onSaleOnly ? ['on_sale'] : PUBLIC_LISTING_STATUSES,
    categoryId: query.category ?? null,
    ...getStartPosition(query, sort),
    rowLimit: query.limit + 1,
  };
  const rows = hasCriteria(query)
    ? await findMatches(statements, sort, compileSearch(await getDictionaryIndex(db), query), page)
    : await statements.readFeed.execute(page);

  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(row => toListingSummary(config, row)),
    nextCursor: lastRow ? encodeCursor([sort, lastRow.sortKey, lastRow.sequence]) : null,
  };
}
