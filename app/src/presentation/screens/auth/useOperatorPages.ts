import { configRoutes } from '@gareichi/core/api/configRoutes';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useApi } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface OperatorPages {
  openLegalPage: (page: (typeof LEGAL_PAGES)[number]) => void;
  openTraderRegistration: () => void;
}

/** Returns functions that open the operator's web pages in the in-app browser. */
export function useOperatorPages(): OperatorPages {
  const { t } = useTranslation('auth');
  const api = useApi();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();

  function openPage(url: string, title: string): void {
    navigation.navigate('InAppBrowser', { url, title });
  }

  return {
    openLegalPage(page) {
      api
        .call(configRoutes.getConfig)
        .then(config => openPage(config[`${page}Url`], t(`legal.${page}`)), showErrorToast);
    },
    openTraderRegistration: () =>
      openPage(`/console/application?lang=${language}`, t('registerAsTrader')),
  };
}
