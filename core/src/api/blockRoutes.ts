import { idParamsSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { publicUserSchema } from './userSchemas';

export const blockRoutes = {
  listBlockedMembers: defineRoute({
    method: 'GET',
    path: '/blocks',
    summary: 'List the members whom you block, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(publicUserSchema),
  }),
  blockMember: defineRoute({
    method: 'PUT',
    path: '/blocks/{id}',
    summary: "Block a member. Neither of you can then buy or comment on the other's listings",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  unblockMember: defineRoute({
    method: 'DELETE',
    path: '/blocks/{id}',
    summary: 'Stop blocking a member',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
