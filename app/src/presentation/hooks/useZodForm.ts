import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from './useLanguage';

/** A form that validates with `schema` and words its errors in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>,
): UseFormReturn<Input, unknown, Output> {
  const language = useLanguage();
  return useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, createParseOptions(language)),
  });
}
