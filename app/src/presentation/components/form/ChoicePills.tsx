import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { SpringPressable } from '../common/SpringPressable';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';
import type { ChoiceFieldProps } from './option';

/** A single choice between a few short options, which wrap onto further lines. */
export function ChoicePills<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <SpringPressable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[fieldStyles.box, styles.pill, isSelected && fieldStyles.selected]}
            >
              <AppText
                variant="chip"
                bold
                color={isSelected ? 'action' : 'text'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
}));
