import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@gareichi/core/i18n/language';
import { createInstance } from 'i18next';
import { STORAGE_KEYS } from '../storageKeys';
import { NAMESPACES } from './namespaces';

export function toLanguage(languageTag: string): Language {
  return LANGUAGES.find(language => languageTag.startsWith(language)) ?? DEFAULT_LANGUAGE;
}

/** The app passes its own language as `?lang=` when it opens the console. */
function detectLanguage(): Language {
  return toLanguage(
    new URLSearchParams(window.location.search).get('lang') ??
      localStorage.getItem(STORAGE_KEYS.language) ??
      navigator.language,
  );
}

function collectResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language]]),
  );
}

export const i18n = createInstance();

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
  localStorage.setItem(STORAGE_KEYS.language, language);
});

void i18n.init({
  lng: detectLanguage(),
  defaultNS: 'common',
  resources: { ja: collectResources('ja'), en: collectResources('en') },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return toLanguage(i18n.language);
}
