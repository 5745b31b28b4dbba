import type { FetchStatus } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';

/** The part of a TanStack Query result that explains why it has no data. */
export interface QueryStatus {
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('offline.title')}
        hint={t('offline.hint')}
      />
    );
  }
  if (query.fetchStatus === 'idle' && query.error !== null) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {skeleton}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, also when it is stale, and otherwise the reason that there is none. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
