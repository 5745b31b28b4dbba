import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, isNull } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/connection';
import { type UserRow, users } from './tables';

/**
 * Locks the user's row until `tx` ends. Resolves to `undefined` for an unknown or deleted user.
 * - `key share` excludes only account deletion.
 * - `no key update` also excludes the user's purchases, sales, payouts and profile changes.
 * - `update` also excludes every insert of a row that refers to the user.
 */
export async function lockUser(
  tx: Transaction,
  userId: string,
  strength: LockStrength = 'no key update',
): Promise<UserRow | undefined> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for(strength);
  return user;
}

/** Like `lockUser`, but throws `unauthenticated` if the account was deleted after authorization. */
export async function lockActiveUser(
  tx: Transaction,
  userId: string,
  strength?: LockStrength,
): Promise<UserRow> {
  const user = await lockUser(tx, userId, strength);
  if (!user) {
    throw new RequestError('unauthenticated');
  }
  return user;
}
