import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { dictionarySchema, type Dictionary } from '@gareichi/core/dictionary/dictionary';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../device/deviceServices';
import { parseStoredJson } from '../parseStoredJson';

export const DICTIONARY_STORAGE_KEY = 'dictionary';

/**
 * Returns a function that restores the stored dictionary and then downloads the server's, if its
 * version differs. `onLoad` receives each.
 */
export function createDictionarySync(
  api: ApiClient,
  storage: KeyValueStorage,
  onLoad: (dictionary: Dictionary) => void,
): () => Promise<void> {
  const runExclusively = pLimit(1);
  let dictionary: Dictionary | null = null;

  async function syncDictionary(): Promise<void> {
    if (dictionary === null) {
      dictionary = parseStoredJson(dictionarySchema, await storage.getItem(DICTIONARY_STORAGE_KEY));
      if (dictionary !== null) {
        onLoad(dictionary);
      }
    }
    const { version } = await api.call(searchRoutes.getDictionaryVersion);
    if (version !== dictionary?.version) {
      dictionary = await api.call(searchRoutes.getDictionary);
      onLoad(dictionary);
      await storage.setItem(DICTIONARY_STORAGE_KEY, JSON.stringify(dictionary));
    }
  }

  return () => runExclusively(syncDictionary);
}
