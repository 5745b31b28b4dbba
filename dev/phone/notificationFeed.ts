import type { UserNotification } from '@gareichi/core/api/notificationRoutes';
import type { PushMessage } from '../../app/src/domain/device/pushGateway';

export type FetchNotifications = () => Promise<UserNotification[]>;

export interface NotificationFeed {
  /** Resolves to the unread notifications that arrived since the last call, oldest first. */
  fetchNewMessages(): Promise<PushMessage[]>;
}

/** The first successful fetch only records what already exists. */
export function createNotificationFeed(fetchNotifications: FetchNotifications): NotificationFeed {
  let knownIds: Set<string> | undefined;

  return {
    async fetchNewMessages() {
      const notifications = await fetchNotifications();
      const currentIds = new Set(notifications.map(({ id }) => id));
      const previousIds = knownIds ?? currentIds;
      knownIds = new Set([...previousIds, ...currentIds]);
      return notifications
        .filter(({ id, isRead }) => !isRead && !previousIds.has(id))
        .map(({ id, title, body }) => ({ id, title, body }))
        .reverse();
    },
  };
}
