import { authRoutes } from '@gareichi/core/api/authRoutes';
import { configRoutes } from '@gareichi/core/api/configRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { implementRoute } from '../http/implementRoute';
import { findUserByEmail } from './emailOwnership';
import { signUpUnconfirmed, signUpWithCode } from './emailSignUp';
import { consumeCode, requestCode } from './oneTimeCodes';
import { assertCurrentPassword, authenticateByPassword, replacePassword } from './passwordAuth';
import { authenticateByPhone } from './phoneAuth';
import { createSession, markSessionAuthenticated, refreshSession, revokeSession } from './sessions';

export const authHandlers = [
  implementRoute(configRoutes.getConfig, (_request, { config, smsGateway }) => ({
    isPhoneSignInAvailable: smsGateway !== null,
    termsUrl: config.termsUrl,
    privacyUrl: config.privacyUrl,
  })),

  implementRoute(authRoutes.signUp, async ({ body, language }, context) => {
    const { code, ...credentials } = body;
    const authenticatedUser =
      code === undefined
        ? await signUpUnconfirmed(context, credentials, language)
        : await signUpWithCode(context, { ...credentials, code }, language);
    return createSession(context, authenticatedUser);
  }),

  implementRoute(authRoutes.logIn, async ({ body, language }, context) => {
    const authenticatedUser =
      'phone' in body
        ? await authenticateByPhone(context, body, language)
        : await authenticateByPassword(context, body);
    return createSession(context, authenticatedUser);
  }),

  implementRoute(authRoutes.sendPhoneCode, async ({ body, language }, context) => {
    if (context.smsGateway === null) {
      throw new RequestError('phone_sign_in_unavailable');
    }
    await requestCode(context, { purpose: 'phone_sign_in', destination: body.phone, language });
    return {};
  }),

  implementRoute(authRoutes.sendEmailCode, async ({ body: { email }, language }, context) => {
    if ((await findUserByEmail(context.db, email))?.emailVerifiedAt) {
      throw new RequestError('email_taken');
    }
    await requestCode(context, { purpose: 'email_confirmation', destination: email, language });
    return {};
  }),

  implementRoute(authRoutes.sendPasswordResetCode, async ({ body: { email } }, context) => {
    const user = await findUserByEmail(context.db, email);
    if (user?.emailVerifiedAt) {
      const { language } = user;
      await requestCode(context, { purpose: 'password_reset', destination: email, language });
    }
    return {};
  }),

  implementRoute(authRoutes.resetPassword, async ({ body }, context) => {
    const { email, code, newPassword } = body;
    await consumeCode(context, { purpose: 'password_reset', destination: email }, code);
    const existingUser = await findUserByEmail(context.db, email);
    // The address can have passed to another account since the code was sent.
    if (!existingUser?.emailVerifiedAt) {
      throw new RequestError('invalid_code');
    }
    const user = await replacePassword(context, { userId: existingUser.id, newPassword });
    return createSession(context, { user, isNewUser: false });
  }),

  implementRoute(authRoutes.refreshTokens, ({ body }, context) =>
    refreshSession(context, body.refreshToken),
  ),

  implementRoute(authRoutes.reauthenticate, async ({ caller, body }, context) => {
    if ('password' in body) {
      await assertCurrentPassword(context, caller, body.password);
    } else if (caller.phone) {
      await consumeCode(
        context,
        { purpose: 'phone_sign_in', destination: caller.phone },
        body.code,
      );
    } else {
      throw new RequestError('invalid_code');
    }
    await markSessionAuthenticated(context.db, caller.sessionId);
    return {};
  }),

  implementRoute(authRoutes.logOut, async ({ body }, context) => {
    await revokeSession(context, body.refreshToken);
    return {};
  }),
];
