import { z } from 'zod';
import { idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { listingSummarySchema } from './listingRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';
import { publicUserSchema } from './userSchemas';

export const OWN_LISTING_FILTERS = ['on_sale', 'sold', 'draft'] as const;
export type OwnListingFilter = (typeof OWN_LISTING_FILTERS)[number];

const sellerProfileSchema = publicUserSchema.extend({
  onSaleCount: z.number(),
  /** Whether the caller blocks this member. */
  isBlocked: z.boolean(),
  createdAt: timestampSchema,
});
export type SellerProfile = z.output<typeof sellerProfileSchema>;

export const sellerRoutes = {
  getSeller: defineRoute({
    method: 'GET',
    path: '/users/{id}',
    summary: "Read a member's public profile",
    access: 'guest_or_member',
    params: idParamsSchema,
    response: sellerProfileSchema,
  }),
  listSellerListings: defineRoute({
    method: 'GET',
    path: '/users/{id}/listings',
    summary: "List a member's public listings, newest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listingSummarySchema),
  }),
  listOwnListings: defineRoute({
    method: 'GET',
    path: '/me/listings',
    summary: 'List your own listings, newest first. `sold` includes the reserved ones',
    access: 'member',
    query: pageQuerySchema.extend({ status: z.enum(OWN_LISTING_FILTERS).optional() }),
    response: createPageSchema(listingSummarySchema),
  }),
};
