import { z } from 'zod';
import { nicknameSchema } from '../accounts/accountFields';
import { LANGUAGES } from '../i18n/language';
import { idSchema } from '../validation/fieldSchemas';
import { defineRoute } from './routeContract';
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
    summary: 'Change the nickname, the avatar or the language of mail',
    access: 'member',
    body: z
      .object({
        nickname: nicknameSchema,
        avatarMediaId: idSchema.nullable(),
        language: z.enum(LANGUAGES),
      })
      .partial(),
    response: currentUserSchema,
  }),
};
