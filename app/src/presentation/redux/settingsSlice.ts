import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  selectors: {
    selectLanguageSetting: settings => settings.language,
    selectThemeSetting: settings => settings.theme,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectLanguageSetting, selectThemeSetting } = settingsSlice.selectors;
