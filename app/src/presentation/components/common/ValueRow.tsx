import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  variant?: 'plain' | 'total';
  valueColor?: ColorName;
}

/** A label on the left and its value on the right, announced together. */
export function ValueRow({
  label,
  value,
  variant = 'plain',
  valueColor,
}: ValueRowProps): ReactElement {
  const styles = useStyles();
  const isTotal = variant === 'total';
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <AppText color={isTotal ? 'text' : 'muted'} bold={isTotal} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'section' : 'body'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
}));
