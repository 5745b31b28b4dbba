import type { Language } from '@gareichi/core/i18n/language';
import { useTranslation } from 'react-i18next';
import { toLanguage } from '../i18n/i18n';

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
