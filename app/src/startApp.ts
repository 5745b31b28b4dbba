import { createApiClient } from '@gareichi/core/client/apiClient';
import { NetworkError } from '@gareichi/core/client/apiError';
import axios from 'axios';
import { createHouseAdSlot } from './data/ads/houseAdSlot';
import { recheckConnectivity, watchConnectivity } from './data/api/connectivity';
import { describeFailedCall } from './data/api/describeFailedCall';
import { createQueryClient } from './data/cache/createQueryClient';
import { persistQueryCache } from './data/cache/persistQueryCache';
import { openSessionStore } from './data/storage/keychainSessionStore';
import { readSettings, writeSettings } from './data/storage/settingsStorage';
import type { DraftService } from './domain/drafts/draftService';
import { resolveLanguage } from './domain/settings/settings';
import { toError } from './domain/toError';
import { persistRecentSearches } from './persistRecentSearches';
import type { AppEnvironment } from './presentation/context/appEnvironment';
import type { AppServices } from './presentation/context/appServices';
import { createI18n } from './presentation/i18n/createI18n';
import { expireSession } from './presentation/redux/sessionThunks';
import { selectLanguageSetting } from './presentation/redux/settingsSlice';
import { createAppStore, type AppStore } from './presentation/redux/store';
import { startDictionarySync } from './startDictionarySync';
import { startDraftService } from './startDraftService';

export interface AppRuntime {
  services: AppServices;
  store: AppStore;
  draftService: DraftService;
}

/** Restores what the device has stored and connects the data layer to the Redux store. */
export async function startApp(environment: AppEnvironment): Promise<AppRuntime> {
  const { apiUrl, device } = environment;
  watchConnectivity(apiUrl);

  const queryClient = createQueryClient();
  const [sessionStore, settings] = await Promise.all([
    openSessionStore(device),
    readSettings(device.storage),
    persistQueryCache(queryClient, device),
  ]);
  const deviceLocale = device.getDeviceLocale();

  const api = createApiClient({
    http: axios.create({ baseURL: apiUrl }),
    tokenStore: sessionStore,
    getLanguage: () => resolveLanguage(selectLanguageSetting(store.getState()), deviceLocale),
    onSessionExpired: () => store.dispatch(expireSession()),
    onCallFailed(route, error) {
      device.crashReporter.addBreadcrumb(describeFailedCall(route, error));
      if (error instanceof NetworkError) {
        recheckConnectivity();
      }
    },
  });

  const services: AppServices = {
    ...environment,
    api,
    adSlot: createHouseAdSlot(api),
    queryClient,
    sessionStore,
    deviceLocale,
    i18n: await createI18n(resolveLanguage(settings.language, deviceLocale)),
    saveSettings: newSettings =>
      writeSettings(device.storage, newSettings).catch((error: unknown) =>
        device.crashReporter.recordError(toError(error)),
      ),
  };
  const store: AppStore = createAppStore(services, {
    session: { userId: sessionStore.getSession()?.userId ?? null, isExpired: false },
    settings,
  });

  await persistRecentSearches(services, store);
  startDictionarySync(services, store);
  return { services, store, draftService: await startDraftService(services, store) };
}
