import { createContext, use } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { fonts, typography } from './typography';

const TOKENS = { spacing, radii, sizes, fonts, typography };

export type Theme = typeof TOKENS & {
  isDark: boolean;
  colors: Colors;
  statusBarStyle: 'light' | 'dark';
};

export const LIGHT_THEME: Theme = {
  ...TOKENS,
  isDark: false,
  colors: LIGHT_COLORS,
  statusBarStyle: 'dark',
};
export const DARK_THEME: Theme = {
  ...TOKENS,
  isDark: true,
  colors: DARK_COLORS,
  statusBarStyle: 'light',
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
