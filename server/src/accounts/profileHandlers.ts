import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { eq } from 'drizzle-orm';
import { implementRoute } from '../http/implementRoute';
import { lockOwnedMedia } from '../media/ownedMedia';
import { setConfirmedEmail } from './emailOwnership';
import { lockActiveUser } from './lockActiveUser';
import { consumeCode } from './oneTimeCodes';
import { assertCurrentPassword, replacePassword } from './passwordAuth';
import { assertRecentSignIn } from './recentSignIn';
import { users } from './tables';
import { toCurrentUser } from './userMappers';

export const profileHandlers = [
  implementRoute(profileRoutes.getMe, ({ caller }, { config }) => toCurrentUser(config, caller)),

  implementRoute(profileRoutes.updateMe, async ({ caller, body }, { db, config }) => {
    if (Object.keys(body).length > 0) {
      await db.transaction(async tx => {
        await lockActiveUser(tx, caller.id);
        await lockOwnedMedia(tx, caller.id, body.avatarMediaId ? [body.avatarMediaId] : []);
        await tx.update(users).set(body).where(eq(users.id, caller.id));
      });
    }
    return toCurrentUser(config, { ...caller, ...body });
  }),

  implementRoute(profileRoutes.confirmEmail, async ({ caller, body: { email, code } }, context) => {
    if (email !== caller.email) {
      assertRecentSignIn(caller);
    } else if (caller.emailVerifiedAt) {
      // A repeat after a lost reply, whose code is already consumed.
      return toCurrentUser(context.config, caller);
    }
    await consumeCode(context, { purpose: 'email_confirmation', destination: email }, code);
    return toCurrentUser(context.config, await setConfirmedEmail(context, caller.id, email));
  }),

  implementRoute(profileRoutes.changePassword, async ({ caller, body }, context) => {
    await assertCurrentPassword(context, caller, body.currentPassword);
    await replacePassword(context, {
      userId: caller.id,
      newPassword: body.newPassword,
      keptSessionId: caller.sessionId,
    });
    return {};
  }),
];
