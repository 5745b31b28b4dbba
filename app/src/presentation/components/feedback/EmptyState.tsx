import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button, type ButtonAction } from '../common/Button';
import { StatusDisc } from './StatusDisc';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  hint: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'info',
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <StatusDisc icon={icon} tone={tone} />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {hint}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
}));
