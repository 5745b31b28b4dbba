import { z } from 'zod';
import { modelYearInputSchema } from '../listings/listingInput';
import { CATEGORY_IDS } from '../listings/listingOptions';
import { MAX_FITMENT_LENGTH } from '../listings/listingRules';
import { staffReasonSchema } from '../staff/staffActionTypes';
import { foldText } from '../text/foldText';
import { REQUIRED_TEXT, withMessage } from '../validation/fieldErrors';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation/fieldSchemas';
import { ENTRY_KINDS } from './dictionaryEntry';

const MAX_LIST_LENGTH = 50;
const LIST_LIMIT_MESSAGE = withMessage({
  ja: `${MAX_LIST_LENGTH}件以内で入力してください`,
  en: `Up to ${MAX_LIST_LENGTH} entries`,
});

const spellingSchema = createRequiredTextSchema(MAX_FITMENT_LENGTH).refine(
  text => foldText(text) !== '',
  withMessage({ ja: '文字か数字を含めてください', en: 'Include a letter or a digit' }),
);

const modelCodeInputSchema = z
  .object({ code: spellingSchema, yearFrom: modelYearInputSchema, yearTo: modelYearInputSchema })
  .refine(({ yearFrom, yearTo }) => yearTo === null || (yearFrom !== null && yearFrom <= yearTo), {
    path: ['yearFrom'],
    ...withMessage({
      ja: '終了年以前の年を入力してください',
      en: 'Enter a first year that is not after the last',
    }),
  });

/** What staff send to add or replace a dictionary entry. */
export const termInputSchema = z
  .object({
    kind: z.enum(ENTRY_KINDS).default('part'),
    canonical: spellingSchema,
    synonyms: z
      .array(spellingSchema)
      .refine(synonyms => synonyms.length <= MAX_LIST_LENGTH, LIST_LIMIT_MESSAGE),
    categoryId: z.enum(CATEGORY_IDS).nullable().default(null),
    /** Left unchanged if absent. */
    broaderTerm: createOptionalTextSchema(MAX_FITMENT_LENGTH).unwrap().optional(),
    japaneseName: createOptionalTextSchema(MAX_FITMENT_LENGTH),
    bikeMaker: createOptionalTextSchema(MAX_FITMENT_LENGTH),
    modelCodes: z
      .array(modelCodeInputSchema)
      .refine(codes => codes.length <= MAX_LIST_LENGTH, LIST_LIMIT_MESSAGE)
      .default([]),
    reason: staffReasonSchema,
  })
  .refine(({ kind, bikeMaker }) => kind !== 'model' || bikeMaker !== null, {
    path: ['bikeMaker'],
    ...withMessage(REQUIRED_TEXT),
  });
