import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { DeviceServices } from '../../domain/device/deviceServices';
import { createCrashReporter } from './crashReporter';
import { keychain } from './keychain';
import { photoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { photoProcessor } from './photoProcessor';

export function createNativeDevice(): DeviceServices {
  return {
    photoPicker,
    photoProcessor,
    photoFileStore,
    keychain,
    storage: createAsyncStorage('gareichi'),
    crashReporter: createCrashReporter(),
    async shareLink({ title, url }) {
      await Share.open({ message: title, url, failOnCancel: false });
    },
    copyText(text) {
      Clipboard.setString(text);
      return Promise.resolve();
    },
    openSystemSettings: () => Linking.openSettings(),
    getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
