import { Button } from '@mantine/core';
import { CircleAlert, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { EmptyState } from '../components/feedback/EmptyState';
import { useMe } from '../hooks/useMe';
import { PAGES } from '../pages';
import { canOpenSection } from './consolePage';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isPageHeading
      icon={SearchX}
      title={t('errors.notFoundTitle')}
      hint={t('errors.notFoundHint')}
    />
  );
}

/** Opens the first page that the user's role allows. */
export function HomeRedirect(): ReactNode {
  const user = useMe();
  const homePage = PAGES.find(page => canOpenSection(user, page.section));
  return homePage ? <Navigate to={homePage.path} replace /> : <NotFoundPage />;
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isPageHeading
      icon={CircleAlert}
      title={t('errors.crashTitle')}
      hint={t('errors.crashHint')}
      action={<Button onClick={() => window.location.reload()}>{t('actions.retry')}</Button>}
    />
  );
}
