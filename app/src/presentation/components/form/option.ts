import type { FieldProps } from './FieldFrame';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
