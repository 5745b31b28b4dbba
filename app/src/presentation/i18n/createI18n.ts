import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@gareichi/core/i18n/language';
import { createInstance, type i18n } from 'i18next';
import { NAMESPACES } from './namespaces';

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: Object.keys(NAMESPACES),
    defaultNS: 'common',
    resources: {},
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  for (const [namespace, translations] of Object.entries(NAMESPACES)) {
    for (const resourceLanguage of LANGUAGES) {
      instance.addResourceBundle(resourceLanguage, namespace, translations[resourceLanguage]);
    }
  }
  return instance;
}
