import { searchRoutes, type SearchQuery } from '@gareichi/core/api/searchRoutes';
import { MAX_SAVED_SEARCH_COUNT } from '@gareichi/core/errors/reasons/search';
import { hashKey } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useErrorToast, useToast } from '../../hooks/useToast';

export function SaveSearchButton({ query }: { query: SearchQuery }): ReactElement {
  const { t } = useTranslation('search');
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const savedSearches = useApiQuery(searchRoutes.listSavedSearches, {
    query: { limit: MAX_SAVED_SEARCH_COUNT },
  });
  const creation = useApiMutation(searchRoutes.createSavedSearch, {
    invalidates: [searchRoutes.listSavedSearches],
    onSuccess: () => showToast({ message: t('saved.savedToast') }),
    onError: useErrorToast(),
  });
  const isSaved = savedSearches.data?.items.some(
    saved => hashKey([saved.query]) === hashKey([query]),
  );

  return (
    <Button
      variant="secondary"
      size="small"
      icon={isSaved ? Check : BellPlus}
      label={t(isSaved ? 'saved.saved' : 'saved.save')}
      disabled={isSaved}
      isLoading={creation.isPending}
      onPress={() =>
        requireSignIn(() => creation.mutate({ body: { query } }), { resumesAfterSignIn: true })
      }
    />
  );
}
