import { termInputSchema } from '@gareichi/core/dictionary/termInput';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

type TermValues = z.input<typeof termInputSchema>;
export type TermControl = Control<TermValues, unknown, z.output<typeof termInputSchema>>;

export function hasCategory(kind: TermValues['kind']): boolean {
  return kind !== 'model' && kind !== 'maker';
}

/** Drops blank lines, and what was typed into fields that the chosen kind hides. */
function removeUnusedValues(values: TermValues): TermValues {
  return {
    ...values,
    synonyms: values.synonyms.filter(synonym => synonym.trim() !== ''),
    ...(hasCategory(values.kind)
      ? { japaneseName: null }
      : { categoryId: null, broaderTerm: null }),
    ...(values.kind !== 'model' && { bikeMaker: null, modelCodes: [] }),
  };
}

export const termFormSchema = z.preprocess(removeUnusedValues, termInputSchema);
