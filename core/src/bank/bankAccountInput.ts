import { z } from 'zod';
import type { LocalizedText } from '../i18n/language';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';
import { createRequiredTextSchema } from '../validation/fieldSchemas';
import { ACCOUNT_TYPES } from './accountTypes';
import { isZenginText, toZenginText } from './zenginText';

export const BANK_CODE_PATTERN = /^\d{4}$/;
export const BRANCH_CODE_PATTERN = /^\d{3}$/;
const ACCOUNT_NO_LENGTH = 7;
const MAX_HOLDER_LENGTH = 30;
const MAX_TYPED_NAME_LENGTH = 200;
const KANJI_PATTERN = /\p{Script=Han}/u;

/** Digits of either width, with any separators, that match `pattern` once normalized. */
export function createDigitsSchema(
  pattern: RegExp,
  message: LocalizedText,
): z.ZodType<string, string> {
  return z
    .string()
    .transform(normalizeDigitInput)
    .refine(digits => pattern.test(digits), withMessage(message));
}

/** A name as people type it, converted to at most `maxLength` bytes of Zengin text. */
export function createZenginNameSchema(maxLength: number): z.ZodType<string, string> {
  return createRequiredTextSchema(MAX_TYPED_NAME_LENGTH)
    .refine(
      name => !KANJI_PATTERN.test(name),
      withMessage({
        ja: '漢字は使えません。通帳のとおりカナで入力してください',
        en: 'Kanji cannot be used. Enter the name in kana, as your passbook shows it',
      }),
    )
    .transform(toZenginText)
    .refine(
      isZenginText,
      withMessage({
        ja: '使える文字は、カナ・英数字・スペースと ( ) - . です',
        en: 'Use only kana, letters, digits, spaces and ( ) - .',
      }),
    )
    .refine(
      name => name.length <= maxLength,
      withMessage({
        ja: `先頭から${maxLength}文字まで入力してください（濁点・半濁点も1文字です）`,
        en: `Enter the first ${maxLength} characters only. Each voicing mark counts as one`,
      }),
    );
}

export function padAccountNo(digits: string): string {
  return digits.padStart(ACCOUNT_NO_LENGTH, '0');
}

export const bankAccountInputSchema = z.object({
  bankCode: createDigitsSchema(BANK_CODE_PATTERN, {
    ja: '金融機関を選ぶか、4桁のコードを入力してください',
    en: 'Choose a bank or enter its 4-digit code',
  }),
  branchCode: createDigitsSchema(BRANCH_CODE_PATTERN, {
    ja: '支店を選ぶか、3桁のコードを入力してください',
    en: 'Choose a branch or enter its 3-digit code',
  }),
  accountType: z.enum(ACCOUNT_TYPES),
  accountNo: createDigitsSchema(/^(?!0+$)\d{1,7}$/, {
    ja: '口座番号を7桁以内の数字で入力してください',
    en: 'Enter an account number of up to 7 digits',
  }).transform(padAccountNo),
  holderKana: createZenginNameSchema(MAX_HOLDER_LENGTH),
});
export type BankAccountInput = z.output<typeof bankAccountInputSchema>;
