import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { joinLabels } from '../common/joinLabels';
import { RowLabel } from '../common/RowLabel';

const THUMB_DIAMETER = 24;
const THUMB_MAX_OFFSET = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_MAX_OFFSET : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={joinLabels(label, description)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowLabel label={label} description={description} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: THUMB_DIAMETER + THUMB_MAX_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.round,
    backgroundColor: colors.onAction,
  },
}));
