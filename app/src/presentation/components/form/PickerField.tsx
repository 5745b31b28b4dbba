import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { SpringPressable } from '../common/SpringPressable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a dropdown, and leaves the choosing to a sheet that `onPress` opens. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const shownText = value || (placeholder ?? t('form.select'));
  return (
    <FieldFrame {...fieldProps}>
      <SpringPressable
        label={joinLabels(fieldProps.label, shownText)}
        onPress={() => onPress()}
        style={[fieldStyles.box, fieldProps.error !== undefined && fieldStyles.invalid]}
      >
        <AppText color={value ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {shownText}
        </AppText>
        <Icon icon={ChevronDown} color="muted" />
      </SpringPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
