import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { draftActivitySlice } from '../../domain/drafts/draftActivitySlice';
import { draftsSlice } from '../../domain/drafts/draftsSlice';
import type { AppServices } from '../context/appServices';
import { dictionarySlice } from './dictionarySlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  dictionarySlice,
  draftActivitySlice,
  draftsSlice,
  recentSearchesSlice,
  sessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(
  services: AppServices,
  preloadedState: Partial<RootState>,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
}
