import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Config from 'react-native-config';
import { createNativeDevice } from './data/native/createNativeDevice';
import type { AppEnvironment } from './presentation/context/appEnvironment';
import { InAppBrowserView } from './presentation/native/InAppBrowserView';

export function createNativeEnvironment(): AppEnvironment {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in app/.env.debug or app/.env.release');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/$/, ''),
    device: createNativeDevice(),
    ui: { InAppBrowserView, SheetTextInput: BottomSheetTextInput },
  };
}
