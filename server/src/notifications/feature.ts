import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { fetchPage, mapPage } from '../database/pagination';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { sendMailJob, sendSmsJob } from './deliveryJobs';
import { notifications } from './tables';

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead));
}

export const notificationsFeature: Feature = {
  jobs: [sendMailJob, sendSmsJob],
  routes: [
    implementRoute(
      notificationRoutes.listNotifications,
      async ({ caller, query, language }, { db }) => {
        const page = await fetchPage(db.select().from(notifications), {
          where: eq(notifications.userId, caller.id),
          sequenceColumn: notifications.sequence,
          page: query,
        });
        return mapPage(page, row => ({
          ...row,
          title: row.title[language],
          body: row.body[language],
        }));
      },
    ),

    implementRoute(notificationRoutes.getUnreadCount, async ({ caller }, { db }) => ({
      unreadCount: await db.$count(notifications, isUnreadBy(caller.id)),
    })),

    implementRoute(notificationRoutes.markRead, async ({ caller, params }, { db }) => {
      await db
        .update(notifications)
        .set({ isRead: true })
        .where(and(isUnreadBy(caller.id), eq(notifications.id, params.id)));
      return {};
    }),

    implementRoute(notificationRoutes.markAllRead, async ({ caller }, { db }) => {
      await db.update(notifications).set({ isRead: true }).where(isUnreadBy(caller.id));
      return {};
    }),
  ],
};
