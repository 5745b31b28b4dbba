import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { SheetProvider } from '../components/layout/SheetProvider';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/theme';
import { createLinkingOptions } from './linking';
import { toNavigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';
import { useMailLanguageSync } from './useMailLanguageSync';
import { usePushMessages } from './usePushMessages';

export function AppNavigator(): ReactElement {
  const { ui } = useServices();
  const theme = useTheme();
  const linking = useMemo(() => createLinkingOptions(ui.linkConfig), [ui]);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  usePushMessages();
  useMailLanguageSync();

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}
