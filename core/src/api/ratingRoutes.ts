import { z } from 'zod';
import { ORDER_ROLES, RATING_VALUES } from '../orders/orderOptions';
import { idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';
import { publicUserSchema } from './userSchemas';

const ratingSchema = z.object({
  id: z.string(),
  value: z.enum(RATING_VALUES),
  comment: z.string().nullable(),
  rater: publicUserSchema,
  raterRole: z.enum(ORDER_ROLES),
  createdAt: timestampSchema,
});
export type Rating = z.output<typeof ratingSchema>;

export const ratingRoutes = {
  listRatings: defineRoute({
    method: 'GET',
    path: '/users/{id}/ratings',
    summary: 'List the ratings that a member received, newest first',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ratingSchema),
  }),
};
