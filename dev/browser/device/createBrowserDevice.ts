import type {
  DeviceServices,
  KeyValueStorage,
} from '../../../app/src/domain/device/deviceServices';
import { createPhotoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { photoProcessor } from './photoProcessor';
import { KEYCHAIN_STORAGE_KEY } from './storageKeys';

const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  // The executor turns a QuotaExceededError into a rejection.
  setItem: (key, value) => new Promise(resolve => resolve(localStorage.setItem(key, value))),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

export function createBrowserDevice(): DeviceServices {
  return {
    photoPicker,
    photoProcessor,
    photoFileStore: createPhotoFileStore(),
    storage,
    keychain: {
      readSecret: () => storage.getItem(KEYCHAIN_STORAGE_KEY),
      writeSecret: secret => storage.setItem(KEYCHAIN_STORAGE_KEY, secret),
      deleteSecret: () => storage.removeItem(KEYCHAIN_STORAGE_KEY),
    },
    crashReporter: {
      recordError: error => console.error(error),
      addBreadcrumb: message => console.debug(message),
    },
    shareLink({ title, url }) {
      prompt(title, url);
      return Promise.resolve();
    },
    copyText: text => navigator.clipboard.writeText(text),
    openSystemSettings() {
      alert("A phone opens the app's settings here. Use the browser's site settings instead.");
      return Promise.resolve();
    },
    getDeviceLocale: () => navigator.language,
  };
}
