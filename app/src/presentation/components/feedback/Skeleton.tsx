import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { useTheme, type Theme } from '../../theme/theme';

const animations = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

interface SkeletonProps {
  width?: DimensionValue;
  /** `square` makes the block as high as it is wide. */
  height?: number | 'square';
  radius?: keyof Theme['radii'];
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = 'photo',
}: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, borderRadius: radii[radius], backgroundColor: colors.skeleton },
        height === 'square' ? { aspectRatio: 1 } : { height },
        !prefersReducedMotion && animations.pulse,
      ]}
    />
  );
}

/** Rows of a thumbnail beside two lines of text. */
export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} />
          <View style={styles.lines}>
            <Skeleton width="85%" height={14} />
            <Skeleton width="45%" height={14} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.gutter, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
