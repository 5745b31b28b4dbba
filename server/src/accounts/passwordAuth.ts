import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { enforceRateLimit, type RateLimit, resetRateLimit } from '../http/rateLimit';
import { notifyUser } from '../notifications/notifyUser';
import { PASSWORD_CHANGED_NOTICE } from './accountNotices';
import { lockActiveUser } from './lockActiveUser';
import type { AuthenticatedUser } from './sessions';
import { sessions, type UserRow, users } from './tables';

/** Every attempt is counted before the comparison, and a correct password clears the count. */
const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'password',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export interface EmailCredentials {
  email: string;
  password: string;
}

/** The library's default algorithm is Argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function isPasswordOf(user: UserRow, password: string): Promise<boolean> {
  return user.passwordHash !== null && (await verify(user.passwordHash, password));
}

/** The address where there is one, so that every way of trying a password shares one count. */
function getRateLimitSubject(user: UserRow): string {
  return user.email ?? user.id;
}

export async function authenticateByPassword(
  { db }: ServerContext,
  { email, password }: EmailCredentials,
): Promise<AuthenticatedUser> {
  await enforceRateLimit(db, WRONG_PASSWORD_LIMIT, email);
  const candidates = await db
    .select()
    .from(users)
    .where(or(eq(users.email, email), eq(users.releasedEmail, email)))
    // Nulls sort last, which puts the current holder of the address first.
    .orderBy(users.email);

  for (const user of candidates) {
    if (await isPasswordOf(user, password)) {
      await resetRateLimit(db, WRONG_PASSWORD_LIMIT, getRateLimitSubject(user));
      return { user, isNewUser: false };
    }
  }
  throw new RequestError('invalid_credentials');
}

export async function assertCurrentPassword(
  { db }: ServerContext,
  user: UserRow,
  password: string,
): Promise<void> {
  await enforceRateLimit(db, WRONG_PASSWORD_LIMIT, getRateLimitSubject(user));
  if (!(await isPasswordOf(user, password))) {
    throw new RequestError('wrong_password');
  }
  await resetRateLimit(db, WRONG_PASSWORD_LIMIT, getRateLimitSubject(user));
}

/** Stores `newPassword` and revokes every session of the user except `keptSessionId`. */
export async function replacePassword(
  context: ServerContext,
  change: { userId: string; newPassword: string; keptSessionId?: string },
): Promise<UserRow> {
  const { userId, newPassword, keptSessionId } = change;
  const passwordHash = await hashPassword(newPassword);
  const isRevoked = keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId);

  const user = await context.db.transaction(async tx => {
    await lockActiveUser(tx, userId);
    await tx.delete(sessions).where(and(eq(sessions.userId, userId), isRevoked));
    await notifyUser(context, tx, { ...PASSWORD_CHANGED_NOTICE, userId });
    return getOnlyRow(
      await tx.update(users).set({ passwordHash }).where(eq(users.id, userId)).returning(),
    );
  });
  await resetRateLimit(context.db, WRONG_PASSWORD_LIMIT, getRateLimitSubject(user));
  return user;
}
