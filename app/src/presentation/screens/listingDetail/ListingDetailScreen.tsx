import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import { PUBLIC_LISTING_STATUSES } from '@gareichi/core/listings/listingRules';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { ListingContent } from '../../components/listing/ListingContent';
import { MemberRow } from '../../components/member/MemberRow';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShareListing } from '../../hooks/useShareListing';
import { useUserId } from '../../hooks/useUserId';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { useOpenReport } from '../report/useOpenReport';
import { CommentsCard } from './CommentsCard';
import { LikeButton } from './LikeButton';
import { ListingFooter } from './ListingFooter';
import { ListingQueryView } from './ListingQueryView';
import { useGridCacheSync } from './useGridCacheSync';

export function ListingDetailScreen({ route }: StackScreenProps<'ListingDetail'>): ReactElement {
  const { t } = useTranslation('listingDetail');
  // The item may be sold at any moment, so every visit refetches it.
  const query = useApiQuery(
    listingRoutes.getListing,
    { params: { id: route.params.listingId } },
    { staleTimeMs: 0 },
  );
  useGridCacheSync(query.isSuccess && query.isFetchedAfterMount ? query.data : undefined);

  return (
    <ListingQueryView title={t('title')} query={query} skeleton={<DetailSkeleton />}>
      {listing => <ListingDetail key={listing.id} listing={listing} />}
    </ListingQueryView>
  );
}

function ListingDetail({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listingDetail');
  const navigation = useAppNavigation();
  const cache = useApiCache();
  const shareListing = useShareListing();
  const openReport = useOpenReport();
  const isOwn = useUserId() === listing.sellerId;
  const isPublic = PUBLIC_LISTING_STATUSES.includes(listing.status);

  function openComments(): void {
    navigation.push('Comments', { listingId: listing.id });
  }

  return (
    <Screen
      title={t('title')}
      headerRight={
        isPublic && (
          <IconButton icon={Share} label={t('share')} onPress={() => shareListing(listing)} />
        )
      }
      body="scroll"
      background="surface"
      onRefresh={() =>
        cache.invalidateRoutes([listingRoutes.getListing, commentRoutes.listComments])
      }
      footer={<ListingFooter listing={listing} isOwn={isOwn} />}
    >
      <ListingContent
        listing={listing}
        summaryFooter={
          isPublic && (
            <Row gap="sm" wrap>
              <LikeButton listing={listing} />
              <Chip icon={MessageCircle} label={t('comment')} onPress={openComments} />
            </Row>
          )
        }
      >
        <Card title={t('seller')}>
          <MemberRow member={listing.seller} />
        </Card>
        {isPublic && <CommentsCard listing={listing} onOpenComments={openComments} />}
        {!isOwn && listing.status === 'on_sale' && (
          <Notice icon={ShieldCheck} title={t('escrowTitle')} message={t('escrowMessage')} />
        )}
        {!isOwn && isPublic && (
          <Button
            variant="text"
            size="small"
            icon={Flag}
            label={t('report')}
            onPress={() => openReport({ targetType: 'listing', targetId: listing.id })}
          />
        )}
      </ListingContent>
    </Screen>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <Column gap="md" style={styles.skeleton}>
      <Skeleton height="square" radius="card" />
      <Skeleton width={120} height={38} radius="round" />
      <Skeleton height={22} />
      <Skeleton width="60%" />
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.gutter } });
