import { z } from 'zod';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const oneTimeCodeSchema = z
  .string()
  .overwrite(normalizeDigitInput)
  .refine(
    code => code.length === CODE_LENGTH && /^\d+$/.test(code),
    withMessage({
      ja: `${CODE_LENGTH}桁の確認コードを入力してください`,
      en: `Enter the ${CODE_LENGTH}-digit code`,
    }),
  );
