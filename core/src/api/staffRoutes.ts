import { z } from 'zod';
import { TRADER_STATUSES } from '../accounts/accountFields';
import { getOptionIds } from '../i18n/options';
import { STAFF_ACTION_LABELS, staffDecisionSchema } from '../staff/staffActionTypes';
import { createTextSchema, idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { traderApplicationSchema } from './traderRoutes';
import { currentUserSchema } from './userSchemas';

const MAX_MEMBER_QUERY_LENGTH = 254;

const staffActionTypeSchema = z.enum(getOptionIds(STAFF_ACTION_LABELS));

const queueCountsSchema = z.object({
  traderApplications: z.number(),
  disputes: z.number(),
  reports: z.number(),
  failedRefunds: z.number(),
  latePayments: z.number(),
  requestedPayouts: z.number(),
  unconfirmedBatches: z.number(),
});
export type QueueCounts = z.output<typeof queueCountsSchema>;

const staffActionSchema = z.object({
  id: z.string(),
  action: staffActionTypeSchema,
  targetId: z.string(),
  reason: z.string(),
  staff: currentUserSchema.pick({ id: true, nickname: true, email: true }),
  createdAt: timestampSchema,
});
export type LoggedStaffAction = z.output<typeof staffActionSchema>;

/** What every action on one resource shares: it takes a reason, which is logged. */
const LOGGED_ACTION = {
  method: 'POST',
  access: 'staff',
  params: idParamsSchema,
  body: staffDecisionSchema,
  response: emptyResponseSchema,
} as const;

export const staffRoutes = {
  getQueueCounts: defineRoute({
    method: 'GET',
    path: '/staff/queues',
    summary: 'Count what is waiting for staff in each queue',
    access: 'staff',
    response: queueCountsSchema,
  }),

  listApplications: defineRoute({
    method: 'GET',
    path: '/staff/trader-applications',
    summary: "List trader applications, newest first. An application's id is its member's",
    access: 'staff',
    query: pageQuerySchema.extend({ status: z.enum(TRADER_STATUSES).optional() }),
    response: createPageSchema(
      traderApplicationSchema
        .pick({
          businessName: true,
          registrationNo: true,
          prefecture: true,
          status: true,
          submittedAt: true,
        })
        .extend({ id: z.string() }),
    ),
  }),
  getApplication: defineRoute({
    method: 'GET',
    path: '/staff/trader-applications/{id}',
    summary: "Read a member's trader application",
    access: 'staff',
    params: idParamsSchema,
    response: traderApplicationSchema,
  }),
  approveApplication: defineRoute({
    ...LOGGED_ACTION,
    path: '/staff/trader-applications/{id}/approve',
    summary: 'Approve a pending application',
  }),
  rejectApplication: defineRoute({
    ...LOGGED_ACTION,
    path: '/staff/trader-applications/{id}/reject',
    summary: 'Reject a pending application. The applicant reads the reason',
  }),

  listMembers: defineRoute({
    method: 'GET',
    path: '/staff/members',
    summary:
      'List members, newest first. `q` is an id, a mobile number, or part of a name or email',
    access: 'staff',
    query: pageQuerySchema.extend({
      q: createTextSchema(MAX_MEMBER_QUERY_LENGTH).default(''),
      status: z.enum(['active', 'suspended']).optional(),
    }),
    response: createPageSchema(currentUserSchema.extend({ businessName: z.string().nullable() })),
  }),
  suspendMember: defineRoute({
    ...LOGGED_ACTION,
    path: '/staff/members/{id}/suspend',
    summary: 'Suspend a member, which hides their listings and cancels their unpaid purchases',
  }),
  reinstateMember: defineRoute({
    ...LOGGED_ACTION,
    path: '/staff/members/{id}/reinstate',
    summary: 'End a suspension',
  }),

  removeListing: defineRoute({
    ...LOGGED_ACTION,
    path: '/staff/listings/{id}/remove',
    summary: 'Remove a listing that is a draft or on sale. The seller reads the reason',
  }),

  listActions: defineRoute({
    method: 'GET',
    path: '/staff/actions',
    summary: 'List the actions of all staff, newest first',
    access: 'staff',
    query: pageQuerySchema.extend({ action: staffActionTypeSchema.optional() }),
    response: createPageSchema(staffActionSchema),
  }),
};
