import type { Listing } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryView';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';

/** After a lost reply, the buyer who took `listing` can be this member. */
export function SoldOutcome({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('purchase');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const ownOrder = useApiQuery(
    orderRoutes.findListingOrder,
    { params: { id: listing.id } },
    { staleTimeMs: 0 },
  );

  if (!ownOrder.isSuccess || ownOrder.fetchStatus !== 'idle') {
    return <QueryFallback query={ownOrder} />;
  }
  const { orderId } = ownOrder.data;
  if (orderId !== null) {
    return (
      <EmptyState
        icon={PackageCheck}
        tone="success"
        title={t('alreadyBought')}
        hint={t('alreadyBoughtHint')}
        action={{
          label: t('openOrder'),
          onPress: () => navigation.replace('TransactionRoom', { orderId }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={PackageX}
      tone="warning"
      title={REASONS.just_sold[language]}
      hint={t('soldHint')}
      action={{
        label: t('findOthers'),
        onPress: () =>
          navigation.popTo('Tabs', { screen: 'Search', params: { category: listing.categoryId } }),
      }}
    />
  );
}
