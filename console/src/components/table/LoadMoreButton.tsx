import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { describeError } from '../feedback/toasts';

export function LoadMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <Stack align="center" gap="xs">
        {query.isFetchNextPageError && (
          <Text role="alert" c="red">
            {describeError(query.error)}
          </Text>
        )}
        <Button
          variant="light"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          {t('actions.loadMore')}
        </Button>
      </Stack>
    )
  );
}
