import type { z } from 'zod';
import type { Language, LocalizedText } from '../i18n/language';
import { listingFieldsSchema } from '../listings/listingInput';
import { createParseOptions } from '../validation/fieldErrors';
import { describeLostValue, listOptionLabels, toFieldValue } from './cellValues';
import { FIELD_COLUMNS, type FieldColumn, type ImportColumn, PHOTO_COLUMNS } from './importColumns';
import type { ImportError, ImportRow, SheetRow } from './importRows';
import type { ImportSheet } from './parseSheet';
import { photoFileNameSchema } from './photoFileNames';

const EXTRA_CELLS_TEXT: LocalizedText = {
  ja: '見出しより列が多くなっています。カンマを含む値は引用符（"）で囲んでください',
  en: 'This row has more cells than the header. Put a value that contains a comma in quotation marks',
};

function describeIssue(
  column: FieldColumn,
  text: string,
  issue: z.core.$ZodIssue,
  language: Language,
): string {
  if (issue.code !== 'invalid_value') {
    return issue.message;
  }
  const labels = listOptionLabels(column, language);
  const cause =
    text === ''
      ? { ja: '空欄です', en: 'This is empty' }
      : { ja: `「${text}」は使えません`, en: `"${text}" is not an option` };
  const remedy = labels
    ? {
        ja: `次のいずれかを入力してください：${labels.join('、')}`,
        en: `Enter one of: ${labels.join(', ')}`,
      }
    : { ja: '都道府県名を入力してください', en: 'Enter a prefecture' };
  return language === 'ja' ? `${cause.ja}。${remedy.ja}` : `${cause.en}. ${remedy.en}`;
}

/** Validates one item row with the rules of every other listing, and reports all of its errors. */
export function parseRow(sheet: ImportSheet, row: SheetRow, language: Language): ImportRow {
  const { line } = row;
  if (row.cells.length > sheet.header.cells.length) {
    return {
      line,
      listing: null,
      errors: [{ line, column: null, message: EXTRA_CELLS_TEXT[language] }],
    };
  }

  const errors: ImportError[] = [];
  function getCell(column: ImportColumn, { cells } = row): string {
    const index = sheet.columnIndexes.get(column);
    return index === undefined ? '' : (cells[index] ?? '');
  }
  function addError(column: ImportColumn, message: string | undefined): void {
    if (message !== undefined) {
      errors.push({ line, column: getCell(column, sheet.header), message });
    }
  }

  const parseOptions = createParseOptions(language);
  const fields = listingFieldsSchema.safeParse(
    Object.fromEntries(
      FIELD_COLUMNS.map(column => [column, toFieldValue(column, getCell(column))]),
    ),
    parseOptions,
  );
  for (const column of FIELD_COLUMNS) {
    const text = getCell(column);
    const issue = fields.error?.issues.find(({ path }) => path[0] === column);
    addError(
      column,
      describeLostValue(column, text)?.[language] ??
        (issue && describeIssue(column, text, issue, language)),
    );
  }

  const filledPhotoColumns = PHOTO_COLUMNS.filter(column => getCell(column) !== '');
  for (const column of filledPhotoColumns) {
    addError(
      column,
      photoFileNameSchema.safeParse(getCell(column), parseOptions).error?.issues[0]?.message,
    );
  }

  const photoFileNames = filledPhotoColumns.map(column => getCell(column));
  const isValid = fields.success && errors.length === 0;
  return { line, listing: isValid ? { ...fields.data, photoFileNames } : null, errors };
}
