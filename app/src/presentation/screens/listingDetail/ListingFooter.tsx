import type { Listing } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Stack';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { sizes } from '../../theme/metrics';
import { useDeleteListing } from '../sell/useDeleteListing';

interface ListingFooterProps {
  listing: Listing;
  isOwn: boolean;
}

export function ListingFooter({ listing, isOwn }: ListingFooterProps): ReactElement {
  if (isOwn && isListingEditable(listing.status)) {
    return <SellerActions listingId={listing.id} />;
  }
  if (listing.status === 'on_sale') {
    return <BuyButton listingId={listing.id} />;
  }
  return <SoldActions listing={listing} isOwn={isOwn} />;
}

function BuyButton({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listingDetail');
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();

  function openPurchase(): void {
    requireSignIn(() => navigation.navigate('Purchase', { listingId }));
  }

  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="muted" align="center">
          {t('buyOffline')}
        </AppText>
      )}
      <Button label={t('buy')} disabled={!isOnline} onPress={openPurchase} />
    </>
  );
}

function CopyButton({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listingDetail');
  const navigation = useAppNavigation();
  return (
    <Button
      grow
      variant="secondary"
      label={t('copy')}
      onPress={() => navigation.push('Sell', { copyListingId: listingId })}
    />
  );
}

function SellerActions({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation(['listingDetail', 'common']);
  const navigation = useAppNavigation();
  const { deleteListing, isPending } = useDeleteListing();
  return (
    <Row gap="sm">
      <IconButton
        icon={Trash}
        color="danger"
        label={t('common:actions.delete')}
        disabled={isPending}
        onPress={() => void deleteListing(listingId)}
      />
      <CopyButton listingId={listingId} />
      <Button
        grow
        label={t('edit')}
        onPress={() => navigation.push('Sell', { editListingId: listingId })}
      />
    </Row>
  );
}

function SoldActions({ listing, isOwn }: ListingFooterProps): ReactElement {
  const { t } = useTranslation('listingDetail');
  const navigation = useAppNavigation();
  const order = useApiQuery(
    orderRoutes.findListingOrder,
    { params: { id: listing.id } },
    { staleTimeMs: 0 },
  );
  const orderId = order.data?.orderId;

  function searchSimilarListings(): void {
    const params = { category: listing.categoryId, q: listing.bikeModel ?? undefined };
    navigation.popTo('Tabs', { screen: 'Search', params });
  }

  if (order.isLoading) {
    return <Skeleton height={sizes.button} radius="round" />;
  }
  return (
    <Row gap="sm">
      {isOwn && <CopyButton listingId={listing.id} />}
      {orderId ? (
        <Button
          grow
          label={t('openOrder')}
          onPress={() => navigation.navigate('TransactionRoom', { orderId })}
        />
      ) : (
        <Button grow variant="secondary" label={t('findSimilar')} onPress={searchSimilarListings} />
      )}
    </Row>
  );
}
