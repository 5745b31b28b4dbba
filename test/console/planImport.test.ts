import type { ImportPreview } from '@gareichi/core/api/importRoutes';
import { listingFieldsSchema } from '@gareichi/core/listings/listingInput';
import { expect, test } from 'vitest';
import {
  addPhotoFiles,
  type PhotoFiles,
  planImport,
} from '../../console/src/pages/imports/planImport';

const FIELDS = listingFieldsSchema.parse({
  name: 'マフラー',
  categoryId: 'exhaust',
  condition: 'good',
  price: 12_000,
  shippingPayer: 'seller',
  shipFrom: '東京都',
  daysToShip: '1-2',
});

function buildPreview(photoFileNames: string[]): ImportPreview {
  return { rows: [{ line: 2, listing: { ...FIELDS, photoFileNames }, errors: [] }] };
}

function buildPhotoFiles(fileNames: string[]): PhotoFiles {
  return addPhotoFiles(
    new Map(),
    fileNames.map(name => new File([], name)),
  ).photoFiles;
}

test("photos keep the order of the row's columns", () => {
  const [row] = planImport(buildPreview(['b.jpg', 'a.jpg']), buildPhotoFiles(['a.jpg', 'b.jpg']));
  expect(row?.photoFiles.map(file => file.name)).toEqual(['b.jpg', 'a.jpg']);
});

test('names match across case and Unicode normalization', () => {
  const [row] = planImport(
    buildPreview(['パッド.jpg']),
    buildPhotoFiles(['パッド.JPG'.normalize('NFD')]),
  );
  expect(row?.outcome).toBe('on_sale');
});

test('a row that lacks one of its photos becomes a draft', () => {
  const [row] = planImport(buildPreview(['a.jpg', 'b.jpg']), buildPhotoFiles(['a.jpg']));
  expect(row).toMatchObject({ outcome: 'draft', missingFileNames: ['b.jpg'] });
});

test('a photo that a row names twice is used once', () => {
  const [row] = planImport(buildPreview(['a.jpg', 'A.jpg']), buildPhotoFiles(['a.jpg']));
  expect(row?.photoFiles).toHaveLength(1);
});

test('files that share a name within one drop are left out', () => {
  expect([...buildPhotoFiles(['1.jpg', '1.jpg', '2.jpg']).keys()]).toEqual(['2.jpg']);
});
