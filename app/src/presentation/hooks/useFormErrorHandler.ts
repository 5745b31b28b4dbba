import { getFormFieldErrors } from '@gareichi/core/client/errorMessage';
import type { ReasonCode } from '@gareichi/core/errors/reasonCodes';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useErrorToast } from './useToast';

/**
 * Returns a function that puts a refusal's `fields` on `form`, and any other error in a toast.
 * `fieldByReason` names the field that shows a refusal which has no `fields` of its own.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldByReason: Partial<Record<ReasonCode, FieldPath<Values>>> = {},
): (error: unknown) => void {
  const showErrorToast = useErrorToast();

  return error => {
    const formFields = getFormFieldErrors(error, form.getValues(), fieldByReason);
    if (formFields.length === 0) {
      showErrorToast(error);
    }
    formFields.forEach(([name, message], index) => {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
  };
}
