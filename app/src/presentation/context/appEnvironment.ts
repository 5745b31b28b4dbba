import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { DeviceServices } from '../../domain/device/deviceServices';
import type { LinkConfig } from '../navigation/linking';

export interface InAppBrowserViewProps {
  url: string;
  /** Called with the address of every page that the view navigates to, redirects included. */
  onUrlChange: (url: string) => void;
  onLoadError: () => void;
}

/** The views and navigator settings that depend on the renderer. */
export interface PlatformUi {
  InAppBrowserView: ComponentType<InAppBrowserViewProps>;
  /** The text input used inside bottom sheets: `BottomSheetTextInput` on a phone. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** Overrides the options of every screen that is pushed over the tabs. */
  pushedScreenOptions?: NativeStackNavigationOptions;
  /** Replaces the paths that links may open, which on a phone are those of listings only. */
  linkConfig?: LinkConfig;
}

/** Everything that an entry point passes to `createApp`. */
export interface AppEnvironment {
  /** The origin of the API, without a trailing slash. */
  apiUrl: string;
  device: DeviceServices;
  ui: PlatformUi;
}
