import { z } from 'zod';
import {
  MAX_REPORT_DETAIL_LENGTH,
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
} from '../listings/reportOptions';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas';
import { listingSummarySchema } from './listingRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { publicUserSchema } from './userSchemas';

export const reportInputSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  detail: createTextSchema(MAX_REPORT_DETAIL_LENGTH).default(''),
});
export type ReportTarget = Pick<z.output<typeof reportInputSchema>, 'targetType' | 'targetId'>;

const memberNameSchema = publicUserSchema.pick({ id: true, nickname: true });

const reportSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  detail: z.string(),
  status: z.enum(REPORT_STATUSES),
  reporter: memberNameSchema,
  /** The listing's seller, the comment's author or the member. */
  reportedMember: memberNameSchema,
  /** The reported listing, or the one under which the comment was written. */
  listing: listingSummarySchema.nullable(),
  /** The comment as it was reported. It outlives the comment. */
  commentBody: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Report = z.output<typeof reportSchema>;

export const reportRoutes = {
  createReport: defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a listing, comment or member. A repeat replaces your open report of it',
    access: 'active_member',
    body: reportInputSchema,
    status: 201,
    response: emptyResponseSchema,
  }),
  listReports: defineRoute({
    method: 'GET',
    path: '/staff/reports',
    summary: 'List reports, newest first',
    access: 'staff',
    query: pageQuerySchema.extend({ status: z.enum(REPORT_STATUSES).optional() }),
    response: createPageSchema(reportSchema),
  }),
  closeReport: defineRoute({
    method: 'POST',
    path: '/staff/reports/{id}/close',
    summary: 'Close an open report',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
};
