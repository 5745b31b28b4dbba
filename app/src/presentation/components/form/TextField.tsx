import { countGraphemes } from '@gareichi/core/text/graphemes';
import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { BareTextInput, type InputProps } from './BareTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a grapheme counter. Longer text is kept, for validation to report. */
  characterLimit?: number;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box, such as a small `Button` or an `IconButton`. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  ref,
  characterLimit,
  icon,
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : { count: countGraphemes(inputProps.value.trim()), limit: characterLimit };

  return (
    <FieldFrame
      ref={ref}
      label={label}
      error={error}
      hint={hint}
      isOptional={isOptional}
      counter={counter}
      isFocused={isFocused}
      focusInput={() => inputRef.current?.focus()}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        {prefix !== undefined && <AppText color="muted">{prefix}</AppText>}
        <BareTextInput
          {...inputProps}
          ref={inputRef}
          label={label}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
        />
        {suffix !== undefined && <AppText color="muted">{suffix}</AppText>}
        {Boolean(accessory) && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  input: { alignSelf: 'stretch' },
  // A phone's input grows with its text. The limit keeps the last line above the keyboard.
  multilineInput: {
    minHeight: 128,
    maxHeight: 176,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  accessory: { marginRight: -10 },
}));
