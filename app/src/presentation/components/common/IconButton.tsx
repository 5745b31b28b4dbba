import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName, ColorPair } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANT_COLORS = {
  plain: { foreground: 'text', background: 'transparent' },
  muted: { foreground: 'muted', background: 'transparent' },
  tinted: { foreground: 'action', background: 'tint' },
  filled: { foreground: 'onAction', background: 'action' },
  overlay: { foreground: 'onMedia', background: 'scrim' },
} as const satisfies Record<string, ColorPair>;

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isFilled,
  disabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <SpringPressable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, { backgroundColor: colors[background] }]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 'large' : 'medium'}
        color={color ?? foreground}
        isFilled={isFilled}
      />
    </SpringPressable>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
