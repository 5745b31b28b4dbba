import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

interface PhotoBadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A short label that stays readable over any photo. */
export function PhotoBadge({ label, style }: PhotoBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="caption" bold color="onMedia" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
