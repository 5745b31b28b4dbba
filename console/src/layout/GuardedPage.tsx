import { Button } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/feedback/EmptyState';
import { useMe } from '../hooks/useMe';
import { canOpenSection, type ConsolePage } from './consolePage';

export function GuardedPage({ page }: { page: ConsolePage }): ReactNode {
  const { t } = useTranslation();
  const user = useMe();

  if (canOpenSection(user, page.section)) {
    return <page.Component />;
  }
  if (page.section === 'staff') {
    return (
      <EmptyState
        isPageHeading
        icon={Lock}
        title={t('access.staffTitle')}
        hint={t('access.staffHint')}
      />
    );
  }
  return (
    <EmptyState
      isPageHeading
      icon={Lock}
      title={t('access.traderTitle')}
      hint={t('access.traderHint')}
      action={
        <Button component={Link} to="/application">
          {t('access.traderAction')}
        </Button>
      }
    />
  );
}
