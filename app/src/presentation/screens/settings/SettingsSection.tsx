import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Stack';
import { createStyles } from '../../theme/createStyles';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="chip" bold color="muted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
}));
