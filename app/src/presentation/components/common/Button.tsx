import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorPair } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAction', background: 'action' },
  secondary: { foreground: 'action', background: 'tint' },
  text: { foreground: 'action', background: 'transparent' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, ColorPair>;

// A disabled button often states why it is disabled, so its label keeps full contrast.
const DISABLED_COLORS: ColorPair = { foreground: 'muted', background: 'hairline' };
const DISABLED_TEXT_COLORS: ColorPair = { foreground: 'muted', background: 'transparent' };

/** A labelled action that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  disabled = false,
  isLoading = false,
  grow = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const disabledColors = variant === 'text' ? DISABLED_TEXT_COLORS : DISABLED_COLORS;
  const { foreground, background } = disabled ? disabledColors : VARIANT_COLORS[variant];

  return (
    <SpringPressable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.base,
        styles[size],
        grow && styles.grow,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant={size === 'large' ? 'button' : 'chip'}
        bold
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  grow: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
