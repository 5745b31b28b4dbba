import { isRetryableError } from '@gareichi/core/client/apiError';
import { subscribeToResume } from './data/api/connectivity';
import { createDictionarySync } from './domain/dictionary/syncDictionary';
import { toError } from './domain/toError';
import type { AppServices } from './presentation/context/appServices';
import { dictionaryLoaded } from './presentation/redux/dictionarySlice';
import type { AppStore } from './presentation/redux/store';

/** Keeps the dictionary on the device current, so that suggestions work offline. */
export function startDictionarySync({ api, device }: AppServices, store: AppStore): void {
  const syncDictionary = createDictionarySync(api, device.storage, dictionary =>
    store.dispatch(dictionaryLoaded(dictionary)),
  );

  function refreshDictionary(): void {
    syncDictionary().catch((error: unknown) => {
      if (!isRetryableError(error)) {
        device.crashReporter.recordError(toError(error));
      }
    });
  }

  refreshDictionary();
  subscribeToResume(refreshDictionary);
}
