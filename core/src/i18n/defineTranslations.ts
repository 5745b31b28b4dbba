import type { Language } from './language';

interface Texts {
  [key: string]: string | Texts;
}

/** Declares a namespace. A key that only one language has is a compile error. */
export function defineTranslations<Namespace extends Texts>(translations: {
  ja: Namespace;
  en: NoInfer<Namespace>;
}): Record<Language, Namespace> {
  return translations;
}
