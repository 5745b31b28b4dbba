import { z } from 'zod';
import { listingSchema } from '../api/listingRoutes';

/** A row of the file that has some text. */
export interface SheetRow {
  /** The row's number in a spreadsheet, from 1. A line break inside a cell does not count. */
  line: number;
  cells: string[];
}

const importedListingSchema = listingSchema
  .pick({
    name: true,
    description: true,
    categoryId: true,
    bikeMaker: true,
    bikeModel: true,
    yearFrom: true,
    yearTo: true,
    partNumber: true,
    condition: true,
    price: true,
    shippingPayer: true,
    shippingMethod: true,
    shipFrom: true,
    daysToShip: true,
  })
  .extend({ photoFileNames: z.array(z.string()) });
export type ImportedListing = z.output<typeof importedListingSchema>;

const importErrorSchema = z.object({
  line: z.number(),
  /** The column's header as the file spells it, or `null` when the whole row is at fault. */
  column: z.string().nullable(),
  message: z.string(),
});
export type ImportError = z.output<typeof importErrorSchema>;

export const importRowSchema = z.object({
  line: z.number(),
  /** `null` when the row has errors. */
  listing: importedListingSchema.nullable(),
  errors: z.array(importErrorSchema),
});
export type ImportRow = z.output<typeof importRowSchema>;

export function formatImportError({ column, message }: ImportError): string {
  return column === null ? message : `${column}: ${message}`;
}
