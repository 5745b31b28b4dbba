import { ApiError } from '@gareichi/core/client/apiError';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useErrorToast } from './useToast';

/** Returns a function that puts a refusal's `fields` on `form`, and any other error in a toast. */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const showErrorToast = useErrorToast();

  return error => {
    const refusedFields = error instanceof ApiError ? Object.entries(error.fields ?? {}) : [];
    const formFields = refusedFields.filter(([name]) => name in form.getValues());
    if (formFields.length === 0) {
      showErrorToast(error);
    }
    formFields.forEach(([name, message], index) => {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
  };
}
