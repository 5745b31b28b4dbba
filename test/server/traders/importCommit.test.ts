import { type ImportResult, importRoutes } from '@gareichi/core/api/importRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { traderRoutes } from '@gareichi/core/api/traderRoutes';
import { beforeEach, expect, test } from 'vitest';
import { buildCsv, buildCsvLine, importCsv, previewImport } from '../../support/imports';
import { buildListingBody } from '../../support/listings';
import { createMember, type Member } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const TWO_ROW_CSV = buildCsv([buildCsvLine('A', 'a.jpg'), buildCsvLine('B')]);
let trader: Member;

beforeEach(async () => {
  trader = await createMember(server, { traderStatus: 'approved' });
});

async function listStoredListings(): Promise<string[]> {
  const { items } = await trader.call(traderRoutes.listListings);
  return items.map(({ name, status }) => `${name} ${status}`).sort();
}

function getOutcomes(results: ImportResult[]): string[] {
  return results.map(result => result.outcome);
}

test('rows with photos go on sale and rows without become drafts', async () => {
  await importCsv(trader, TWO_ROW_CSV);
  expect(await listStoredListings()).toEqual(['A on_sale', 'B draft']);
});

test('the same import with newly uploaded photos creates nothing', async () => {
  await importCsv(trader, TWO_ROW_CSV);
  expect(getOutcomes(await importCsv(trader, TWO_ROW_CSV))).toEqual(['duplicate', 'duplicate']);
  expect(await listStoredListings()).toEqual(['A on_sale', 'B draft']);
});

test('concurrent copies of an import create each listing once', async () => {
  await Promise.all(Array.from({ length: 4 }, () => importCsv(trader, TWO_ROW_CSV)));
  expect(await listStoredListings()).toEqual(['A on_sale', 'B draft']);
});

test('a file with one more row imports only that row', async () => {
  await importCsv(trader, TWO_ROW_CSV);
  const results = await importCsv(trader, `${TWO_ROW_CSV}\r\n${buildCsvLine('C')}`);
  expect(getOutcomes(results)).toEqual(['duplicate', 'duplicate', 'draft']);
});

test('identical rows in one file are separate items', async () => {
  await importCsv(trader, buildCsv([buildCsvLine('A'), buildCsvLine('A')]));
  expect(await listStoredListings()).toEqual(['A draft', 'A draft']);
});

test("another trader's identical import is not a duplicate", async () => {
  await importCsv(await createMember(server, { traderStatus: 'approved' }), TWO_ROW_CSV);
  expect(getOutcomes(await importCsv(trader, TWO_ROW_CSV))).toEqual(['on_sale', 'draft']);
});

test('importing again with the missing photos replaces the draft', async () => {
  await importCsv(trader, TWO_ROW_CSV, { hasPhotoFiles: false });
  await importCsv(trader, TWO_ROW_CSV);
  expect(await listStoredListings()).toEqual(['A on_sale', 'B draft']);
});

test('rows whose listings were deleted can be imported again', async () => {
  for (const { listingId } of await importCsv(trader, TWO_ROW_CSV)) {
    await trader.call(listingRoutes.deleteListing, { params: { id: listingId } });
  }
  expect(getOutcomes(await importCsv(trader, TWO_ROW_CSV))).toEqual(['on_sale', 'draft']);
});

test('the preview names the rows that were already imported', async () => {
  await importCsv(trader, TWO_ROW_CSV);
  expect((await previewImport(trader, TWO_ROW_CSV)).earlierImports).toEqual([
    { line: 2, isUneditedDraft: false },
    { line: 3, isUneditedDraft: true },
  ]);
});

test('a saved search is notified once for a whole import', async () => {
  const buyer = await createMember(server);
  await buyer.call(searchRoutes.createSavedSearch, { body: { query: { q: 'キャリパー' } } });

  await importCsv(
    trader,
    buildCsv([1, 2, 3].map(index => buildCsvLine(`キャリパー ${index}`, 'a.jpg'))),
  );
  await server.moveClock(null);

  const { items } = await buyer.call(notificationRoutes.listNotifications);
  expect(items.map(item => item.body)).toEqual([expect.stringContaining('2 more')]);
});

test("one row with another member's photo rolls back the whole import", async () => {
  const listings = [
    await buildListingBody(trader),
    await buildListingBody(await createMember(server)),
  ];
  await expect(
    trader.call(importRoutes.commitImport, { body: { listings } }),
  ).rejects.toMatchObject({ code: 'photo_not_found' });
  expect(await listStoredListings()).toEqual([]);
});

test('500 rows with the longest descriptions fit in one request', async () => {
  const listing = await buildListingBody(trader, { description: 'あ'.repeat(3000) });
  const listings = Array.from({ length: 500 }, () => listing);
  const { results } = await trader.call(importRoutes.commitImport, { body: { listings } });
  expect(results.filter(result => result.outcome === 'on_sale')).toHaveLength(500);
});

test('501 rows are refused with the limit', async () => {
  const listing = await buildListingBody(trader);
  const listings = Array.from({ length: 501 }, () => listing);
  await expect(
    trader.call(importRoutes.commitImport, { body: { listings } }),
  ).rejects.toHaveProperty('fields.listings', expect.stringContaining('500 rows'));
});
