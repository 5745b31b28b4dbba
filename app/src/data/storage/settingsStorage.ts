import type { KeyValueStorage } from '../../domain/device/deviceServices';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings/settings';
import { STORAGE_KEYS } from './storageKeys';

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const text = await storage.getItem(STORAGE_KEYS.settings).catch(() => null);
  return parseStoredJson(settingsSchema, text) ?? DEFAULT_SETTINGS;
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEYS.settings, JSON.stringify(settings));
}
