import { z } from 'zod';
import { formatInteger } from '../money/formatYen';
import { countGraphemes } from '../text/graphemes';
import { parseYenInput } from '../text/numberInput';
import { REQUIRED_TEXT, withMessage } from './fieldErrors';

// Bounds the storage of a grapheme made of stacked combining marks. The longest emoji takes 15.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// Control characters other than tab and line breaks, and lone surrogates.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A response field that handlers supply as a `Date` and clients receive in ISO 8601. */
export const timestampSchema = z
  .date()
  .transform(date => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** Trimmed text, possibly empty, of at most `maxLength` graphemes. */
export function createTextSchema(maxLength: number): z.ZodString {
  const limit = formatInteger(maxLength);
  return z
    .string()
    .trim()
    .refine(
      text =>
        text.length <= maxLength ||
        (text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
          countGraphemes(text) <= maxLength),
      withMessage({ ja: `${limit}文字以内で入力してください`, en: `Up to ${limit} characters` }),
    )
    .refine(
      text => !UNSUPPORTED_CHARACTER_PATTERN.test(text),
      withMessage({
        ja: '使用できない文字が含まれています',
        en: 'Contains a character that cannot be used',
      }),
    )
    .meta({ description: `At most ${maxLength} graphemes.` });
}

/** Trimmed text of at most `maxLength` graphemes, of which at least one is visible. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    text => VISIBLE_CHARACTER_PATTERN.test(text),
    withMessage(REQUIRED_TEXT),
  );
}

/** Trimmed text of at most `maxLength` graphemes. Empty or absent text becomes `null`. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodDefault<z.ZodNullable<z.ZodType<string | null, string>>> {
  return createTextSchema(maxLength)
    .transform(text => text || null)
    .nullable()
    .default(null);
}

/** Whole yen, given as a number or as typed text such as `１２，０００円`. */
export const yenInputSchema = z.union([z.number(), z.string()]).transform((value, context) => {
  const amount = typeof value === 'string' ? parseYenInput(value) : value;
  if (amount === null || !Number.isSafeInteger(amount)) {
    const text =
      value === ''
        ? REQUIRED_TEXT
        : { ja: '金額を1円単位の数字で入力してください', en: 'Enter a whole number of yen' };
    context.addIssue({ code: 'custom', ...withMessage(text) });
    return z.NEVER;
  }
  return amount;
});
