import { MAX_PAGE_SIZE } from '@gareichi/core/api/pagination';
import type { SearchSort } from '@gareichi/core/api/searchRoutes';
import type { CategoryId, ListingStatus } from '@gareichi/core/listings/listingOptions';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { definePreparedQuery } from '../database/preparedQuery';
import { listingSummaryColumns } from '../listings/listingSummary';
import { type ListingRow, listings } from '../listings/tables';
import { buildMatchCondition, buildSellerCondition } from './matching/compileSearch';
import { searchDocuments } from './tables';

/** The `windowSize` that a search tries first. */
export const WINDOW_SIZE = 2000;
/** How many matches `sortSample` sorts. */
export const SAMPLE_SIZE = 1000;

export interface SearchRow extends Pick<ListingRow, keyof typeof listingSummaryColumns> {
  sortKey: number;
  sequence: number;
  /** How many matches `sortSample` sorted. Zero from the other statements. */
  sampleCount: number;
}

export type PageParameters = {
  viewerId: string | null;
  statuses: ListingStatus[];
  categoryId: CategoryId | null;
  afterSortKey: number;
  afterSequence: number;
  rowLimit: number;
};

export type MatchParameters = PageParameters & {
  tokenQuery: string;
  indexQuery: string;
  priceMin: number;
  priceMax: number;
  yearFrom: number | null;
  yearTo: number | null;
};

type WindowParameters = MatchParameters & { windowSize: number };

interface Statement<Parameters> {
  execute(parameters: Parameters): Promise<SearchRow[]>;
}

/** Each returns, in sort order, the first `rowLimit` visible listings among those that it reads. */
export interface SearchStatements {
  /** Reads every document after the cursor. */
  readFeed: Statement<PageParameters>;
  /** Reads the matches among the next `windowSize` documents. */
  scanWindow: Statement<WindowParameters>;
  /** The same among the documents of `categoryId`. An index serves this only for the price sorts. */
  scanCategoryWindow: Statement<WindowParameters>;
  /** Reads an arbitrary `SAMPLE_SIZE` of the matches, through the token index. */
  sortSample: Statement<MatchParameters>;
  /** Reads every match, through the token index. */
  sortMatches: Statement<MatchParameters>;
}

/** The subquery hides the value from the planner, so every search reuses one known plan. */
function bindParameter(name: keyof WindowParameters, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

function inlineNumber(value: number): SQL {
  return sql`${value}`.inlineParams();
}

function prepareStatements(db: QueryRunner, sort: SearchSort): SearchStatements {
  const sortColumn = sort === 'newest' ? searchDocuments.publishedAtMs : searchDocuments.price;
  const [direction, comparison] = sort === 'price_asc' ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const keyColumns = sql`listing_id, ${sortColumn} as sort_key, sequence`;
  const inSortOrder = sql`order by sort_key ${direction}, sequence ${direction}`;
  const isAfterCursor = sql`(${sortColumn}, sequence) ${comparison}
    (${bindParameter('afterSortKey', 'bigint')}, ${bindParameter('afterSequence', 'bigint')})`;
  const search = {
    tokenQuery: bindParameter('tokenQuery', 'tsquery'),
    priceMin: bindParameter('priceMin', 'integer'),
    priceMax: bindParameter('priceMax', 'integer'),
    yearFrom: bindParameter('yearFrom', 'integer'),
    yearTo: bindParameter('yearTo', 'integer'),
  };
  const isMatch = buildMatchCondition(searchDocuments, search);
  // "is true" makes a condition a row filter, for which the planner tries no index.
  const selectMatches = sql`select ${keyColumns} from ${searchDocuments}
    where ${searchDocuments.tokens} @@ ${bindParameter('indexQuery', 'tsquery')}
      and (${isMatch} and ${isAfterCursor}) is true`;

  // "offset 0" keeps the visibility test above the sort, so it runs only until the page is full.
  const sortBeforeTesting = sql`${inSortOrder} offset 0`;

  function prepareStatement(name: string, selectCandidates: SQL, sampleCount = sql`0`) {
    const page = sql`(
      select * from (${selectCandidates}) candidates
      where (
        select ${listings.status} = any(${bindParameter('statuses', 'text[]')}::text[])
          and ${buildSellerCondition(bindParameter('viewerId', 'uuid'))}
        from ${listings} where ${listings.id} = candidates.listing_id
      )
      ${inSortOrder} limit ${inlineNumber(MAX_PAGE_SIZE + 1)}
    ) page`;
    return db
      .select({
        ...listingSummaryColumns,
        sortKey: sql`page.sort_key`.mapWith(Number),
        sequence: sql`page.sequence`.mapWith(Number),
        sampleCount: sampleCount.mapWith(Number),
      })
      .from(page)
      .innerJoin(listings, eq(listings.id, sql`page.listing_id`))
      .orderBy(sql`page.sort_key ${direction}, page.sequence ${direction}`)
      .limit(sql.placeholder('rowLimit'))
      .prepare(`search_${name}_${sort}`);
  }

  // Given a limit that it cannot see, the planner walks the index and never sorts the token
  // vectors.
  const selectWindowMatches = (isInWindow: SQL) => sql`select listing_id, sort_key, sequence from (
      select *, ${sortColumn} as sort_key from ${searchDocuments} where ${isInWindow}
      ${inSortOrder} limit ${bindParameter('windowSize', 'integer')}
    ) ${searchDocuments} where ${isMatch}`;

  return {
    readFeed: prepareStatement(
      'feed',
      sql`select ${keyColumns} from ${searchDocuments} where ${isAfterCursor}`,
    ),
    scanWindow: prepareStatement('window', selectWindowMatches(isAfterCursor)),
    scanCategoryWindow: prepareStatement(
      'category_window',
      selectWindowMatches(
        sql`category_id = ${bindParameter('categoryId', 'text')} and ${isAfterCursor}`,
      ),
    ),
    sortSample: prepareStatement(
      'sample',
      sql`select *, count(*) over () as sample_count
        from (${selectMatches} limit ${inlineNumber(SAMPLE_SIZE)}) sample ${sortBeforeTesting}`,
      sql`page.sample_count`,
    ),
    sortMatches: prepareStatement('matches', sql`${selectMatches} ${sortBeforeTesting}`),
  };
}

export const getSearchStatements = definePreparedQuery<Record<SearchSort, SearchStatements>>(
  db => ({
    newest: prepareStatements(db, 'newest'),
    price_asc: prepareStatements(db, 'price_asc'),
    price_desc: prepareStatements(db, 'price_desc'),
  }),
);
