import { sellerRoutes, type SellerProfile } from '@gareichi/core/api/sellerRoutes';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tabs } from '../../components/common/Tabs';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useUserId } from '../../hooks/useUserId';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { SellerMenu } from './SellerMenu';
import { SellerSummary } from './SellerSummary';
import { SellerDisclosure, SellerListings, SellerRatings } from './sellerTabs';

const TAB_VIEWS = {
  listings: SellerListings,
  ratings: SellerRatings,
  disclosure: SellerDisclosure,
};

export function SellerScreen({ route }: StackScreenProps<'Seller'>): ReactElement {
  const { t } = useTranslation('seller');
  const isSelf = useUserId() === route.params.userId;
  const query = useApiQuery(sellerRoutes.getSeller, { params: { id: route.params.userId } });

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerRight={query.data && !isSelf && <SellerMenu seller={query.data} />}
    >
      <QueryView query={query}>{seller => <SellerPage seller={seller} />}</QueryView>
    </Screen>
  );
}

function SellerPage({ seller }: { seller: SellerProfile }): ReactElement {
  const { t } = useTranslation('seller');
  const [tab, setTab] = useState<keyof typeof TAB_VIEWS>('listings');
  const tabOptions = getOptionIds(TAB_VIEWS)
    .filter(value => value !== 'disclosure' || seller.type === 'trader')
    .map(value => ({ value, label: t(`tabs.${value}`) }));
  const TabView = TAB_VIEWS[tab];

  return (
    <TabView
      userId={seller.id}
      header={
        <View style={styles.header}>
          <SellerSummary seller={seller} />
          <Tabs options={tabOptions} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
