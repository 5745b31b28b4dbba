import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { type UserRow, users } from './tables';

/**
 * Locks the user's row until `tx` ends, which serializes `tx` with account deletion.
 * Throws `unauthenticated` if the account was deleted after the request was authorized.
 */
export async function lockActiveUser(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) {
    throw new RequestError('unauthenticated');
  }
  return user;
}
