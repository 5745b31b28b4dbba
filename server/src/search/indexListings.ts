import { inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { listings } from '../listings/tables';
import { lockDictionaryIndex } from './dictionary/currentDictionary';
import { buildDocument } from './matching/buildDocument';
import { searchDocuments } from './tables';

/**
 * Writes the search documents of up to 5,000 listings. Call it in the transaction that inserts a
 * listing or changes a field that search reads. A change of status needs no call.
 */
export async function indexListings(tx: Transaction, listingIds: string[]): Promise<void> {
  // The row locks keep reindexing from overwriting the document of a concurrent edit.
  const rows = await tx
    .select()
    .from(listings)
    .where(inArray(listings.id, listingIds))
    .orderBy(listings.sequence)
    .for('share');
  if (rows.length === 0) {
    return;
  }
  const index = await lockDictionaryIndex(tx);
  await tx
    .insert(searchDocuments)
    .values(rows.map(row => buildDocument(index, row)))
    .onConflictDoUpdate({
      target: searchDocuments.listingId,
      set: {
        publishedAtMs: sql`excluded.published_at_ms`,
        price: sql`excluded.price`,
        categoryId: sql`excluded.category_id`,
        yearFrom: sql`excluded.year_from`,
        yearTo: sql`excluded.year_to`,
        checksum: sql`excluded.checksum`,
        tokens: sql`excluded.tokens`,
      },
    });
}
