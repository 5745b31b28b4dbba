import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';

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
      <View style={styles.texts}>
        <AppText bold={isSelected} color={isSelected ? 'action' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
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
  texts: { flex: 1 },
}));
