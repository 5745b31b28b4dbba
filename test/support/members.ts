import { sessions, users } from '@gareichi/server/accounts/tables';
import { eq } from 'drizzle-orm';
import { type Member, signUpMember } from '../../dev/server/memberClients';
import type { ServerAccess } from './testServer';

export { createClient, type Member } from '../../dev/server/memberClients';

type UserColumns = Partial<typeof users.$inferInsert>;

export async function updateUserRow(
  server: ServerAccess,
  userId: string,
  columns: UserColumns,
): Promise<void> {
  await server.context.db.update(users).set(columns).where(eq(users.id, userId));
}

/** Signs up a member with a verified email. `columns` sets a role, such as `{ isStaff: true }`. */
export async function createMember(
  server: ServerAccess,
  columns: UserColumns = {},
): Promise<Member> {
  const member = await signUpMember(server);
  await updateUserRow(server, member.id, {
    emailVerifiedAt: server.context.clock.now(),
    ...columns,
  });
  return member;
}

/** Backdates the member's sign-ins, so that `assertRecentSignIn` rejects them. */
export async function expireRecentSignIn(server: ServerAccess, userId: string): Promise<void> {
  await server.context.db
    .update(sessions)
    .set({ authenticatedAt: new Date(0) })
    .where(eq(sessions.userId, userId));
}
