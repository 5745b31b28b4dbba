import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { RowLabel } from '../common/RowLabel';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
}

/** One choice in a list of options. */
export function OptionRow({
  label,
  isSelected,
  onPress,
  description,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={joinLabels(label, description)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      <RowLabel
        label={label}
        description={description}
        bold={isSelected}
        color={isSelected ? 'action' : 'text'}
      />
      {isSelected && <Icon icon={Check} color="action" />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  highlighted: { backgroundColor: colors.tint },
}));
