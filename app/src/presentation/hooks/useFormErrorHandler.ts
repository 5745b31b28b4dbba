import { ApiError } from '@gareichi/core/client/apiError';
import type { ReasonCode } from '@gareichi/core/errors/reasonCodes';
import type { FieldErrors } from '@gareichi/core/validation/fieldErrors';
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

  function getFieldErrors({ code, message, fields = {} }: ApiError): FieldErrors {
    // A code that this version of the app does not know finds no field.
    const name = fieldByReason[code as ReasonCode];
    return name === undefined ? fields : { [name]: message };
  }

  return error => {
    const refusedFields = error instanceof ApiError ? Object.entries(getFieldErrors(error)) : [];
    const formFields = refusedFields.filter(([name]) => name in form.getValues());
    if (formFields.length === 0) {
      showErrorToast(error);
    }
    formFields.forEach(([name, message], index) => {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
  };
}
