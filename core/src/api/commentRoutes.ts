import { z } from 'zod';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import {
  createRequiredTextSchema,
  idParamsSchema,
  timestampSchema,
} from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { publicUserSchema } from './userSchemas';

export const MAX_COMMENT_LENGTH = 500;

export const commentInputSchema = z.object({ body: createRequiredTextSchema(MAX_COMMENT_LENGTH) });

const commentSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  userId: z.string(),
  body: z.string(),
  author: publicUserSchema,
  createdAt: timestampSchema,
});
export type ListingComment = z.output<typeof commentSchema>;

export const commentRoutes = {
  listComments: defineRoute({
    method: 'GET',
    path: '/listings/{id}/comments',
    summary: "List a listing's comments, newest first, without those of members whom you block",
    access: 'guest_or_member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  }),
  createComment: defineRoute({
    method: 'POST',
    path: '/listings/{id}/comments',
    summary: 'Comment on a listing',
    access: 'active_member',
    params: idParamsSchema,
    body: commentInputSchema,
    idempotent: true,
    status: 201,
    response: commentSchema,
  }),
  deleteComment: defineRoute({
    method: 'DELETE',
    path: '/comments/{id}',
    summary: 'Delete your own comment, or any comment on your own listing',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  deleteCommentAsStaff: defineRoute({
    method: 'DELETE',
    path: '/staff/comments/{id}',
    summary: 'Delete any comment',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
};
