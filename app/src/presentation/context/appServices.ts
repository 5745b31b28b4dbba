import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext } from 'react';
import type { AdSlot } from '../../domain/ads/adSlot';
import type { SessionStore } from '../../domain/session/sessionStore';
import type { Settings } from '../../domain/settings/settings';
import type { AppEnvironment } from './appEnvironment';

/** Components get these from `useServices`, and thunks as their extra argument. */
export interface AppServices extends AppEnvironment {
  api: ApiClient;
  adSlot: AdSlot;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  /** The device's locale when the app started. */
  deviceLocale: string;
  i18n: i18n;
  saveSettings: (settings: Settings) => Promise<void>;
}

export const ServicesContext = createContext<AppServices | null>(null);
