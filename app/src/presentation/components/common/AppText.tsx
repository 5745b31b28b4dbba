import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { fonts, typography, type TextVariant } from '../../theme/typography';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  bold = false,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Android otherwise adds Noto Sans JP's tall ascent and descent around every text.
  base: { includeFontPadding: false },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
