import {
  NativeSelect,
  type NativeSelectProps,
  PasswordInput,
  type PasswordInputProps,
  Textarea,
  type TextareaProps,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isOptional?: boolean;
}

/** Converts a field's props to those of a Mantine input that is bound to the form. */
function useInputProps<Values extends FieldValues, Output, InputProps>({
  control,
  name,
  label,
  isOptional,
  ...inputProps
}: FieldProps<Values, Output> & InputProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    ...inputProps,
    value: String(field.value ?? ''),
    label: isOptional ? t('form.optional', { label }) : label,
    error: fieldState.error?.message,
  };
}

export function TextField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Omit<TextInputProps, 'name' | 'label'>,
): ReactNode {
  return <TextInput {...useInputProps(props)} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Omit<PasswordInputProps, 'name' | 'label'>,
): ReactNode {
  return <PasswordInput {...useInputProps(props)} />;
}

export function TextAreaField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Omit<TextareaProps, 'name' | 'label'>,
): ReactNode {
  return <Textarea autosize minRows={3} maxRows={16} {...useInputProps(props)} />;
}

/** The field's value is `null` while nothing is selected. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> &
  Omit<NativeSelectProps, 'name' | 'label' | 'onChange'> & {
    options: readonly (string | { value: string; label: string })[];
  }): ReactNode {
  const { t } = useTranslation();
  const inputProps = useInputProps(props);
  return (
    <NativeSelect
      {...inputProps}
      data={[{ value: '', label: t('form.select') }, ...options]}
      onChange={event => inputProps.onChange(event.currentTarget.value || null)}
    />
  );
}
