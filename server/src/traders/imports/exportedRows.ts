import type { Language, LocalizedText } from '@gareichi/core/i18n/language';
import {
  ERROR_COLUMN_LABEL,
  getColumnLabel,
  IMPORT_COLUMNS,
  type ImportColumn,
} from '@gareichi/core/imports/importColumns';
import { formatImportError, type SheetRow } from '@gareichi/core/imports/importRows';
import { parseRow } from '@gareichi/core/imports/parseRow';
import { type ImportSheet, isErrorColumn } from '@gareichi/core/imports/parseSheet';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';

const EXAMPLE_CELLS: Partial<Record<ImportColumn, LocalizedText | string>> = {
  name: { ja: '（記入例）CB400SF 純正マフラー', en: '(Example) CB400SF stock exhaust' },
  categoryId: CATEGORY_LABELS.exhaust,
  condition: CONDITION_LABELS.good,
  price: '12000',
  shippingPayer: SHIPPING_PAYER_LABELS.seller,
  shipFrom: { ja: '東京都', en: 'Tokyo' },
  // Excel would turn the id `1-2` into a date.
  daysToShip: '1～2日',
  description: { ja: '小傷はありますが、凹みはありません。', en: 'Light scratches, no dents.' },
  bikeMaker: { ja: 'ホンダ', en: 'Honda' },
  bikeModel: 'CB400 SUPER FOUR',
  yearFrom: '2008',
  yearTo: '2013',
  partNumber: '18310-MFM-003',
  shippingMethod: SHIPPING_METHOD_LABELS.yamato,
  photo1: 'muffler-1.jpg',
  photo2: 'muffler-2.jpg',
};

export function buildTemplateRows(language: Language): string[][] {
  return [
    IMPORT_COLUMNS.map(column => getColumnLabel(column)[language]),
    IMPORT_COLUMNS.map(column => {
      const cell = EXAMPLE_CELLS[column] ?? '';
      return typeof cell === 'string' ? cell : cell[language];
    }),
  ];
}

/** Lists the header and the rows with errors as the trader wrote them, each after its causes. */
export function buildFailedRows(sheet: ImportSheet, language: Language): string[][] {
  function omitEarlierErrors({ cells }: SheetRow): string[] {
    return cells.filter((_, index) => !isErrorColumn(sheet.header.cells[index]));
  }

  const failedRows = sheet.itemRows.flatMap(row => {
    const { errors } = parseRow(sheet, row, language);
    return errors.length > 0
      ? [[errors.map(formatImportError).join('\n'), ...omitEarlierErrors(row)]]
      : [];
  });
  return [[ERROR_COLUMN_LABEL[language], ...omitEarlierErrors(sheet.header)], ...failedRows];
}
