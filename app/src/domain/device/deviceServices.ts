import type { PhotoFileStore, PhotoPicker, PhotoProcessor } from './photoServices';
import type { PushGateway } from './pushGateway';

/** Holds one secret in the iOS keychain or the Android keystore. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Neither method throws. Callers pass no tokens or personal data. */
export interface CrashReporter {
  recordError(error: Error): void;
  addBreadcrumb(message: string): void;
}

/** What the app needs from the device. An entry point builds these and passes them to the app. */
export interface DeviceServices {
  photoPicker: PhotoPicker;
  photoProcessor: PhotoProcessor;
  photoFileStore: PhotoFileStore;
  keychain: Keychain;
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  pushGateway?: PushGateway;
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Returns a BCP 47 tag such as `ja-JP`. */
  getDeviceLocale: () => string;
}
