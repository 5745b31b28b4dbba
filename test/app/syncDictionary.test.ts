import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { NetworkError } from '@gareichi/core/client/apiError';
import type { Dictionary } from '@gareichi/core/dictionary/dictionary';
import { expect, test } from 'vitest';
import {
  createDictionarySync,
  DICTIONARY_STORAGE_KEY,
} from '../../app/src/domain/dictionary/syncDictionary';
import { createClient } from '../support/members';
import { startSuiteServer } from '../support/startSuiteServer';
import { MemoryDevice } from './drafts/support/memoryDevice';

const guest = createClient(await startSuiteServer());
const serverDictionary = await guest.call(searchRoutes.getDictionary);

/** Prepares a sync on a device that holds an empty dictionary of `storedVersion`. */
function prepareSync(api: ApiClient, storedVersion: number) {
  const storedDictionary: Dictionary = {
    version: storedVersion,
    makers: [],
    models: [],
    terms: [],
  };
  const device = new MemoryDevice();
  device.storedValues.set(DICTIONARY_STORAGE_KEY, JSON.stringify(storedDictionary));
  const { storage } = device.createServices(() => Promise.resolve());
  const loadedDictionaries: Dictionary[] = [];
  const syncDictionary = createDictionarySync(api, storage, dictionary =>
    loadedDictionaries.push(dictionary),
  );
  return { storedDictionary, storage, loadedDictionaries, syncDictionary };
}

test('the stored dictionary loads without a connection', async () => {
  const offlineApi = { call: () => Promise.reject(new NetworkError('offline')) };
  const { syncDictionary, loadedDictionaries, storedDictionary } = prepareSync(offlineApi, 1);
  await expect(syncDictionary()).rejects.toThrow(NetworkError);
  expect(loadedDictionaries).toEqual([storedDictionary]);
});

test('a current dictionary is not downloaded again', async () => {
  const { syncDictionary, loadedDictionaries, storedDictionary } = prepareSync(
    guest,
    serverDictionary.version,
  );
  await syncDictionary();
  expect(loadedDictionaries).toEqual([storedDictionary]);
});

test('an outdated dictionary is replaced on the device', async () => {
  const { syncDictionary, storage } = prepareSync(guest, serverDictionary.version - 1);
  await syncDictionary();
  expect(await storage.getItem(DICTIONARY_STORAGE_KEY)).toBe(JSON.stringify(serverDictionary));
});
