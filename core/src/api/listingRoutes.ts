import { z } from 'zod';
import { PREFECTURES } from '../geography/prefectures';
import { listingInputSchema } from '../listings/listingInput';
import {
  CATEGORY_IDS,
  CONDITIONS,
  DAYS_TO_SHIP_OPTIONS,
  LISTING_STATUSES,
  SHIPPING_METHODS,
  SHIPPING_PAYERS,
} from '../listings/listingOptions';
import { idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { photoSchema } from './mediaRoutes';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { publicUserSchema } from './userSchemas';

/** A listing as grids and tables show it. Only a draft can lack a cover photo. */
export const listingSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  price: z.number(),
  status: z.enum(LISTING_STATUSES),
  categoryId: z.enum(CATEGORY_IDS),
  condition: z.enum(CONDITIONS),
  shippingPayer: z.enum(SHIPPING_PAYERS),
  likeCount: z.number(),
  coverPhoto: photoSchema.nullable(),
});
export type ListingSummary = z.output<typeof listingSummarySchema>;

export const listingSchema = listingSummarySchema.extend({
  sellerId: z.string(),
  description: z.string(),
  bikeMaker: z.string().nullable(),
  bikeModel: z.string().nullable(),
  yearFrom: z.number().nullable(),
  yearTo: z.number().nullable(),
  partNumber: z.string().nullable(),
  shippingMethod: z.enum(SHIPPING_METHODS).nullable(),
  shipFrom: z.enum(PREFECTURES),
  daysToShip: z.enum(DAYS_TO_SHIP_OPTIONS),
  photos: z.array(photoSchema.extend({ order: z.number() })),
  seller: publicUserSchema,
  isLiked: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Listing = z.output<typeof listingSchema>;

export const listingRoutes = {
  createListing: defineRoute({
    method: 'POST',
    path: '/listings',
    summary: 'Publish a listing, or store it as a draft',
    access: 'active_member',
    body: listingInputSchema,
    idempotent: true,
    status: 201,
    response: listingSchema,
  }),
  getListing: defineRoute({
    method: 'GET',
    path: '/listings/{id}',
    summary: 'Read a listing',
    access: 'guest_or_member',
    params: idParamsSchema,
    response: listingSchema,
  }),
  updateListing: defineRoute({
    method: 'PUT',
    path: '/listings/{id}',
    summary: 'Replace your own listing while it is a draft or on sale',
    access: 'active_member',
    params: idParamsSchema,
    body: listingInputSchema,
    response: listingSchema,
  }),
  deleteListing: defineRoute({
    method: 'DELETE',
    path: '/listings/{id}',
    summary: 'Delete your own listing while it is a draft or on sale',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
