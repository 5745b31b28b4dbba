import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChoicePills } from './ChoicePills';
import { DropdownField, type DropdownFieldProps } from './DropdownField';
import type { FieldHandle } from './FieldFrame';
import { MaskedField, type MaskedFieldProps } from './MaskedField';
import type { ChoiceFieldProps } from './option';
import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type UnboundProps<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'>;

interface BoundField {
  value: string;
  onChange: (value: string) => void;
  onBlur: () => void;
  error: string | undefined;
  /** react-hook-form focuses the first invalid field through this, which also scrolls to it. */
  ref: Ref<FieldHandle>;
}

export function useBoundField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): BoundField {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  return { value: String(value ?? ''), onChange, onBlur, ref, error: fieldState.error?.message };
}

function useBoundTextField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
  onBlur: TextFieldProps['onBlur'],
): Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  const { onChange, onBlur: markTouched, ...field } = useBoundField(binding);
  return {
    ...field,
    onChangeText: onChange,
    onBlur(event) {
      markTouched();
      onBlur?.(event);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & UnboundProps<TextFieldProps>): ReactElement {
  const field = useBoundTextField({ control, name }, props.onBlur);
  return <TextField {...props} {...field} />;
}

export function FormMaskedField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & UnboundProps<MaskedFieldProps>): ReactElement {
  const field = useBoundTextField({ control, name }, props.onBlur);
  return <MaskedField {...props} {...field} />;
}

export function FormDropdownField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & UnboundProps<DropdownFieldProps<string>>): ReactElement {
  const { onBlur, ...field } = useBoundField({ control, name });
  return <DropdownField {...props} {...field} />;
}

export function FormChoicePills<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & UnboundProps<ChoiceFieldProps<string>>): ReactElement {
  const { onBlur, ...field } = useBoundField({ control, name });
  return <ChoicePills {...props} {...field} />;
}
