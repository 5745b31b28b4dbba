import { z } from 'zod';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  nicknameSchema,
} from '../accounts/accountFields';
import { DELETION_BLOCKERS } from '../accounts/deletionRules';
import { oneTimeCodeSchema } from '../accounts/oneTimeCode';
import { LANGUAGES } from '../i18n/language';
import { idSchema } from '../validation/fieldSchemas';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { currentUserSchema } from './userSchemas';

export const profileRoutes = {
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in member',
    access: 'member',
    response: currentUserSchema,
  }),
  updateMe: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the nickname, the avatar or the mail settings',
    access: 'member',
    body: z
      .object({
        nickname: nicknameSchema,
        avatarMediaId: idSchema.nullable(),
        language: z.enum(LANGUAGES),
        receivesActivityMail: z.boolean(),
      })
      .partial(),
    response: currentUserSchema,
  }),
  confirmEmail: defineRoute({
    method: 'PUT',
    path: '/me/email',
    summary: 'Confirm your email with its code. Changing to another needs a recent sign-in',
    access: 'member',
    body: z.object({ email: emailSchema, code: oneTimeCodeSchema }),
    response: currentUserSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password, and sign every other device out',
    access: 'member',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    response: emptyResponseSchema,
  }),
  getDeletionStatus: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    summary: 'List what must be settled before your account can be deleted',
    access: 'member',
    response: z.object({ blockers: z.array(z.enum(DELETION_BLOCKERS)), balance: z.number() }),
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. `forfeitedBalance` must equal a balance too small to withdraw',
    access: 'member',
    query: z.object({ forfeitedBalance: z.coerce.number<number>().int().default(0) }),
    response: emptyResponseSchema,
  }),
};
