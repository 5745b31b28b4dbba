import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { type UserRow, users } from './tables';

/**
 * Resolves to `false` if no member has confirmed `email`. An unconfirmed address never
 * qualifies, because anyone can sign up with it.
 */
export async function setStaffRole(
  db: Database,
  email: string,
  isStaff: boolean,
): Promise<boolean> {
  const { rowCount } = await db
    .update(users)
    .set({ isStaff })
    .where(and(eq(users.email, email), isNotNull(users.emailVerifiedAt)));
  return rowCount === 1;
}

/** A suspension also suspends the staff role. */
export function isActiveStaff(user: Pick<UserRow, 'isStaff' | 'suspended'>): boolean {
  return user.isStaff && !user.suspended;
}
