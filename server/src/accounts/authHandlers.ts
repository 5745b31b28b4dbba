import { authRoutes } from '@gareichi/core/api/authRoutes';
import { configRoutes } from '@gareichi/core/api/configRoutes';
import { implementRoute } from '../http/implementRoute';
import { createEmailUser, verifyCredentials } from './passwordAuth';
import { createSession, markSessionAuthenticated, refreshSession, revokeSession } from './sessions';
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

  implementRoute(authRoutes.reauthenticate, async ({ caller, body }, context) => {
    await verifyCredentials(context, { email: caller.email ?? '', password: body.password });
    await markSessionAuthenticated(context, caller.sessionId);
    return {};
  }),

  implementRoute(configRoutes.getConfig, (_request, { config, smsGateway }) => ({
    isPhoneSignInAvailable: smsGateway !== null,
    termsUrl: config.termsUrl,
    privacyUrl: config.privacyUrl,
  })),

  implementRoute(authRoutes.logOut, async ({ body }, context) => {
    await revokeSession(context, body.refreshToken);
    return {};
  }),
];
