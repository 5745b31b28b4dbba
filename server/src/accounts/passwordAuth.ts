import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { Language } from '@gareichi/core/i18n/language';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enforceRateLimit, type RateLimit, resetRateLimit } from '../http/rateLimit';
import { type UserRow, users } from './tables';

const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'password',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

interface Credentials {
  email: string;
  password: string;
}

export async function createEmailUser(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
  language: Language,
): Promise<UserRow> {
  const now = clock.now();
  const [user] = await db
    .insert(users)
    .values({
      email,
      // The library's default algorithm is Argon2id.
      passwordHash: await hash(password),
      nickname: `rider${randomInt(100_000, 1_000_000)}`,
      language,
      termsAcceptedAt: now,
      createdAt: now,
    })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) {
    throw new RequestError('email_taken');
  }
  return user;
}

export async function verifyCredentials(
  { db }: ServerContext,
  { email, password }: Credentials,
): Promise<UserRow> {
  await enforceRateLimit(db, WRONG_PASSWORD_LIMIT, email);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new RequestError('invalid_credentials');
  }
  await resetRateLimit(db, WRONG_PASSWORD_LIMIT, email);
  return user;
}
