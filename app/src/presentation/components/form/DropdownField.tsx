import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { joinLabels } from '../common/joinLabels';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';
import type { ChoiceFieldProps } from './option';
import { OptionRow } from './OptionRow';

export interface DropdownFieldProps<Value extends string> extends ChoiceFieldProps<Value> {
  placeholder?: string;
}

/** A single choice from a long list, which opens full screen. */
export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: DropdownFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const items = useMemo(() => [...options], [options]);
  const { label, error } = fieldProps;
  const selectedOption = options.find(option => option.value === value);
  const placeholderText = placeholder ?? t('form.select');

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame {...fieldProps}>
      <DropDownPicker<Value>
        listMode="MODAL"
        items={items}
        value={selectedOption?.value ?? null}
        setValue={getNextValue => onChange(getNextValue(value) as Value)}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={() => Keyboard.dismiss()}
        placeholder={placeholderText}
        props={{
          role: 'button',
          'aria-label': joinLabels(label, selectedOption?.label ?? placeholderText),
          activeOpacity: 0.7,
        }}
        disableBorderRadius={false}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
        labelStyle={styles.text}
        placeholderStyle={[styles.text, styles.placeholder]}
        ArrowDownIconComponent={DropdownArrow}
        ArrowUpIconComponent={DropdownArrow}
        CloseIconComponent={() => (
          <IconButton icon={X} label={t('actions.close')} onPress={() => setIsOpen(false)} />
        )}
        modalTitle={label}
        modalTitleStyle={styles.modalTitle}
        modalAnimationType="fade"
        modalProps={{ 'aria-label': label }}
        modalContentContainerStyle={[
          styles.modal,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
        searchContainerStyle={styles.modalHeader}
        flatListProps={{ initialNumToRender: items.length, contentContainerStyle: styles.list }}
        renderListItem={item => (
          <OptionRow
            label={item.label}
            isSelected={item.isSelected}
            onPress={() => selectValue(item.value)}
          />
        )}
      />
    </FieldFrame>
  );
}

function DropdownArrow(): ReactElement {
  return <Icon icon={ChevronDown} color="muted" />;
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  text: { ...typography.body, includeFontPadding: false, color: colors.text },
  placeholder: { color: colors.muted },
  modal: { flex: 1, backgroundColor: colors.page },
  modalHeader: {
    padding: spacing.xs,
    paddingLeft: spacing.field,
    borderBottomColor: colors.hairline,
  },
  modalTitle: { ...typography.header, color: colors.text },
  list: { padding: spacing.sm },
}));
