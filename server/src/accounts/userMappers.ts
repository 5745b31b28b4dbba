import type { currentUserSchema, PublicUser } from '@gareichi/core/api/userSchemas';
import type { z } from 'zod';
import type { ServerConfig } from '../context';
import { getPhotoUrl } from '../media/photoUrls';
import { type UserRow, users } from './tables';

/** The selection that `toPublicUser` needs. */
export const publicUserColumns = {
  id: users.id,
  nickname: users.nickname,
  type: users.type,
  avatarMediaId: users.avatarMediaId,
  ratingGood: users.ratingGood,
  ratingBad: users.ratingBad,
};

export function toPublicUser(
  config: ServerConfig,
  user: Pick<UserRow, keyof typeof publicUserColumns>,
): PublicUser {
  const { id, nickname, type, avatarMediaId, ratingGood, ratingBad } = user;
  const avatarUrl = avatarMediaId && getPhotoUrl(config, avatarMediaId, 'thumbnail');
  return { id, nickname, type, avatarUrl, ratingGood, ratingBad };
}

export function toCurrentUser(
  config: ServerConfig,
  user: UserRow,
): z.input<typeof currentUserSchema> {
  return {
    ...user,
    ...toPublicUser(config, user),
    isEmailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
  };
}
