import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function LikedListings({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('myPage');
  const navigation = useAppNavigation();
  const listings = useApiInfiniteQuery(likeRoutes.listLikedListings);

  return (
    <ListingGrid
      query={listings}
      header={header}
      empty={
        <EmptyState
          icon={Heart}
          title={t('empty.likes.title')}
          hint={t('empty.likes.hint')}
          action={{
            label: t('browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      }
    />
  );
}
