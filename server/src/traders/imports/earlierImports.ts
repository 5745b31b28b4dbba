import { hash } from 'node:crypto';
import { FIELD_COLUMNS } from '@gareichi/core/imports/importColumns';
import type { ImportedListing } from '@gareichi/core/imports/importRows';
import { toPhotoKey } from '@gareichi/core/imports/photoFileNames';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { QueryRunner } from '../../database/connection';
import { listings } from '../../listings/tables';
import { importedRows } from '../tables';

interface ImportHistory {
  fingerprint: string;
  earlierImport: { listingId: string; isUneditedDraft: boolean } | undefined;
}

/**
 * Identifies each row by its values and photo file names, not by photo ids, which change with every
 * upload. Identical rows in one file are separate items of stock, so they are numbered.
 */
function addFingerprints<Row extends { listing: ImportedListing }>(
  rows: Row[],
): (Row & { fingerprint: string })[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map(row => {
    const values = [
      FIELD_COLUMNS.map(column => row.listing[column]),
      row.listing.photoFileNames.map(toPhotoKey),
    ];
    const contentHash = hash('sha256', JSON.stringify(values), 'base64url');
    const occurrence = (occurrenceCounts.get(contentHash) ?? 0) + 1;
    occurrenceCounts.set(contentHash, occurrence);
    return { ...row, fingerprint: `${contentHash}:${occurrence}` };
  });
}

/**
 * Pairs each row with the listing that it became earlier, unless that listing was deleted. In a
 * transaction, those listings stay locked against edits until it ends.
 */
export async function addImportHistory<Row extends { listing: ImportedListing }>(
  db: QueryRunner,
  sellerId: string,
  rows: Row[],
): Promise<(Row & ImportHistory)[]> {
  const fingerprintedRows = addFingerprints(rows);
  const fingerprints = fingerprintedRows.map(row => row.fingerprint);
  const earlierImports = await db
    .select({
      fingerprint: importedRows.fingerprint,
      listingId: listings.id,
      isUneditedDraft: sql<boolean>`${listings.status} = 'draft' and ${listings.updatedAt} = ${listings.createdAt}`,
    })
    .from(importedRows)
    .innerJoin(listings, eq(listings.id, importedRows.listingId))
    .where(
      and(
        eq(importedRows.sellerId, sellerId),
        inArray(importedRows.fingerprint, fingerprints),
        ne(listings.status, 'removed'),
      ),
    )
    .for('share', { of: listings });

  const importsByFingerprint = new Map(earlierImports.map(row => [row.fingerprint, row]));
  return fingerprintedRows.map(row => ({
    ...row,
    earlierImport: importsByFingerprint.get(row.fingerprint),
  }));
}
