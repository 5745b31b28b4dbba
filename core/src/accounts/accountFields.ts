import { z } from 'zod';
import { withMessage } from '../validation/fieldErrors';
import { createRequiredTextSchema } from '../validation/fieldSchemas';

export const MAX_NICKNAME_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const USER_TYPES = ['private', 'trader'] as const;
export const TRADER_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type TraderStatus = (typeof TRADER_STATUSES)[number];

export const nicknameSchema = createRequiredTextSchema(MAX_NICKNAME_LENGTH);

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .refine(
    email => email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email),
    withMessage({
      ja: 'メールアドレスを正しく入力してください',
      en: 'Enter a valid email address',
    }),
  );

export const newPasswordSchema = z.string().refine(
  password => password.length >= MIN_PASSWORD_LENGTH && password.length <= MAX_PASSWORD_LENGTH,
  withMessage({
    ja: `${MIN_PASSWORD_LENGTH}～${MAX_PASSWORD_LENGTH}文字で入力してください`,
    en: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
  }),
);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
