import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export function Footer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
