import { searchRoutes, type SearchQuery } from '@gareichi/core/api/searchRoutes';
import { hasCriteria } from '@gareichi/core/search/hasCriteria';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AD_INTERVAL } from '../../../domain/ads/adSlot';
import { useFeedAds } from '../../components/ads/useFeedAds';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { spacing } from '../../theme/metrics';
import { SaveSearchButton } from './SaveSearchButton';

interface SearchResultsProps {
  query: SearchQuery;
  onClearFilters: () => void;
}

export function SearchResults({ query, onClearFilters }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const results = useApiInfiniteQuery(searchRoutes.searchListings, { query });
  const { renderAd } = useFeedAds();

  return (
    <ListingGrid
      query={results}
      header={
        hasCriteria(query) && (
          <View style={styles.header}>
            <SaveSearchButton query={query} />
          </View>
        )
      }
      insertedRow={{ interval: AD_INTERVAL, render: renderAd }}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('emptyTitle')}
          hint={t('emptyHint')}
          action={{ label: t('clearFilters'), onPress: onClearFilters }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
