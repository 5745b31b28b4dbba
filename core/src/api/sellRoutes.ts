import { z } from 'zod';
import { CATEGORY_IDS } from '../listings/listingOptions';
import { MAX_FITMENT_LENGTH } from '../listings/listingRules';
import { createTextSchema } from '../validation/fieldSchemas';
import { listingSchema } from './listingRoutes';
import { defineRoute } from './routeContract';

export const shippingSchema = listingSchema.pick({
  shippingPayer: true,
  shippingMethod: true,
  shipFrom: true,
  daysToShip: true,
});
export type Shipping = z.output<typeof shippingSchema>;

const priceGuideSchema = z.object({
  /** Whether the sales share the bike model and the category, or the category alone. */
  basis: z.enum(['model', 'category']),
  saleCount: z.number(),
  minPrice: z.number(),
  medianPrice: z.number(),
  maxPrice: z.number(),
});
export type PriceGuide = z.output<typeof priceGuideSchema>;

export const sellRoutes = {
  getPriceGuide: defineRoute({
    method: 'GET',
    path: '/price-guide',
    summary: 'Summarise comparable completed sales. `guide` is null with fewer than three',
    access: 'member',
    query: z.object({
      categoryId: z.enum(CATEGORY_IDS),
      bikeModel: createTextSchema(MAX_FITMENT_LENGTH).default(''),
    }),
    response: z.object({ guide: priceGuideSchema.nullable() }),
  }),
  getLastShipping: defineRoute({
    method: 'GET',
    path: '/me/last-shipping',
    summary: 'Read the shipping choices of your newest listing',
    access: 'member',
    response: z.object({ shipping: shippingSchema.nullable() }),
  }),
};
