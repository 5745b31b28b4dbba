import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { StatusDisc } from './StatusDisc';

interface OutcomeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The receipt card. */
  children?: ReactNode;
}

export function Outcome({ tone, icon, title, message, children }: OutcomeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.outcome}>
      <View style={styles.summary}>
        <StatusDisc icon={icon} tone={tone} />
        <AppText role="heading" variant="outcome" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  outcome: { gap: spacing.xl, paddingTop: spacing.gutter },
  summary: { gap: spacing.sm },
}));
