import { extractDigits } from '@gareichi/core/text/numberInput';
import type { ReactElement } from 'react';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

export interface MaskedFieldProps extends TextFieldProps {
  /** `9` stands for a digit and any other character for itself, as in `999-9999`. */
  pattern: string;
}

/** Excess digits extend the mask, so that validation reports them instead of the field dropping them. */
function createMask(pattern: string, digitCount: number): Mask {
  return Array.from(pattern + '9'.repeat(digitCount), character =>
    character === '9' ? /\d/ : character,
  );
}

/** A number-pad field. `value` and `onChangeText` carry half-width digits only. */
export function MaskedField({
  pattern,
  value,
  onChangeText,
  ...fieldProps
}: MaskedFieldProps): ReactElement {
  const { masked } = formatWithMask({ text: value, mask: createMask(pattern, value.length) });
  return (
    <TextField
      keyboardType="number-pad"
      {...fieldProps}
      value={masked}
      onChangeText={text => onChangeText(extractDigits(text))}
    />
  );
}
