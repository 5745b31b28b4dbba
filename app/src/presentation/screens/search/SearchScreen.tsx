import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.search')} />;
}
