import { z } from 'zod';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '../accounts/accountFields';
import { oneTimeCodeSchema } from '../accounts/oneTimeCode';
import { mobilePhoneSchema } from '../accounts/phoneNumbers';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { currentUserSchema } from './userSchemas';

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

const authResultSchema = tokenPairSchema.extend({
  user: currentUserSchema,
  /** This call created the account, whose nickname is still a generated one. */
  isNewUser: z.boolean(),
});
export type AuthResult = z.output<typeof authResultSchema>;

export const emailCredentialsSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export const phoneCredentialsSchema = z.object({
  phone: mobilePhoneSchema,
  code: oneTimeCodeSchema,
});

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account, which accepts the terms. `code` confirms the email at once',
    access: 'public',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      code: oneTimeCodeSchema.optional(),
    }),
    status: 201,
    response: authResultSchema,
  }),
  logIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in by email and password, or by phone and code. A new number gets an account',
    access: 'public',
    body: z.union([emailCredentialsSchema, phoneCredentialsSchema]),
    response: authResultSchema,
  }),
  sendPhoneCode: defineRoute({
    method: 'POST',
    path: '/auth/phone-code',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: mobilePhoneSchema }),
    response: emptyResponseSchema,
  }),
  sendEmailCode: defineRoute({
    method: 'POST',
    path: '/auth/email-code',
    summary: 'Mail a code that proves ownership of an address',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  sendPasswordResetCode: defineRoute({
    method: 'POST',
    path: '/auth/password-reset-code',
    summary: 'Mail a password reset code, if a member has confirmed the address',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a reset code, and sign every other device out',
    access: 'public',
    body: z.object({ email: emailSchema, code: oneTimeCodeSchema, newPassword: newPasswordSchema }),
    response: authResultSchema,
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair',
    access: 'public',
    body: tokenPairSchema.pick({ refreshToken: true }),
    response: tokenPairSchema,
  }),
  reauthenticate: defineRoute({
    method: 'POST',
    path: '/auth/reauthenticate',
    summary: 'Give your password or an SMS code again, after a 403 `reauthentication_required`',
    access: 'member',
    body: z.union([
      emailCredentialsSchema.pick({ password: true }),
      phoneCredentialsSchema.pick({ code: true }),
    ]),
    response: emptyResponseSchema,
  }),
  logOut: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the session of a refresh token',
    access: 'public',
    body: tokenPairSchema.pick({ refreshToken: true }),
    response: emptyResponseSchema,
  }),
};
