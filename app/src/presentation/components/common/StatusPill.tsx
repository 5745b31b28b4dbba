import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size="small" color={foreground} />}
        <AppText variant="caption" bold color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  // Keeps the pill as wide as its label inside a column.
  container: { alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
}));
