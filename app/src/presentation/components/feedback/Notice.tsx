import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonAction } from '../common/Button';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: LucideIcon;
  action?: ButtonAction;
}

export function Notice({ message, tone = 'info', title, icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? joinLabels(title, message) : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="chip" bold color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="chip" color={foreground}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="text" size="small" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  texts: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginLeft: -spacing.gutter, marginBottom: -spacing.md },
}));
