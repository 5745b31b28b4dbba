import { getFormFieldErrors } from '@gareichi/core/client/errorMessage';
import type { ReasonCode } from '@gareichi/core/errors/reasonCodes';
import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { showErrorToast } from '../components/feedback/toasts';
import { useLanguage } from './useLanguage';

/** A form that validates with `schema` and words its errors in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  options: Pick<UseFormProps, 'shouldUnregister'> = {},
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, createParseOptions(useLanguage()));
  return useForm<Input, unknown, Output>({ ...options, defaultValues, resolver });
}

/** Shows the field errors of a refusal on `form`, and any other error in a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldByReason: Partial<Record<ReasonCode, FieldPath<Values>>> = {},
): void {
  const fieldErrors = getFormFieldErrors(error, form.getValues(), fieldByReason);
  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
  for (const [fieldName, message] of fieldErrors) {
    form.setError(fieldName as FieldPath<Values>, { message }, { shouldFocus: true });
  }
}
