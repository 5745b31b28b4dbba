import { idParamsSchema } from '../validation/fieldSchemas';
import { listingSchema, listingSummarySchema } from './listingRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';

const likeStateSchema = listingSchema.pick({ isLiked: true, likeCount: true });

export const likeRoutes = {
  likeListing: defineRoute({
    method: 'PUT',
    path: '/listings/{id}/like',
    summary: 'Like a listing. A repeat changes nothing',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  }),
  unlikeListing: defineRoute({
    method: 'DELETE',
    path: '/listings/{id}/like',
    summary: 'Remove your like. A repeat changes nothing',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  }),
  listLikedListings: defineRoute({
    method: 'GET',
    path: '/me/likes',
    summary: 'List the public listings that you like, most recently liked first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(listingSummarySchema),
  }),
};
