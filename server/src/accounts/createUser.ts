import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { type UserRow, users } from './tables';

type NewUser = Pick<
  typeof users.$inferInsert,
  'email' | 'emailVerifiedAt' | 'passwordHash' | 'phone' | 'language'
>;

/** Inserts a user with a generated nickname. Signing up accepts the terms. */
export async function createUser(
  { clock }: ServerContext,
  db: QueryRunner,
  newUser: NewUser,
): Promise<UserRow> {
  const now = clock.now();
  const rows = await db
    .insert(users)
    .values({
      ...newUser,
      nickname: `rider${randomInt(100_000, 1_000_000)}`,
      termsAcceptedAt: now,
      createdAt: now,
    })
    .returning();
  return getOnlyRow(rows);
}
