import { z } from 'zod';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, ROW_LIMIT_TEXT } from '../imports/importLimits';
import { importRowSchema } from '../imports/importRows';
import { photoFileNameSchema } from '../imports/photoFileNames';
import { listingInputSchema } from '../listings/listingInput';
import { MAX_PHOTO_COUNT } from '../listings/listingRules';
import { withMessage } from '../validation/fieldErrors';
import { defineRoute, fileResponseSchema } from './routeContract';

const CSV_UPLOAD = { maxBytes: MAX_IMPORT_BYTES, tooLargeCode: 'import_too_large' } as const;

const importPreviewSchema = z.object({
  rows: z.array(importRowSchema),
  /** Present when the file has columns that hold text but are not imported. */
  ignoredColumns: z.array(z.string()).optional(),
  /** Present when an earlier import already listed some of the rows. */
  earlierImports: z.array(z.object({ line: z.number(), isUneditedDraft: z.boolean() })).optional(),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

const importListingInputSchema = listingInputSchema.safeExtend({
  photoFileNames: z.array(photoFileNameSchema).max(MAX_PHOTO_COUNT).default([]),
});
export type ImportListingInput = z.output<typeof importListingInputSchema>;

// The length is checked first, so that an oversized array is refused without validating its items.
const importListingsSchema = z.preprocess(
  (listings: z.input<typeof importListingInputSchema>[], context) => {
    if (Array.isArray(listings) && listings.length > MAX_IMPORT_ROW_COUNT) {
      context.addIssue({ code: 'custom', ...withMessage(ROW_LIMIT_TEXT) });
    }
    return listings;
  },
  z.array(importListingInputSchema).min(1),
);

const importResultSchema = z.object({
  listingId: z.string(),
  outcome: z.enum(['on_sale', 'draft', 'duplicate']),
});
export type ImportResult = z.output<typeof importResultSchema>;

export const importRoutes = {
  getTemplate: defineRoute({
    method: 'GET',
    path: '/trader/imports/template',
    summary: 'Download the CSV template in the requested language',
    access: 'trader',
    response: fileResponseSchema,
  }),
  previewImport: defineRoute({
    method: 'POST',
    path: '/trader/imports/preview',
    summary: "Read a CSV file and report each row's listing or errors. Writes nothing",
    access: 'trader',
    upload: CSV_UPLOAD,
    response: importPreviewSchema,
  }),
  getFailedRows: defineRoute({
    method: 'POST',
    path: '/trader/imports/failed-rows',
    summary: 'Download the rows of a CSV file that have errors, with their causes. Writes nothing',
    access: 'trader',
    upload: CSV_UPLOAD,
    response: fileResponseSchema,
  }),
  commitImport: defineRoute({
    method: 'POST',
    path: '/trader/imports',
    summary: 'Create previewed listings in one transaction, skipping those already imported',
    access: 'trader',
    body: z.object({ listings: importListingsSchema }),
    maxBodyBytes: 2 * MAX_IMPORT_BYTES,
    response: z.object({ results: z.array(importResultSchema) }),
  }),
};
