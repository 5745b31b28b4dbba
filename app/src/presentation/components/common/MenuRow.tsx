import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { RowLabel } from './RowLabel';
import { SpringPressable } from './SpringPressable';

interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  /** The current setting or amount, shown before the chevron. */
  value?: string;
  variant?: 'plain' | 'danger';
}

export function MenuRow({
  label,
  onPress,
  icon,
  description,
  value,
  variant = 'plain',
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const isDanger = variant === 'danger';
  return (
    <SpringPressable
      label={joinLabels(label, description, value)}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={isDanger ? 'danger' : 'label'} />}
      <RowLabel label={label} description={description} color={isDanger ? 'danger' : 'text'} />
      {value !== undefined && (
        <AppText color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon icon={ChevronRight} color="muted" />
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '45%' },
}));
