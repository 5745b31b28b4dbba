import { isDeepStrictEqual } from 'node:util';
import {
  type DictionaryEntry,
  dictionaryEntrySchema,
} from '@gareichi/core/dictionary/dictionaryEntry';
import { foldCharacters, joinStrictCharacters } from '@gareichi/core/text/foldText';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { TOKEN_FORMAT } from '../matching/buildDocument';
import { terms } from '../tables';
import { lockDictionaryForUpdate, selectCurrentVersion } from './currentDictionary';
import { publishDictionaryVersion } from './reindexListings';

/** Two entries with the same key are the same word. */
export function getEntryKey({ kind, bikeMaker, canonical }: DictionaryEntry): string {
  const name = joinStrictCharacters(foldCharacters(canonical));
  if (kind === 'model') {
    return `model/${bikeMaker}/${name}`;
  }
  return kind === 'maker' ? `maker/${name}` : `term/${name}`;
}

/** Returns whether any row changed. */
async function mergeEntries(tx: Transaction, entries: DictionaryEntry[]): Promise<boolean> {
  const entriesByKey = new Map(entries.map(entry => [getEntryKey(entry), entry]));
  const rows = await tx.select().from(terms);
  let hasChanged = false;

  for (const row of rows) {
    if (row.shippedKey === null || row.isEdited) {
      continue;
    }
    const entry = entriesByKey.get(row.shippedKey);
    if (!entry) {
      await tx.delete(terms).where(eq(terms.id, row.id));
      hasChanged = true;
    } else if (!isDeepStrictEqual(dictionaryEntrySchema.parse(row), entry)) {
      await tx.update(terms).set(entry).where(eq(terms.id, row.id));
      hasChanged = true;
    }
  }

  const existingKeys = new Set(rows.flatMap(row => [row.shippedKey, getEntryKey(row)]));
  const newRows = [...entriesByKey]
    .filter(([key]) => !existingKeys.has(key))
    .map(([shippedKey, entry]) => ({ ...entry, shippedKey }));
  if (newRows.length > 0) {
    await tx.insert(terms).values(newRows);
  }
  return hasChanged || newRows.length > 0;
}

/** Makes the Term table agree with the shipped `entries`, except where staff have decided. */
export async function loadShippedDictionary(
  context: ServerContext,
  entries: DictionaryEntry[],
): Promise<void> {
  await context.db.transaction(async tx => {
    await lockDictionaryForUpdate(tx);
    const hasChanged = await mergeEntries(tx, entries);
    const [current] = await selectCurrentVersion(tx);
    if (hasChanged || current?.tokenFormat !== TOKEN_FORMAT) {
      await publishDictionaryVersion(context, tx);
    }
  });
}
