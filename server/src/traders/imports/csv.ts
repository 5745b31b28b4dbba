import { readFile } from 'node:fs/promises';
import type { fileResponseSchema } from '@gareichi/core/api/routeContract';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import { RequestError } from '@gareichi/core/errors/requestError';
import {
  isHeaderRow,
  MAX_COLUMN_COUNT,
  MAX_HEADER_LINE,
} from '@gareichi/core/imports/importColumns';
import type { SheetRow } from '@gareichi/core/imports/importRows';
import Encoding from 'encoding-japanese';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import type { z } from 'zod';
import type { UploadedFile } from '../../http/uploads';

const DELIMITERS = [',', '\t', ';'];
// Includes empty rows, of which a spreadsheet can append thousands.
const MAX_LINE_COUNT = 100_000;
// file-type reports .xls as cfb.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'cfb', 'ods', 'numbers', 'zip'];

/**
 * Text that Excel would run as a formula, or convert to a number or a date. It is written behind an
 * apostrophe, which reading removes. Apostrophes that are already there count as part of the text.
 */
const ESCAPED_TEXT_PATTERN =
  /^'*(?:[=+\-@＝＋－＠]|(?:0\d+|\d{12,}|\d+(?:[-/:.]\d+){1,2}|[\d.]+e[+-]?\d+)$)/i;

function toCellText(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

/** Papa Parse's own guess assumes rows of equal length, which a title above the header breaks. */
function findHeaderDelimiter(text: string): string {
  const lines = text.split('\n', MAX_HEADER_LINE);
  return (
    DELIMITERS.find(delimiter =>
      lines.some(line => isHeaderRow(line.split(delimiter, MAX_COLUMN_COUNT))),
    ) ?? ','
  );
}

async function assertNotWorkbook(fileName: string, bytes: Uint8Array): Promise<void> {
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (/\.xlsx$/i.test(fileName) || WORKBOOK_EXTENSIONS.includes(fileType?.ext ?? '')) {
    throw new RequestError('import_not_csv');
  }
}

/** Returns the rows of `file` that have some text. */
export async function readCsvRows(file: UploadedFile): Promise<SheetRow[]> {
  const bytes = await readFile(file.path);
  await assertNotWorkbook(file.name, bytes);

  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: findHeaderDelimiter,
    newline: '\n',
    preview: MAX_LINE_COUNT,
  });

  if (errors[0]) {
    const line = (errors[0].row ?? 0) + 1;
    const { ja, en } = REASONS.import_invalid_quotes;
    throw new RequestError('import_invalid_quotes', {
      text: { ja: `${line}行目：${ja}`, en: `Line ${line}: ${en}` },
    });
  }
  if (data.length >= MAX_LINE_COUNT) {
    throw new RequestError('import_too_many_rows');
  }
  return data
    .map((cells, index) => ({ line: index + 1, cells: cells.map(toCellText) }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

/** Builds a download. Without the byte order mark, Japanese Excel would read it as CP932. */
export function createCsvFile(
  fileName: string,
  rows: string[][],
): z.input<typeof fileResponseSchema> {
  const text = Papa.unparse(rows, { escapeFormulae: ESCAPED_TEXT_PATTERN });
  return {
    bytes: Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`),
    contentType: 'text/csv; charset=utf-8',
    fileName,
  };
}
