import { z } from 'zod';
import { idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';

export const NOTIFICATION_KINDS = [
  'purchase',
  'payment',
  'shipping',
  'order',
  'message',
  'comment',
  'saved_search',
  'payout',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What opens when the reader taps a notification. */
const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('order'), orderId: z.string() }),
  z.object({ type: z.literal('listing'), listingId: z.string() }),
  z.object({ type: z.literal('saved_search'), savedSearchId: z.string() }),
  z.object({ type: z.literal('proceeds') }),
  z.object({ type: z.literal('bank_account') }),
  z.object({ type: z.literal('my_page') }),
]);
export type NotificationTarget = z.output<typeof notificationTargetSchema>;

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type UserNotification = z.output<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'List your notifications, newest first, in the requested language',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  getUnreadCount: defineRoute({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count your unread notifications',
    access: 'member',
    response: z.object({ unreadCount: z.number() }),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/{id}/read',
    summary: 'Mark one notification as read',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all your notifications as read',
    access: 'member',
    response: emptyResponseSchema,
  }),
};
