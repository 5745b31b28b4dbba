import {
  resolveLanguage,
  type LanguageSetting,
  type ThemeSetting,
} from '../../domain/settings/settings';
import { settingsChanged } from './settingsSlice';
import type { AppThunk } from './store';

export function changeTheme(setting: ThemeSetting): AppThunk {
  return (dispatch, getState, { saveSettings }) => {
    dispatch(settingsChanged({ theme: setting }));
    void saveSettings(getState().settings);
  };
}

export function changeLanguage(setting: LanguageSetting): AppThunk {
  return (dispatch, getState, { deviceLocale, i18n, queryClient, saveSettings }) => {
    const language = resolveLanguage(setting, deviceLocale);
    dispatch(settingsChanged({ language: setting }));
    void saveSettings(getState().settings);
    void i18n.changeLanguage(language);
    // Responses such as notifications are written in the language of the request.
    void queryClient.invalidateQueries();
  };
}
