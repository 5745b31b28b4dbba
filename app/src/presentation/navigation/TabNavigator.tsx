import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import {
  useInterruptedDraftRedirect,
  usePublishAnnouncements,
} from '../screens/sell/appWideDraftHooks';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useExpiredSessionRedirect } from './useExpiredSessionRedirect';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useExpiredSessionRedirect();
  useInterruptedDraftRedirect();
  usePublishAnnouncements();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
