import { authRoutes } from '@gareichi/core/api/authRoutes';
import { implementRoute } from '../http/implementRoute';
import { createEmailUser, verifyCredentials } from './passwordAuth';
import { createSession, refreshSession, revokeSession } from './sessions';
import { toCurrentUser } from './userMappers';

export const authHandlers = [
  implementRoute(authRoutes.signUp, async ({ body, language }, context) => {
    const user = await createEmailUser(context, body, language);
    return {
      ...(await createSession(context, user.id)),
      user: toCurrentUser(context.config, user),
    };
  }),

  implementRoute(authRoutes.logIn, async ({ body }, context) => {
    const user = await verifyCredentials(context, body);
    return {
      ...(await createSession(context, user.id)),
      user: toCurrentUser(context.config, user),
    };
  }),

  implementRoute(authRoutes.refreshTokens, ({ body }, context) =>
    refreshSession(context, body.refreshToken),
  ),

  implementRoute(authRoutes.logOut, async ({ body }, context) => {
    await revokeSession(context, body.refreshToken);
    return {};
  }),
];
