import { describe, expect, test } from 'vitest';
import { openSessionStore } from '../../../app/src/data/storage/keychainSessionStore';
import { readSettings } from '../../../app/src/data/storage/settingsStorage';
import { STORAGE_KEYS } from '../../../app/src/data/storage/storageKeys';
import { DEFAULT_SETTINGS, resolveLanguage } from '../../../app/src/domain/settings/settings';
import { createMemoryDevice } from './memoryDevice';

const SESSION = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };
const REFRESHED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

describe('the session store', () => {
  test('restores refreshed tokens and the user id after a restart', async () => {
    const device = createMemoryDevice();
    const store = await openSessionStore(device);
    await store.saveSession(SESSION);
    await store.writeTokens(REFRESHED_TOKENS);

    const restartedStore = await openSessionStore(device);

    expect(restartedStore.getSession()).toEqual({ userId: 'user-1', ...REFRESHED_TOKENS });
  });

  test('ignores a refresh that finishes after signing out', async () => {
    const device = createMemoryDevice();
    const store = await openSessionStore(device);
    await store.saveSession(SESSION);
    await store.clearTokens();

    await store.writeTokens(REFRESHED_TOKENS);

    expect(await device.keychain.readSecret()).toBeNull();
  });

  test('reports a keychain failure and starts as a guest', async () => {
    const device = createMemoryDevice();
    const failure = new Error('The keystore is locked');
    device.keychain.readSecret = () => Promise.reject(failure);

    const store = await openSessionStore(device);

    expect(store.getSession()).toBeNull();
    expect(device.recordedErrors).toEqual([failure]);
  });
});

describe('settings', () => {
  test.each([
    ['text that is not JSON', '{"theme', DEFAULT_SETTINGS],
    [
      'one invalid field',
      '{"language":"xx","theme":"dark"}',
      { language: 'system', theme: 'dark' },
    ],
  ])('take defaults for %s', async (_name, storedText, expected) => {
    const { storage } = createMemoryDevice();
    await storage.setItem(STORAGE_KEYS.settings, storedText);

    expect(await readSettings(storage)).toEqual(expected);
  });

  test.each([
    ['system', 'en-GB', 'en'],
    ['system', 'fr-FR', 'ja'],
    ['ja', 'en-US', 'ja'],
  ] as const)('the language %s on a device in %s is %s', (setting, deviceLocale, expected) => {
    expect(resolveLanguage(setting, deviceLocale)).toBe(expected);
  });
});
