import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import {
  OWN_LISTING_FILTERS,
  sellerRoutes,
  type OwnListingFilter,
} from '@gareichi/core/api/sellerRoutes';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import FilePen from 'lucide-react-native/icons/file-pen';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { ChipStrip } from '../../components/common/ChipStrip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useErrorToast } from '../../hooks/useToast';
import { DeviceDraftList } from '../sell/DeviceDraftList';
import { useDeviceDrafts } from '../sell/draftHooks';

const EMPTY_ICONS = { on_sale: Tag, sold: PackageCheck, draft: FilePen };

export function OwnListings({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('myPage');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<OwnListingFilter>('on_sale');
  const listings = useApiInfiniteQuery(
    sellerRoutes.listOwnListings,
    { query: { status } },
    { staleTimeMs: 0 },
  );
  const deviceDrafts = useDeviceDrafts();
  const showsDeviceDrafts = status === 'draft' && deviceDrafts.length > 0;
  // A server draft that is being edited on this device is listed once, as the device's draft.
  const items = showsDeviceDrafts
    ? listings.items.filter(({ id }) => !deviceDrafts.some(draft => draft.listingId === id))
    : listings.items;
  const orderLookup = useApiMutation(orderRoutes.findListingOrder, {
    onSuccess({ orderId }, { params }) {
      if (orderId === null) {
        navigation.navigate('ListingDetail', { listingId: params.id });
      } else {
        navigation.navigate('TransactionRoom', { orderId });
      }
    },
    onError: useErrorToast(),
  });

  function openListing({ id }: ListingSummary): void {
    switch (status) {
      case 'draft':
        return navigation.navigate('Sell', { editListingId: id });
      case 'on_sale':
        return navigation.navigate('ListingDetail', { listingId: id });
      case 'sold':
        return orderLookup.mutate({ params: { id } });
    }
  }

  const listHeader = (
    <>
      {header}
      <ChipStrip>
        {OWN_LISTING_FILTERS.map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={filter === 'sold' ? t('soldFilter') : LISTING_STATUS_LABELS[filter][language]}
            isSelected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </ChipStrip>
      {showsDeviceDrafts && <DeviceDraftList />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[status]}
      title={t(`empty.${status}.title`)}
      hint={t(`empty.${status}.hint`)}
      action={{ label: t('sell'), onPress: () => navigation.navigate('Sell') }}
    />
  );

  return (
    <ListingGrid
      query={{ ...listings, items }}
      header={listHeader}
      empty={showsDeviceDrafts ? <></> : emptyState}
      onPressListing={openListing}
    />
  );
}
