import { RequestError } from '../errors/requestError';
import {
  ERROR_COLUMN_LABEL,
  findColumn,
  getColumnLabel,
  type ImportColumn,
  isHeaderRow,
  MAX_COLUMN_COUNT,
  MAX_HEADER_LINE,
  REQUIRED_COLUMNS,
} from './importColumns';
import { MAX_IMPORT_ROW_COUNT } from './importLimits';
import type { SheetRow } from './importRows';

export interface ImportSheet {
  header: SheetRow;
  /** The index of each known column in a row's cells. */
  columnIndexes: Map<ImportColumn, number>;
  itemRows: SheetRow[];
}

function mapColumnIndexes(header: SheetRow): Map<ImportColumn, number> {
  const columnIndexes = new Map<ImportColumn, number>();
  for (const [index, cell] of header.cells.entries()) {
    const column = cell === '' ? undefined : findColumn(cell);
    if (column && columnIndexes.has(column)) {
      throw new RequestError('import_invalid_header', {
        text: {
          ja: `${header.line}行目の見出しに「${cell}」の列が2つあります`,
          en: `The header on line ${header.line} has the column "${cell}" twice`,
        },
      });
    }
    if (column) {
      columnIndexes.set(column, index);
    }
  }
  return columnIndexes;
}

function assertRequiredColumns({ header, columnIndexes }: ImportSheet): void {
  const missingLabels = REQUIRED_COLUMNS.filter(column => !columnIndexes.has(column)).map(
    getColumnLabel,
  );
  if (missingLabels.length > 0) {
    throw new RequestError('import_invalid_header', {
      text: {
        ja: `${header.line}行目の見出しに必須の列がありません：${missingLabels.map(label => label.ja).join('、')}`,
        en: `The header on line ${header.line} lacks required columns: ${missingLabels.map(label => `${label.en} (${label.ja})`).join(', ')}`,
      },
    });
  }
}

/** Finds the header and the item rows. Throws a `RequestError` if the file as a whole is unusable. */
export function parseSheet(rows: SheetRow[]): ImportSheet {
  const header = rows.find(row => row.line <= MAX_HEADER_LINE && isHeaderRow(row.cells));
  if (!header) {
    throw new RequestError(rows.length === 0 ? 'import_no_rows' : 'import_invalid_header');
  }
  const itemRows = rows.filter(row => row.line > header.line);
  const sheet = { header, columnIndexes: mapColumnIndexes(header), itemRows };

  assertRequiredColumns(sheet);
  if (itemRows.length === 0) {
    throw new RequestError('import_no_rows');
  }
  if (itemRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new RequestError('import_too_many_rows');
  }
  return sheet;
}

export function isErrorColumn(headerCell: string | undefined): boolean {
  return Object.values(ERROR_COLUMN_LABEL).some(label => label === headerCell);
}

/** Names the columns that hold text but are not imported. One without a header gets its number. */
export function listIgnoredColumns({ header, columnIndexes, itemRows }: ImportSheet): string[] {
  const knownIndexes = new Set(columnIndexes.values());
  return header.cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, index) => {
    const isIgnored =
      !knownIndexes.has(index) && !isErrorColumn(cell) && itemRows.some(row => row.cells[index]);
    return isIgnored ? [cell || `#${index + 1}`] : [];
  });
}
