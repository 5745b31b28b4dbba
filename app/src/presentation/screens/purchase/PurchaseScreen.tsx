import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../components/layout/QueryFallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMe } from '../../hooks/useMe';
import type { StackScreenProps } from '../../navigation/types';
import { PurchaseForm } from './PurchaseForm';
import { SoldOutcome } from './SoldOutcome';

export function PurchaseScreen({ route }: StackScreenProps<'Purchase'>): ReactElement {
  const { t } = useTranslation('purchase');
  const listing = useApiQuery(listingRoutes.getListing, { params: { id: route.params.listingId } });
  const addresses = useApiQuery(addressRoutes.listAddresses);
  const caps = useApiQuery(orderRoutes.getPaymentCaps);
  const me = useMe();

  if (!listing.data || !addresses.data || !caps.data || !me.data) {
    const unresolvedQuery = [listing, addresses, caps].find(query => !query.data) ?? me;
    return <QueryFallbackScreen title={t('title')} query={unresolvedQuery} />;
  }
  if (listing.data.status === 'reserved' || listing.data.status === 'sold') {
    return (
      <Screen title={t('title')}>
        <SoldOutcome listing={listing.data} />
      </Screen>
    );
  }
  return (
    <PurchaseForm
      listing={listing.data}
      addresses={addresses.data.items}
      caps={caps.data}
      buyer={me.data}
    />
  );
}
