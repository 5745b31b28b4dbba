import { z } from 'zod';
import { emailSchema, MAX_PASSWORD_LENGTH, newPasswordSchema } from '../accounts/accountFields';
import { defineRoute, emptyResponseSchema } from './routeContract';
import { currentUserSchema } from './userSchemas';

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

const authResultSchema = tokenPairSchema.extend({ user: currentUserSchema });
export type AuthResult = z.output<typeof authResultSchema>;

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account, which accepts the terms',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    status: 201,
    response: authResultSchema,
  }),
  logIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) }),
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
    summary: 'Prove your identity again, after a 403 `reauthentication_required`',
    access: 'member',
    body: z.object({ password: z.string().min(1).max(MAX_PASSWORD_LENGTH) }),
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
