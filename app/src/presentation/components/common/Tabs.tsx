import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { Option } from '../form/option';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface TabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="chip" bold color={isSelected ? 'action' : 'muted'} align="center">
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + 2,
    justifyContent: 'center',
    marginBottom: -1,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.action },
}));
