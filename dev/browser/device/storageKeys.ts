/** The localStorage key of the keychain's secret. Browser tests write it to start signed in. */
export const KEYCHAIN_STORAGE_KEY = 'keychain';
