import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@gareichi/core/i18n/language';
import { z } from 'zod';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** An invalid field takes its default without discarding the others. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  theme: z.enum(THEME_SETTINGS).catch('system'),
});
export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { language: 'system', theme: 'system' };

export function resolveLanguage(setting: LanguageSetting, deviceLocale: string): Language {
  const languageCode = setting === 'system' ? deviceLocale.split('-')[0] : setting;
  return LANGUAGES.find(language => language === languageCode) ?? DEFAULT_LANGUAGE;
}
