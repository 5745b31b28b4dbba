import { assembleDictionary } from '@gareichi/core/dictionary/dictionaryEntry';
import {
  buildDictionaryIndex,
  type DictionaryIndex,
} from '@gareichi/core/dictionary/dictionaryIndex';
import { desc, not, sql } from 'drizzle-orm';
import type { QueryRunner, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { dictionaryVersions, terms } from '../tables';

const LOCK_KEY = sql`hashtext('gareichi_dictionary')`;

let cache: { key: string; index: DictionaryIndex } | undefined;

function getCachedIndex(key: string): DictionaryIndex | undefined {
  return cache?.key === key ? cache.index : undefined;
}

const getCurrentVersionQuery = definePreparedQuery(db =>
  db
    .select()
    .from(dictionaryVersions)
    .orderBy(desc(dictionaryVersions.version))
    .limit(1)
    .prepare('dictionary_version'),
);

/** Returns the current version, or no row before the first start. */
export function selectCurrentVersion(
  db: QueryRunner,
): Promise<(typeof dictionaryVersions.$inferSelect)[]> {
  return getCurrentVersionQuery(db).execute();
}

/** Checks the version on every call, so a change made on another server applies at once. */
export async function getDictionaryIndex(db: QueryRunner): Promise<DictionaryIndex> {
  const { version, cacheKey } = getOnlyRow(await selectCurrentVersion(db));
  const cachedIndex = getCachedIndex(cacheKey);
  if (cachedIndex) {
    return cachedIndex;
  }
  const entries = await db.select().from(terms).where(not(terms.isDeleted)).orderBy(terms.sequence);
  // A concurrent request may have built this version during the query.
  const index =
    getCachedIndex(cacheKey) ?? buildDictionaryIndex(assembleDictionary(version, entries));
  cache = { key: cacheKey, index };
  return index;
}

/**
 * Returns the dictionary and keeps it from changing until `tx` ends. Whatever `tx` derives from it
 * is therefore committed before the reindexing that follows a change begins.
 */
export async function lockDictionaryIndex(tx: Transaction): Promise<DictionaryIndex> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${LOCK_KEY})`);
  return getDictionaryIndex(tx);
}

/** Call this before writing to `terms`. */
export async function lockDictionaryForUpdate(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCK_KEY})`);
}
