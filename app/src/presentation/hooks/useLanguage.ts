import type { Language } from '@gareichi/core/i18n/language';
import { resolveLanguage } from '../../domain/settings/settings';
import { useAppSelector } from '../redux/hooks';
import { selectLanguageSetting } from '../redux/settingsSlice';
import { useServices } from './useServices';

export function useLanguage(): Language {
  return resolveLanguage(useAppSelector(selectLanguageSetting), useServices().deviceLocale);
}
