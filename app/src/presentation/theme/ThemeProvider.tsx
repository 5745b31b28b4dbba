import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { selectThemeSetting } from '../redux/settingsSlice';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const themeSetting = useAppSelector(selectThemeSetting);
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
