import type { ImportListingInput, ImportResult } from '../api/importRoutes';

/**
 * Decides what importing a row does. A row that was imported before is skipped, unless it became a
 * draft that nobody has edited and it can now go on sale: then it replaces that draft.
 */
export function getImportOutcome(
  status: ImportListingInput['status'],
  earlierImport: { isUneditedDraft: boolean } | undefined,
): ImportResult['outcome'] {
  return !earlierImport || (earlierImport.isUneditedDraft && status === 'on_sale')
    ? status
    : 'duplicate';
}
