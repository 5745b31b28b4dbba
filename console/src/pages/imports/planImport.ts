import type { ImportPreview, ImportResult } from '@gareichi/core/api/importRoutes';
import { getImportOutcome } from '@gareichi/core/imports/importOutcome';
import type { ImportedListing, ImportRow } from '@gareichi/core/imports/importRows';
import { toPhotoKey } from '@gareichi/core/imports/photoFileNames';

/** The photos that the trader has added, by `toPhotoKey` of their names. */
export type PhotoFiles = ReadonlyMap<string, File>;

export type RowOutcome = ImportResult['outcome'] | 'failed';

export interface PlannedRow extends ImportRow {
  outcome: RowOutcome;
  photoFiles: File[];
  missingFileNames: string[];
}

export interface ImportableRow extends PlannedRow {
  outcome: 'on_sale' | 'draft';
  listing: ImportedListing;
}

export function isImportable(row: PlannedRow): row is ImportableRow {
  return row.outcome === 'on_sale' || row.outcome === 'draft';
}

/**
 * A file replaces an earlier one of the same name. Files that share a name within `droppedFiles`
 * come from different folders, and are left out because a row could mean either.
 */
export function addPhotoFiles(
  photoFiles: PhotoFiles,
  droppedFiles: File[],
): { photoFiles: PhotoFiles; ambiguousNames: string[] } {
  const addedFiles = new Map<string, File>();
  const ambiguousKeys = new Set<string>();
  for (const file of droppedFiles) {
    const key = toPhotoKey(file.name);
    if (addedFiles.has(key)) {
      ambiguousKeys.add(key);
    }
    addedFiles.set(key, file);
  }
  ambiguousKeys.forEach(key => addedFiles.delete(key));
  return {
    photoFiles: new Map([...photoFiles, ...addedFiles]),
    ambiguousNames: [...ambiguousKeys],
  };
}

/** A row goes on sale only with every photo that it names, since a missing one may show a defect. */
export function planImport(
  { rows, earlierImports = [] }: ImportPreview,
  availableFiles: PhotoFiles,
): PlannedRow[] {
  return rows.map(row => {
    const fileNames = row.listing?.photoFileNames ?? [];
    const photoFiles = [
      ...new Set(fileNames.flatMap(name => availableFiles.get(toPhotoKey(name)) ?? [])),
    ];
    const missingFileNames = fileNames.filter(name => !availableFiles.has(toPhotoKey(name)));
    const status = photoFiles.length > 0 && missingFileNames.length === 0 ? 'on_sale' : 'draft';
    const earlierImport = earlierImports.find(({ line }) => line === row.line);
    const outcome = row.listing ? getImportOutcome(status, earlierImport) : 'failed';
    return { ...row, outcome, photoFiles, missingFileNames };
  });
}
