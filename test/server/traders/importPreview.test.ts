import { importRoutes } from '@gareichi/core/api/importRoutes';
import { traderRoutes } from '@gareichi/core/api/traderRoutes';
import type { ImportRow } from '@gareichi/core/imports/importRows';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createFileForm } from '../../../dev/server/memberClients';
import { buildCsv, buildCsvLine, CSV_HEADER, previewImport } from '../../support/imports';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const trader = await createMember(server, { traderStatus: 'approved' });

const FIRST_ITEM = {
  商品名: '髙級マフラー Ⅲ型 ①',
  カテゴリ: 'マフラー',
  状態: '目立った傷なし',
  価格: '12,000',
  送料負担: '送料込み',
  発送元: '東京都',
  発送までの日数: '1～2日',
  説明: '全長45㎝, "ﾁﾀﾝ"製\n二重構',
  年式から: '2008',
  品番: '0012345',
  写真1: 'a.jpg',
  写真2: 'b.jpg',
};
const SECOND_ITEM = {
  ...FIRST_ITEM,
  商品名: 'ブレーキパッド',
  カテゴリ: 'brakes',
  説明: '',
  写真1: '',
  写真2: '',
};
const FIRST_LISTING = {
  name: FIRST_ITEM.商品名,
  description: FIRST_ITEM.説明,
  categoryId: 'exhaust',
  condition: 'good',
  price: 12_000,
  shippingPayer: 'seller',
  shippingMethod: null,
  shipFrom: '東京都',
  daysToShip: '1-2',
  bikeMaker: null,
  bikeModel: null,
  yearFrom: 2008,
  yearTo: null,
  partNumber: '0012345',
  photoFileNames: ['a.jpg', 'b.jpg'],
};
const SECOND_LISTING = {
  ...FIRST_LISTING,
  name: 'ブレーキパッド',
  categoryId: 'brakes',
  description: '',
  photoFileNames: [],
};

const HEADER_CELLS = Object.keys(FIRST_ITEM);
const ITEM_CELLS = [Object.values(FIRST_ITEM), Object.values(SECOND_ITEM)];
const SAMPLE_CSV = Papa.unparse([HEADER_CELLS, ...ITEM_CELLS]);
const SAMPLE_TSV = Papa.unparse([HEADER_CELLS, ...ITEM_CELLS], { delimiter: '\t' });
const API_HEADER =
  'name,categoryId,condition,price,shippingPayer,shipFrom,daysToShip,description,yearFrom,partNumber,photo1,photo2';

async function previewItem(overrides: Record<string, string>): Promise<ImportRow | undefined> {
  return (await previewImport(trader, Papa.unparse([{ ...FIRST_ITEM, ...overrides }]))).rows[0];
}

async function downloadFailedRows(csv: string): Promise<string> {
  const form = createFileForm(Buffer.from(csv), 'items.csv');
  return Buffer.from(await trader.call(importRoutes.getFailedRows, { form })).toString();
}

describe('file forms', () => {
  test.each([
    ['UTF-8', SAMPLE_CSV],
    ['UTF-8 with a BOM', `\uFEFF${SAMPLE_CSV}`],
    ['CP932', iconv.encode(SAMPLE_CSV, 'cp932')],
    ['tab-separated UTF-16', iconv.encode(SAMPLE_TSV, 'utf16le', { addBOM: true })],
    ['CRLF inside cells', SAMPLE_CSV.replace(/\r?\n/g, '\r\n')],
    ['a title above the header', `1月の出品リスト\r\n\r\n${SAMPLE_CSV}`],
    ['a title with commas above tab-separated rows', `在庫, 1月, 本店\r\n${SAMPLE_TSV}`],
    ['empty rows', SAMPLE_CSV.replaceAll('\r\n', '\r\n,,,,\r\n\r\n')],
    [
      'reversed columns',
      Papa.unparse([HEADER_CELLS, ...ITEM_CELLS].map(cells => cells.toReversed())),
    ],
    ["the API's field names", `${API_HEADER}\r\n${Papa.unparse(ITEM_CELLS)}`],
  ])('%s gives the same rows', async (_form, contents) => {
    const { rows } = await previewImport(trader, contents);
    expect(rows.map(row => row.listing)).toEqual([FIRST_LISTING, SECOND_LISTING]);
  });

  test('lines are numbered as a spreadsheet numbers its rows', async () => {
    const { rows } = await previewImport(trader, `在庫\r\n\r\n${SAMPLE_CSV}`);
    expect(rows.map(row => row.line)).toEqual([4, 5]);
  });

  test('a column that is not imported is named', async () => {
    const preview = await previewImport(trader, Papa.unparse([{ ...FIRST_ITEM, 管理番号: 'A-1' }]));
    expect(preview.ignoredColumns).toEqual(['管理番号']);
  });

  test('a preview creates no listing', async () => {
    await previewImport(trader, SAMPLE_CSV);
    expect((await trader.call(traderRoutes.listListings)).items).toEqual([]);
  });
});

describe('cells', () => {
  test.each([
    ['価格', '１２，０００円'],
    ['価格', '¥12,000.00'],
    ['商品名', '髙級マフラー\nⅢ型\t①'],
    ['年式から', '2,008'],
    ['価格', '\\12,000'],
    ['発送までの日数', '1〜2日'],
    ['発送までの日数', '1-2'],
    ['発送までの日数', '1月2日'],
    ['発送までの日数', '2027/01/02'],
    ['発送までの日数', '1–2 days'],
    ['カテゴリ', 'ﾏﾌﾗｰ'],
    ['状態', 'Good'],
    ['発送元', '東京'],
    ['年式から', '２００８年'],
  ])('%s reads %s as the clean value', async (column, text) => {
    expect((await previewItem({ [column]: text }))?.listing).toEqual(FIRST_LISTING);
  });

  test.each([
    ['品番', '1.23E+11', 'scientific notation'],
    ['品番', '3月4日', 'into a date'],
    ['説明', '#NAME?', 'formula error'],
    ['価格', '12.000', 'whole number of yen'],
    ['価格', '299', '¥300'],
    ['価格', '', 'Required'],
    ['商品名', 'あ'.repeat(61), '60 characters'],
    ['カテゴリ', '自転車', 'Enter one of: Engine'],
    ['発送までの日数', '12日', 'is not an option'],
    ['写真1', 'https://example.com/a.jpg', 'not a URL'],
  ])('%s reports %s with its line, column and cause', async (column, text, cause) => {
    const row = await previewItem({ [column]: text });
    expect(row).toMatchObject({ listing: null, errors: [{ line: 2, column }] });
    expect(row?.errors[0]?.message).toContain(cause);
  });

  test('an unquoted comma is an error instead of shifting the cells', async () => {
    const { rows } = await previewImport(
      trader,
      buildCsv([buildCsvLine('A').replace('12000', '350,000')]),
    );
    expect(rows[0]?.errors[0]?.message).toContain('more cells than the header');
  });
});

describe('whole files', () => {
  function buildCsvOfSize(rowCount: number): string {
    return buildCsv(Array.from({ length: rowCount }, (_, index) => buildCsvLine(`部品${index}`)));
  }

  test('500 rows are accepted', async () => {
    expect((await previewImport(trader, buildCsvOfSize(500))).rows).toHaveLength(500);
  });

  test.each([
    ['501 rows', buildCsvOfSize(501), 'up to 500 rows'],
    ['an empty file', '', 'no items'],
    ['a header alone', CSV_HEADER, 'no items'],
    ['a file without a header', buildCsvLine('A'), 'No header row'],
    ['a missing column', SAMPLE_CSV.replace('価格', '値段'), 'Price (価格)'],
    ['a repeated column', SAMPLE_CSV.replace('説明', 'price'), '"price" twice'],
    ['an unclosed quotation mark', buildCsv([buildCsvLine('A'), buildCsvLine('"B')]), 'Line 3'],
    ['a workbook', Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(64)]), 'Save As'],
  ])('%s is refused with the cause', async (_case, contents, cause) => {
    await expect(previewImport(trader, contents)).rejects.toThrow(cause);
  });
});

describe('files that we write', () => {
  test('the template imports as it is', async () => {
    const template = Buffer.from(await trader.call(importRoutes.getTemplate));
    expect((await previewImport(trader, template)).rows).toMatchObject([
      { listing: { daysToShip: '1-2' }, errors: [] },
    ]);
  });

  test('the file of failed rows has a BOM and only the failed rows, with causes', async () => {
    const csv = await downloadFailedRows(buildCsv([buildCsvLine('A'), buildCsvLine('')]));
    expect(csv).toBe(`\uFEFFErrors,${CSV_HEADER}\r\n商品名: Required,${buildCsvLine('')}\r\n`);
  });

  test('formulas and numbers with leading zeros are written as text', async () => {
    const csv = await downloadFailedRows(
      Papa.unparse([{ ...FIRST_ITEM, 商品名: '=1+1', 価格: '未定' }]),
    );
    expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
      商品名: "'=1+1",
      品番: "'0012345",
    });
  });

  test('a corrected file of failed rows imports with its original text', async () => {
    const csv = await downloadFailedRows(
      Papa.unparse([{ ...FIRST_ITEM, 商品名: '-30mm', 価格: '未定' }]),
    );
    expect(await previewImport(trader, csv.replace('未定', '12000'))).toEqual({
      rows: [{ line: 2, listing: { ...FIRST_LISTING, name: '-30mm' }, errors: [] }],
    });
  });
});
