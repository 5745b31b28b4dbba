import { desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import type { JobDefinition } from '../../jobs/jobQueue';
import { listings } from '../../listings/tables';
import { indexListings } from '../indexListings';
import { buildDocument, TOKEN_FORMAT } from '../matching/buildDocument';
import type { TokenQuery } from '../matching/tokenQuery';
import { dictionaryVersions, searchDocuments } from '../tables';
import { getDictionaryIndex } from './currentDictionary';

/** Small enough that tokenizing one batch does not delay requests noticeably. */
const BATCH_SIZE = 100;
const BATCHES_PER_JOB = 100;
const MAX_IMMEDIATE_COUNT = 1000;

const NEWEST_FIRST = [desc(searchDocuments.publishedAtMs), desc(searchDocuments.sequence)];

interface ReindexPayload {
  version: number;
  /** The `publishedAtMs` and `sequence` of the last document that was checked. */
  cursor?: [number, number];
}

/** Rewrites the documents whose tokens have changed, newest first. A later version supersedes it. */
export const reindexListingsJob: JobDefinition<ReindexPayload> = {
  name: 'reindex_listings',
  async run({ db, jobQueue }, payload) {
    let { cursor } = payload;
    for (let batchCount = 0; batchCount < BATCHES_PER_JOB; batchCount += 1) {
      const index = await getDictionaryIndex(db);
      if (index.dictionary.version !== payload.version) {
        return;
      }
      const { publishedAtMs, sequence, checksum } = searchDocuments;
      const rows = await db
        .select({ listing: listings, publishedAtMs, checksum })
        .from(searchDocuments)
        .innerJoin(listings, eq(listings.id, searchDocuments.listingId))
        .where(cursor && sql`(${publishedAtMs}, ${sequence}) < (${cursor[0]}, ${cursor[1]})`)
        .orderBy(...NEWEST_FIRST)
        .limit(BATCH_SIZE);
      const staleIds = rows
        .filter(row => buildDocument(index, row.listing).checksum !== row.checksum)
        .map(row => row.listing.id);
      if (staleIds.length > 0) {
        await db.transaction(tx => indexListings(tx, staleIds));
      }

      const lastRow = rows[BATCH_SIZE - 1];
      if (!lastRow) {
        return;
      }
      cursor = [lastRow.publishedAtMs, lastRow.listing.sequence];
    }
    await jobQueue.enqueueJob(db, reindexListingsJob, { version: payload.version, cursor });
  },
};

/** Publishes the changes that `tx` made to `terms`, and queues the reindexing of every listing. */
export async function publishDictionaryVersion(
  { jobQueue }: ServerContext,
  tx: Transaction,
): Promise<void> {
  const { version } = getOnlyRow(
    await tx.insert(dictionaryVersions).values({ tokenFormat: TOKEN_FORMAT }).returning(),
  );
  await jobQueue.enqueueJob(tx, reindexListingsJob, { version });
}

/** Reindexes the newest listings that match `query` now, ahead of `reindexListingsJob`. */
export async function reindexMatchingListings(
  { db }: ServerContext,
  query: TokenQuery,
): Promise<void> {
  const rows = await db
    .select({ id: searchDocuments.listingId })
    .from(searchDocuments)
    .where(sql`${searchDocuments.tokens} @@ ${query.text}::tsquery`)
    .orderBy(desc(searchDocuments.sequence))
    .limit(MAX_IMMEDIATE_COUNT);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const listingIds = rows.slice(start, start + BATCH_SIZE).map(row => row.id);
    await db.transaction(tx => indexListings(tx, listingIds));
  }
}
