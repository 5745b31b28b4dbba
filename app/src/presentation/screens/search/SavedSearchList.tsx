import { searchRoutes, type SavedSearch } from '@gareichi/core/api/searchRoutes';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { MenuRow } from '../../components/common/MenuRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SwitchRow } from '../../components/form/SwitchRow';
import { PagedList } from '../../components/layout/PagedList';
import { Column, Row } from '../../components/layout/Stack';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/metrics';
import { useActiveFilters } from './useActiveFilters';

export function SavedSearchList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  const savedSearches = useApiInfiniteQuery(searchRoutes.listSavedSearches);

  return (
    <PagedList
      query={savedSearches}
      header={header}
      getItemKey={savedSearch => savedSearch.id}
      renderItem={savedSearch => <SavedSearchCard savedSearch={savedSearch} />}
      empty={
        <EmptyState
          icon={BellRing}
          title={t('saved.emptyTitle')}
          hint={t('saved.emptyHint')}
          action={{
            label: t('saved.search'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
          }}
        />
      }
    />
  );
}

function SavedSearchCard({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const cache = useApiCache();
  const showToast = useToast();
  const onError = useErrorToast();
  const { id, query, notify } = savedSearch;
  const filterText = useActiveFilters(query)
    .map(({ label }) => label)
    .join(' · ');
  const title = query.q ?? filterText;
  const invalidates = [searchRoutes.listSavedSearches];

  // Stays pending until the list has reloaded, so that the switch does not flick back.
  const update = useApiMutation(searchRoutes.updateSavedSearch, {
    onSuccess: () => cache.invalidateRoutes(invalidates),
    onError,
  });
  const creation = useApiMutation(searchRoutes.createSavedSearch, { invalidates, onError });
  const deletion = useApiMutation(searchRoutes.deleteSavedSearch, { invalidates });

  function deleteSearch(): void {
    const undoAction = {
      label: t('common:actions.undo'),
      onPress: () => creation.mutate({ body: { query, notify } }),
    };
    deletion
      .mutateAsync({ params: { id } })
      .then(() => showToast({ message: t('saved.deletedToast'), action: undoAction }), onError);
  }

  return (
    <Card style={styles.card}>
      <MenuRow
        icon={Search}
        label={title}
        description={query.q && filterText ? filterText : undefined}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search', params: query })}
      />
      <Divider />
      <Row gap="sm" style={styles.controls}>
        <Column grow>
          <SwitchRow
            label={t('saved.notify')}
            value={update.isPending ? update.variables.body.notify : notify}
            onChange={isOn => update.mutate({ params: { id }, body: { notify: isOn } })}
          />
        </Column>
        <IconButton
          variant="muted"
          icon={Trash}
          label={t('saved.delete', { description: title })}
          onPress={deleteSearch}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md, marginHorizontal: spacing.gutter, paddingVertical: 0 },
  controls: { marginRight: -spacing.md },
});
