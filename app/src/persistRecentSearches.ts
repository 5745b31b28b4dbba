import { z } from 'zod';
import { STORAGE_KEYS } from './data/storage/storageKeys';
import { parseStoredJson } from './domain/parseStoredJson';
import { toError } from './domain/toError';
import type { AppServices } from './presentation/context/appServices';
import {
  recentSearchesLoaded,
  selectRecentSearches,
} from './presentation/redux/recentSearchesSlice';
import type { AppStore } from './presentation/redux/store';

/** Restores the recent searches, and stores them again whenever they change. */
export async function persistRecentSearches(
  { device }: AppServices,
  store: AppStore,
): Promise<void> {
  const text = await device.storage.getItem(STORAGE_KEYS.recentSearches).catch(() => null);
  let storedSearches = parseStoredJson(z.array(z.string()), text) ?? [];
  store.dispatch(recentSearchesLoaded(storedSearches));

  store.subscribe(() => {
    const searches = selectRecentSearches(store.getState());
    if (searches !== storedSearches) {
      storedSearches = searches;
      device.storage
        .setItem(STORAGE_KEYS.recentSearches, JSON.stringify(searches))
        .catch((error: unknown) => device.crashReporter.recordError(toError(error)));
    }
  });
}
