import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';

export function StatusDisc({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size="hero" color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  disc: {
    width: sizes.outcomeDisc,
    height: sizes.outcomeDisc,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
}));
