import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { Logo } from '../Logo';

/** Shown until the stored session and settings, the theme among them, have been read. */
export function Splash(): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <View style={[styles.splash, { backgroundColor: colors.page }]}>
      <Logo size={96} color={colors.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
