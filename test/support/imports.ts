import {
  type ImportPreview,
  type ImportResult,
  importRoutes,
} from '@gareichi/core/api/importRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { createFileForm } from '../../dev/server/memberClients';
import { uploadTestPhotos } from './listings';

export const CSV_HEADER = '商品名,カテゴリ,状態,価格,送料負担,発送元,発送までの日数,写真1';

export function buildCsvLine(name: string, photoFileName = ''): string {
  return `${name},マフラー,目立った傷なし,12000,送料込み,東京都,1～2日,${photoFileName}`;
}

export function buildCsv(lines: string[]): string {
  return [CSV_HEADER, ...lines].join('\r\n');
}

export function previewImport(
  trader: ApiClient,
  contents: string | Uint8Array,
  fileName = 'items.csv',
): Promise<ImportPreview> {
  return trader.call(importRoutes.previewImport, {
    form: createFileForm(Buffer.from(contents), fileName),
  });
}

/** Previews `csv` and commits its valid rows. Rows that name photos share one new upload. */
export async function importCsv(
  trader: ApiClient,
  csv: string,
  { hasPhotoFiles = true } = {},
): Promise<ImportResult[]> {
  const { rows } = await previewImport(trader, csv);
  const photoIds = await uploadTestPhotos(trader, 1);
  const listings = rows
    .flatMap(row => row.listing ?? [])
    .map(listing =>
      hasPhotoFiles && listing.photoFileNames.length > 0
        ? { ...listing, photoIds }
        : { ...listing, status: 'draft' as const },
    );
  return (await trader.call(importRoutes.commitImport, { body: { listings } })).results;
}
