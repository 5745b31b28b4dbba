import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { getOnlyRow, isConstraintViolation } from '../database/rows';
import { notifyUser } from '../notifications/notifyUser';
import { EMAIL_CHANGED_NOTICE, EMAIL_RELEASED_NOTICE } from './accountNotices';
import { lockActiveUser } from './lockActiveUser';
import { type UserRow, users } from './tables';

export async function findUserByEmail(
  db: QueryRunner,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Rethrows `error`, as `email_taken` if it is a violation of the unique email. */
export function rethrowAsEmailTaken(error: unknown): never {
  throw isConstraintViolation(error, 'users_email_unique')
    ? new RequestError('email_taken')
    : error;
}

/**
 * Frees `email` for its proven owner. An account that holds it unconfirmed keeps all its data, and
 * can still sign in with that address and its own password until it confirms another address.
 */
export async function releaseUnconfirmedEmail(
  context: ServerContext,
  tx: Transaction,
  email: string,
): Promise<void> {
  const [previousUser] = await tx
    .update(users)
    .set({ email: null, releasedEmail: email })
    .where(and(eq(users.email, email), isNull(users.emailVerifiedAt)))
    .returning();
  if (previousUser) {
    await notifyUser(context, tx, { ...EMAIL_RELEASED_NOTICE, userId: previousUser.id });
  }
}

/** Makes `email` the user's confirmed address. The caller has consumed a code sent to it. */
export function setConfirmedEmail(
  context: ServerContext,
  userId: string,
  email: string,
): Promise<UserRow> {
  return context.db
    .transaction(async tx => {
      const user = await lockActiveUser(tx, userId);
      if (user.email !== email) {
        await releaseUnconfirmedEmail(context, tx, email);
      }
      if (user.emailVerifiedAt) {
        // Precedes the update, so that the mail goes to the previous address.
        await notifyUser(context, tx, { ...EMAIL_CHANGED_NOTICE, userId });
      }
      const rows = await tx
        .update(users)
        .set({ email, emailVerifiedAt: context.clock.now(), releasedEmail: null })
        .where(eq(users.id, userId))
        .returning();
      return getOnlyRow(rows);
    })
    .catch(rethrowAsEmailTaken);
}
