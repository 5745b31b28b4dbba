import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { joinLabels } from '../../components/common/joinLabels';
import { SpringPressable } from '../../components/common/SpringPressable';
import { sizes, spacing } from '../../theme/metrics';

interface KeywordRowProps {
  icon: LucideIcon;
  label: string;
  caption?: string;
  onPress: () => void;
}

export function KeywordRow({ icon, label, caption, onPress }: KeywordRowProps): ReactElement {
  return (
    <SpringPressable
      label={joinLabels(label, caption)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon icon={icon} color="muted" />
      <AppText numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
