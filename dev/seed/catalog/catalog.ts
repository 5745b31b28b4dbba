import { getOptionIds } from '@gareichi/core/i18n/options';
import { listingFieldsSchema } from '@gareichi/core/listings/listingInput';
import { z } from 'zod';
import { BACKDROPS } from '../illustrations/backdrops';
import { PAINTS } from '../illustrations/materials';
import { PART_DRAWINGS } from '../illustrations/partDrawings';
import listings from './listings.json' with { type: 'json' };

const catalogEntrySchema = listingFieldsSchema.safeExtend({
  illustration: z.object({
    part: z.enum(getOptionIds(PART_DRAWINGS)),
    colorVariant: z.object({
      paint: z.enum(getOptionIds(PAINTS)),
      backdrop: z.enum(getOptionIds(BACKDROPS)),
    }),
  }),
});

export type CatalogEntry = z.output<typeof catalogEntrySchema>;

/**
 * Fictional listings in the order that Home should show them, so the seed publishes the last entry
 * first. Neighbours in a two-column grid differ in part and backdrop.
 */
export const CATALOG: CatalogEntry[] = z.array(catalogEntrySchema).parse(listings);
