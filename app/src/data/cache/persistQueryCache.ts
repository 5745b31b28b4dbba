import { DAY_MS } from '@gareichi/core/calendar/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../../package.json';
import type { DeviceServices } from '../../domain/device/deviceServices';
import { STORAGE_KEYS } from '../storage/storageKeys';
import { trimPersistedCache } from './trimPersistedCache';

/** Restores the queries that a guest may read, and stores them again whenever they change. */
export async function persistQueryCache(
  queryClient: QueryClient,
  { storage, crashReporter }: Pick<DeviceServices, 'storage' | 'crashReporter'>,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEYS.queryCache,
    serialize: client => JSON.stringify(trimPersistedCache(client)),
  });
  // Another version of the app may expect other response shapes.
  const options = { queryClient, persister, buster: appVersion };

  await persistQueryClientRestore({ ...options, maxAge: 7 * DAY_MS }).catch(() =>
    crashReporter.addBreadcrumb('Discarded an unreadable query cache'),
  );
  // Restored results show at once and are refetched on first use.
  await queryClient.invalidateQueries();

  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPublic === true && query.state.data !== undefined,
    },
  });
}
