import { Button, Skeleton, Stack } from '@mantine/core';
import { CircleAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { describeError } from './toasts';

const SKELETON_ROW_COUNT = 5;

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; isPaused: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} hint={t('offline.hint')} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('errors.loadFailed')}
        hint={describeError(query.error)}
        action={<Button onClick={() => query.refetch()}>{t('actions.retry')}</Button>}
      />
    );
  }
  return (
    <Stack role="status" aria-label={t('loading')} gap="sm">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={48} radius="sm" />
      ))}
    </Stack>
  );
}
