import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import {
  CATEGORY_IDS,
  CATEGORY_LABELS,
  type CategoryId,
} from '@gareichi/core/listings/listingOptions';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AD_INTERVAL } from '../../../domain/ads/adSlot';
import { useFeedAds } from '../../components/ads/useFeedAds';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipStrip } from '../../components/common/ChipStrip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { CATEGORY_ICONS } from '../../components/listing/categoryIcons';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenSell } from '../../hooks/useOpenSell';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { HomeHeader } from './HomeHeader';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'search']);
  const language = useLanguage();
  const openSell = useOpenSell();
  const [category, setCategory] = useState<CategoryId>();
  const feed = useApiInfiniteQuery(searchRoutes.searchListings, { query: { category } });
  const { renderAd, refreshAds } = useFeedAds();

  const listHeader = (
    <>
      <ChipStrip>
        <Chip
          role="radio"
          label={t('search:filters.any')}
          isSelected={category === undefined}
          onPress={() => setCategory(undefined)}
        />
        {CATEGORY_IDS.map(id => (
          <Chip
            key={id}
            role="radio"
            icon={CATEGORY_ICONS[id]}
            label={CATEGORY_LABELS[id][language]}
            isSelected={id === category}
            onPress={() => setCategory(id)}
          />
        ))}
      </ChipStrip>
      {renderAd(0)}
      <Row style={styles.sectionHeader}>
        <AppText role="heading" variant="section" style={styles.sectionTitle}>
          {category
            ? t('newestInCategory', { category: CATEGORY_LABELS[category][language] })
            : t('newest')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('refine')}
          onPress={() =>
            navigation.navigate('Search', {
              category,
              sort: 'newest',
              initialAction: 'openFilters',
            })
          }
        />
      </Row>
    </>
  );

  return (
    <Screen
      body="fixed"
      header={
        <HomeHeader
          onPressSearch={() => navigation.navigate('Search', { initialAction: 'focusInput' })}
        />
      }
    >
      <ListingGrid
        query={feed}
        header={listHeader}
        // Slot 0 is the banner in the header.
        insertedRow={{ interval: AD_INTERVAL, render: insertIndex => renderAd(insertIndex + 1) }}
        onRefresh={() => Promise.all([feed.refetch(), refreshAds()])}
        empty={
          <EmptyState
            icon={PackageOpen}
            title={t('emptyTitle')}
            hint={t('emptyHint')}
            action={{ label: t('sell'), onPress: openSell }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingLeft: spacing.gutter },
  sectionTitle: { flex: 1 },
});
