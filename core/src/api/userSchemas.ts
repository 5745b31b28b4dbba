import { z } from 'zod';
import { TRADER_STATUSES, USER_TYPES } from '../accounts/accountFields';
import { LANGUAGES } from '../i18n/language';
import { timestampSchema } from '../validation/fieldSchemas';

/** What anyone may see of a member. `type` is `trader` only while the application is approved. */
export const publicUserSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  type: z.enum(USER_TYPES),
  avatarUrl: z.string().nullable(),
  ratingGood: z.number(),
  ratingBad: z.number(),
});
export type PublicUser = z.output<typeof publicUserSchema>;

/** What members see of themselves. */
export const currentUserSchema = publicUserSchema.extend({
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  /** Mail about payouts and account security is sent regardless. */
  receivesActivityMail: z.boolean(),
  language: z.enum(LANGUAGES),
  traderStatus: z.enum(TRADER_STATUSES),
  isStaff: z.boolean(),
  suspended: z.boolean(),
  createdAt: timestampSchema,
});
export type CurrentUser = z.output<typeof currentUserSchema>;
