import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { InAppBrowserScreen } from '../screens/inAppBrowser/InAppBrowserScreen';
import { useTheme } from '../theme/theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const { ui } = useServices();
  const { colors } = useTheme();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={ui.pushedScreenOptions}>
        {/* Browsing */}

        {/* Selling */}

        {/* Buying */}

        {/* Proceeds */}

        {/* Account */}

        {/* Shared */}
        <Stack.Screen name="InAppBrowser" component={InAppBrowserScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
