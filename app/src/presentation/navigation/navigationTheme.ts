import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../theme/theme';

export function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.hairline,
      notification: colors.badge,
    },
  };
}
