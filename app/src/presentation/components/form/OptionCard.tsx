import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { RowLabel } from '../common/RowLabel';
import { SpringPressable } from '../common/SpringPressable';
import { useFieldStyles } from './fieldStyles';

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** On a disabled option, says why. */
  description?: string;
  /** A short text on the right, such as a fee. */
  value?: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function OptionCard({
  label,
  isSelected,
  onPress,
  description,
  value,
  icon,
  disabled = false,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const textColor = disabled ? 'muted' : 'text';
  return (
    <SpringPressable
      role="radio"
      label={joinLabels(label, description, value)}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && fieldStyles.selected, disabled && styles.disabled]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'action' : 'muted'} />
      <RowLabel label={label} description={description} bold color={textColor} />
      {value !== undefined && (
        <AppText variant="chip" bold color={textColor}>
          {value}
        </AppText>
      )}
      {icon && <Icon icon={icon} color={disabled ? 'muted' : 'label'} />}
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    padding: 14,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  disabled: { borderColor: colors.surface, backgroundColor: colors.surface },
}));
