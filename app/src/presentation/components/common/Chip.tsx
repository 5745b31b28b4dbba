import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`; a `button` only shows it. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  isIconFilled,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'action' : 'text';

  return (
    <SpringPressable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon icon={icon} size="small" color={color} isFilled={isIconFilled} />}
        <AppText
          variant="chip"
          color={color}
          bold={isSelected}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size="small" color={color} />}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.round,
  },
  selectedPill: { borderColor: colors.action, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
