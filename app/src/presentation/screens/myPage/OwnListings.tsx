import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import {
  OWN_LISTING_FILTERS,
  sellerRoutes,
  type OwnListingFilter,
} from '@gareichi/core/api/sellerRoutes';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import FilePen from 'lucide-react-native/icons/file-pen';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { ChipStrip } from '../../components/common/ChipStrip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { OrderList } from '../orders/OrderList';
import { DeviceDraftList } from '../sell/DeviceDraftList';
import { useDeviceDrafts } from '../sell/draftHooks';

const EMPTY_ICONS = { on_sale: Tag, draft: FilePen };

export function OwnListings({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('myPage');
  const language = useLanguage();
  const [status, setStatus] = useState<OwnListingFilter>('on_sale');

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
    </>
  );

  // Sold items are listed as orders, whose statuses show which ones still need shipping.
  return status === 'sold' ? (
    <OrderList role="seller" header={listHeader} />
  ) : (
    <UnsoldListings status={status} header={listHeader} />
  );
}

interface UnsoldListingsProps {
  status: Exclude<OwnListingFilter, 'sold'>;
  header: ReactNode;
}

function UnsoldListings({ status, header }: UnsoldListingsProps): ReactElement {
  const { t } = useTranslation('myPage');
  const navigation = useAppNavigation();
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

  function openListing({ id }: ListingSummary): void {
    if (status === 'draft') {
      navigation.navigate('Sell', { editListingId: id });
    } else {
      navigation.navigate('ListingDetail', { listingId: id });
    }
  }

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
      header={
        <>
          {header}
          {showsDeviceDrafts && <DeviceDraftList />}
        </>
      }
      empty={showsDeviceDrafts ? <></> : emptyState}
      onPressListing={openListing}
    />
  );
}
