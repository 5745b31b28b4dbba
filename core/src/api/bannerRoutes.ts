import { z } from 'zod';
import { bannerInputSchema } from '../ads/bannerInput';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import { idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { photoSchema } from './mediaRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';

const localizedTextSchema = z.object({ ja: z.string(), en: z.string() });

const bannerSchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  body: localizedTextSchema,
  photo: photoSchema.nullable(),
  linkUrl: z.string(),
});
export type Banner = z.output<typeof bannerSchema>;

const staffBannerSchema = bannerSchema.extend({
  isActive: z.boolean(),
  createdAt: timestampSchema,
});
export type StaffBanner = z.output<typeof staffBannerSchema>;

export const bannerRoutes = {
  listActiveBanners: defineRoute({
    method: 'GET',
    path: '/banners',
    summary: 'List the house banners that feeds show, newest first',
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(bannerSchema),
  }),
  listBanners: defineRoute({
    method: 'GET',
    path: '/staff/banners',
    summary: 'List every banner, newest first',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(staffBannerSchema),
  }),
  createBanner: defineRoute({
    method: 'POST',
    path: '/staff/banners',
    summary: 'Add a banner',
    access: 'staff',
    body: bannerInputSchema,
    status: 201,
    response: staffBannerSchema,
  }),
  updateBanner: defineRoute({
    method: 'PUT',
    path: '/staff/banners/{id}',
    summary: 'Replace a banner',
    access: 'staff',
    params: idParamsSchema,
    body: bannerInputSchema,
    response: staffBannerSchema,
  }),
  deleteBanner: defineRoute({
    method: 'DELETE',
    path: '/staff/banners/{id}',
    summary: 'Delete a banner',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
};
