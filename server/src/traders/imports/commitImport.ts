import { randomUUID } from 'node:crypto';
import type { ImportListingInput, ImportResult } from '@gareichi/core/api/importRoutes';
import { getImportOutcome } from '@gareichi/core/imports/importOutcome';
import { inArray, sql } from 'drizzle-orm';
import { lockActiveUser } from '../../accounts/lockActiveUser';
import type { ServerContext } from '../../context';
import { listings } from '../../listings/tables';
import { insertListings } from '../../listings/writeListings';
import { importedRows } from '../tables';
import { addImportHistory } from './earlierImports';

/** Creates all the new listings or none. The results are in the order of `inputs`. */
export function commitImport(
  context: ServerContext,
  sellerId: string,
  inputs: ImportListingInput[],
): Promise<ImportResult[]> {
  return context.db.transaction(async tx => {
    // A concurrent import by the same seller waits here, and then finds this one's fingerprints.
    await lockActiveUser(tx, sellerId);
    const rowsWithHistory = await addImportHistory(
      tx,
      sellerId,
      inputs.map(listing => ({ listing })),
    );
    const rows = rowsWithHistory.map(row => {
      const outcome = getImportOutcome(row.listing.status, row.earlierImport);
      const existingId = outcome === 'duplicate' ? row.earlierImport?.listingId : undefined;
      return { ...row, outcome, listingId: existingId ?? randomUUID() };
    });

    const newRows = rows.filter(row => row.outcome !== 'duplicate');
    if (newRows.length === 0) {
      return rows;
    }

    const replacedDraftIds = newRows.flatMap(row => row.earlierImport?.listingId ?? []);
    await tx
      .update(listings)
      .set({ status: 'removed', updatedAt: context.clock.now() })
      .where(inArray(listings.id, replacedDraftIds));
    await insertListings(
      context,
      tx,
      sellerId,
      newRows.map(({ listing: { photoFileNames, ...input }, listingId }) => ({
        ...input,
        id: listingId,
      })),
    );
    await tx
      .insert(importedRows)
      .values(newRows.map(({ fingerprint, listingId }) => ({ sellerId, fingerprint, listingId })))
      .onConflictDoUpdate({
        target: [importedRows.sellerId, importedRows.fingerprint],
        set: { listingId: sql`excluded.listing_id` },
      });
    return rows;
  });
}
