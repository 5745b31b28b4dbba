import { importRoutes } from '@gareichi/core/api/importRoutes';
import { FAILED_ROWS_FILE_NAME, TEMPLATE_FILE_NAME } from '@gareichi/core/imports/downloadNames';
import { parseRow } from '@gareichi/core/imports/parseRow';
import { listIgnoredColumns, parseSheet } from '@gareichi/core/imports/parseSheet';
import { implementRoute } from '../../http/implementRoute';
import { commitImport } from './commitImport';
import { createCsvFile, readCsvRows } from './csv';
import { addImportHistory } from './earlierImports';
import { buildFailedRows, buildTemplateRows } from './exportedRows';

export const importHandlers = [
  implementRoute(importRoutes.getTemplate, ({ language }) =>
    createCsvFile(TEMPLATE_FILE_NAME, buildTemplateRows(language)),
  ),

  implementRoute(importRoutes.previewImport, async ({ caller, file, language }, { db }) => {
    const sheet = parseSheet(await readCsvRows(file));
    const rows = sheet.itemRows.map(row => parseRow(sheet, row, language));
    const ignoredColumns = listIgnoredColumns(sheet);

    const validRows = rows.flatMap(({ line, listing }) => (listing ? [{ line, listing }] : []));
    const earlierImports = (await addImportHistory(db, caller.id, validRows)).flatMap(
      ({ line, earlierImport }) => (earlierImport ? [{ line, ...earlierImport }] : []),
    );
    return {
      rows,
      ...(ignoredColumns.length > 0 && { ignoredColumns }),
      ...(earlierImports.length > 0 && { earlierImports }),
    };
  }),

  implementRoute(importRoutes.getFailedRows, async ({ file, language }) => {
    const sheet = parseSheet(await readCsvRows(file));
    return createCsvFile(FAILED_ROWS_FILE_NAME, buildFailedRows(sheet, language));
  }),

  implementRoute(importRoutes.commitImport, async ({ caller, body }, context) => ({
    results: await commitImport(context, caller.id, body.listings),
  })),
];
