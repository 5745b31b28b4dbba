import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { eq } from 'drizzle-orm';
import { implementRoute } from '../http/implementRoute';
import { lockOwnedMedia } from '../media/ownedMedia';
import { users } from './tables';
import { toCurrentUser } from './userMappers';

export const profileHandlers = [
  implementRoute(profileRoutes.getMe, ({ caller }, { config }) => toCurrentUser(config, caller)),

  implementRoute(profileRoutes.updateMe, async ({ caller, body }, { db, config }) => {
    if (Object.keys(body).length > 0) {
      await db.transaction(async tx => {
        await lockOwnedMedia(tx, caller.id, body.avatarMediaId ? [body.avatarMediaId] : []);
        await tx.update(users).set(body).where(eq(users.id, caller.id));
      });
    }
    return toCurrentUser(config, { ...caller, ...body });
  }),
];
