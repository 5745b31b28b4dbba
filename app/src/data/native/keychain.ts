import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../../domain/device/deviceServices';

const SERVICE_NAME = 'jp.gareichi.app.session';
const ACCOUNT_NAME = 'session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE_NAME });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: SERVICE_NAME,
      // Both options let a token refresh finish while the screen is locked, with no prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE_NAME}`);
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};
