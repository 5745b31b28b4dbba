import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { DictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { eq, lt, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { compileSearch } from '../matching/compileSearch';
import { savedSearches } from '../tables';

const BATCH_SIZE = 1000;

type QueryColumns = Omit<typeof savedSearches.$inferInsert, 'userId' | 'notify' | 'createdAt'>;

export function compileSavedSearch(index: DictionaryIndex, query: SearchQuery): QueryColumns {
  const { tokenQuery, indexQuery, ...ranges } = compileSearch(index, query);
  return {
    query,
    dictionaryVersion: index.dictionary.version,
    tokenQuery: tokenQuery.text,
    anchorTokens: tokenQuery.anchorTokens,
    ...ranges,
  };
}

/** Recompiles the saved searches that were compiled with a dictionary older than `index`. */
export async function recompileSavedSearches(
  tx: Transaction,
  index: DictionaryIndex,
): Promise<void> {
  const { version } = index.dictionary;
  const staleRows = await tx
    .select({ id: savedSearches.id, query: savedSearches.query })
    .from(savedSearches)
    .where(lt(savedSearches.dictionaryVersion, version))
    .orderBy(savedSearches.sequence)
    .for('no key update');

  for (let start = 0; start < staleRows.length; start += BATCH_SIZE) {
    const compiledRows = staleRows
      .slice(start, start + BATCH_SIZE)
      .map(({ id, query }) => ({ id, ...compileSavedSearch(index, query) }));
    await tx
      .update(savedSearches)
      .set({
        dictionaryVersion: version,
        tokenQuery: sql`compiled."tokenQuery"`,
        anchorTokens: sql`compiled."anchorTokens"`,
      })
      .from(
        sql`jsonb_to_recordset(${JSON.stringify(compiledRows)})
          as compiled (id uuid, "tokenQuery" tsquery, "anchorTokens" text[])`,
      )
      .where(eq(savedSearches.id, sql`compiled.id`));
  }
}
