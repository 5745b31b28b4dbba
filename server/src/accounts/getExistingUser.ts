import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, isNull } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { type UserRow, users } from './tables';

/** Throws `not_found` if `userId` is unknown or its account is deleted. */
export async function getExistingUser(db: QueryRunner, userId: string): Promise<UserRow> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  if (!user) {
    throw new RequestError('not_found');
  }
  return user;
}
