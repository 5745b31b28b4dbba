import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { DeviceServices } from '../device/deviceServices';
import type { DraftActivity } from './draftActivitySlice';
import type { DraftsById } from './draftsSlice';

export interface DraftState {
  drafts: DraftsById;
  draftActivity: DraftActivity;
}

/** What the draft logic needs from the app. */
export interface DraftContext {
  store: {
    getState(): DraftState;
    dispatch(action: UnknownAction): unknown;
    subscribe(listener: () => void): unknown;
  };
  api: ApiClient;
  device: Pick<
    DeviceServices,
    'storage' | 'photoPicker' | 'photoProcessor' | 'photoFileStore' | 'crashReporter'
  >;
  /** The member whose tokens `api` sends, or `null` for a guest. */
  getUserId: () => string | null;
  isOnline: () => boolean;
  /** The delay before the first retry of a request. It doubles for each further retry. */
  firstRetryDelayMs: number;
}
