import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

/** Decorative: the text beside it states the progress. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 4,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  fill: { height: '100%', backgroundColor: colors.action },
}));
