import type { LocalizedText } from '../i18n/language';
import { getOptionIds } from '../i18n/options';
import { LISTING_FIELD_LABELS } from '../listings/listingFieldLabels';
import type { ListingFields } from '../listings/listingInput';
import { MAX_PHOTO_COUNT } from '../listings/listingRules';
import { createLabelLookup } from './labelLookup';

export type FieldColumn = keyof ListingFields;
type PhotoColumn = `photo${number}`;
export type ImportColumn = FieldColumn | PhotoColumn;

export const FIELD_COLUMNS = getOptionIds(LISTING_FIELD_LABELS);
export const PHOTO_COLUMNS = Array.from(
  { length: MAX_PHOTO_COUNT },
  (_, index): PhotoColumn => `photo${index + 1}`,
);
export const IMPORT_COLUMNS: ImportColumn[] = [...FIELD_COLUMNS, ...PHOTO_COLUMNS];
export const REQUIRED_COLUMNS: FieldColumn[] = [
  'name',
  'categoryId',
  'condition',
  'price',
  'shippingPayer',
  'shipFrom',
  'daysToShip',
];

/** The column that the file of failed rows adds. It is skipped when that file is imported. */
export const ERROR_COLUMN_LABEL: LocalizedText = { ja: 'エラー内容', en: 'Errors' };

const MIN_KNOWN_COLUMN_COUNT = 3;
export const MAX_COLUMN_COUNT = 256;
export const MAX_HEADER_LINE = 100;
const HEADER_NOTE_PATTERN = /[(（](必須|任意|円|税込|required|optional|yen|JPY)[)）]$/i;

function isFieldColumn(column: ImportColumn): column is FieldColumn {
  return column in LISTING_FIELD_LABELS;
}

export function getColumnLabel(column: ImportColumn): LocalizedText {
  return isFieldColumn(column)
    ? LISTING_FIELD_LABELS[column]
    : { ja: column.replace('photo', '写真'), en: column.replace('photo', 'Photo ') };
}

const findColumnByLabel = createLabelLookup(IMPORT_COLUMNS, column =>
  Object.values(getColumnLabel(column)),
);

export function findColumn(headerCell: string): ImportColumn | undefined {
  return findColumnByLabel(headerCell.replace(HEADER_NOTE_PATTERN, ''));
}

/** Tells the header from a title or a note above it. */
export function isHeaderRow(cells: string[]): boolean {
  const filledCells = cells.filter(cell => cell !== '');
  return (
    filledCells.length <= MAX_COLUMN_COUNT &&
    filledCells.filter(findColumn).length >= MIN_KNOWN_COLUMN_COUNT
  );
}
