import { notificationRoutes, type UserNotification } from '@gareichi/core/api/notificationRoutes';
import { sendRequest } from '@gareichi/core/client/sendRequest';
import axios from 'axios';
import { openSessionStore } from '../../app/src/data/storage/keychainSessionStore';
import { readSettings } from '../../app/src/data/storage/settingsStorage';
import { resolveLanguage } from '../../app/src/domain/settings/settings';
import type { AppEnvironment } from '../../app/src/presentation/context/appEnvironment';

/** Uses the stored access token without refreshing it, so that only the app rotates tokens. */
export async function fetchNotifications({
  apiUrl,
  device,
}: AppEnvironment): Promise<UserNotification[]> {
  const sessionStore = await openSessionStore(device);
  const settings = await readSettings(device.storage);
  const caller = {
    accessToken: sessionStore.getSession()?.accessToken,
    language: resolveLanguage(settings.language, device.getDeviceLocale()),
  };
  const route = notificationRoutes.listNotifications;
  const page = await sendRequest(axios.create({ baseURL: apiUrl }), route, {}, caller);
  return route.response.parse(page).items;
}
