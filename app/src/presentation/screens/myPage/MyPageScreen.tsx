import { getOptionIds } from '@gareichi/core/i18n/options';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Tabs } from '../../components/common/Tabs';
import { Screen } from '../../components/layout/Screen';
import { useUserId } from '../../hooks/useUserId';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { OrderList } from '../orders/OrderList';
import { SavedSearchList } from '../search/SavedSearchList';
import { AccountSummary } from './AccountSummary';
import { GuestActions, GuestPage } from './GuestPage';
import { LikedListings } from './LikedListings';
import { OwnListings } from './OwnListings';

const TAB_LISTS = {
  listings: OwnListings,
  purchases: Purchases,
  likes: LikedListings,
  savedSearches: SavedSearchList,
};

export function MyPageScreen({ navigation }: TabScreenProps<'MyPage'>): ReactElement {
  const { t } = useTranslation(['myPage', 'common']);
  const userId = useUserId();
  return (
    <Screen
      title={t('common:tabs.myPage')}
      body="fixed"
      footer={userId === null && <GuestActions />}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {userId === null ? <GuestPage /> : <MemberPage key={userId} />}
    </Screen>
  );
}

function MemberPage(): ReactElement {
  const { t } = useTranslation('myPage');
  const [tab, setTab] = useState<keyof typeof TAB_LISTS>('listings');
  const tabOptions = getOptionIds(TAB_LISTS).map(value => ({ value, label: t(`tabs.${value}`) }));
  const TabList = TAB_LISTS[tab];

  return (
    <TabList
      header={
        <View style={styles.header}>
          <AccountSummary />
          <Tabs options={tabOptions} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}

function Purchases({ header }: { header: ReactNode }): ReactElement {
  return <OrderList role="buyer" header={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
