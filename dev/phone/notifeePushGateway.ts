import { SECOND_MS } from '@gareichi/core/calendar/durations';
import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import type { PushGateway } from '../../app/src/domain/device/pushGateway';
import { createNotificationFeed, type FetchNotifications } from './notificationFeed';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Polls the notification list while the app runs and shows new entries as local notifications. */
export function createNotifeePushGateway(fetchNotifications: FetchNotifications): PushGateway {
  // A tap only opens the app, but Notifee logs a warning when no handler is registered.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },

    onMessage(handler) {
      const feed = createNotificationFeed(fetchNotifications);
      let isSubscribed = true;

      async function pollFeed(): Promise<void> {
        try {
          const messages = await feed.fetchNewMessages();
          if (isSubscribed) {
            messages.forEach(handler);
          }
        } catch (error) {
          console.info(`Notification poll failed; retrying in ${POLL_INTERVAL_MS} ms`, error);
        }
      }

      void pollFeed();
      const intervalId = setInterval(() => void pollFeed(), POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(intervalId);
      };
    },

    async showLocal(message) {
      const channelId = await notifee.createChannel({
        id: 'activity',
        name: 'Gareichi',
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        ...message,
        android: { channelId, smallIcon: 'ic_launcher_foreground', pressAction: { id: 'default' } },
      });
    },
  };
}
