import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface CardProps {
  variant?: 'outlined' | 'filled';
  title?: string;
  /** A link beside `title`, such as "Edit". */
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  title,
  action,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant], style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" bold color="label" style={styles.title}>
            {title}
          </AppText>
          {action && (
            <View style={styles.action}>
              <Button {...action} variant="text" size="small" />
            </View>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  filled: { backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.gutter },
}));
