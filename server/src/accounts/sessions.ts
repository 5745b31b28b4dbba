import type { authRoutes, TokenPair } from '@gareichi/core/api/authRoutes';
import { addMilliseconds, SECOND_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { lockActiveUser } from './lockActiveUser';
import { type SessionRow, sessions, type UserRow } from './tables';
import { signTokenPair, type TokenClaims, verifyToken } from './tokens';
import { toCurrentUser } from './userMappers';

/** Longer than a client's request timeout, so that a refresh already in flight still succeeds. */
const ROTATION_GRACE_MS = 30 * SECOND_MS;

/** A user who has just proved a password or a one-time code. */
export interface AuthenticatedUser {
  user: UserRow;
  isNewUser: boolean;
}

export async function createSession(
  { db, config }: ServerContext,
  { user, isNewUser }: AuthenticatedUser,
): Promise<z.input<typeof authRoutes.logIn.response>> {
  const now = new Date();
  const rows = await db.transaction(async tx => {
    // A password change since `user` was read revoked every session, and must revoke this one too.
    if ((await lockActiveUser(tx, user.id)).passwordHash !== user.passwordHash) {
      throw new RequestError('invalid_credentials');
    }
    return tx
      .insert(sessions)
      .values({ userId: user.id, authenticatedAt: now, refreshedAt: now, generationUsedAt: now })
      .returning();
  });
  const tokens = await signTokenPair(config, getOnlyRow(rows));
  return { ...tokens, user: toCurrentUser(config, user), isNewUser };
}

/** Advances the session if `claims` are of its current generation. */
async function rotateSession(db: Database, claims: TokenClaims): Promise<SessionRow | undefined> {
  const [session] = await db
    .update(sessions)
    .set({ generation: claims.generation + 1, generationUsedAt: null, refreshedAt: new Date() })
    .where(and(eq(sessions.id, claims.sid), eq(sessions.generation, claims.generation)))
    .returning();
  return session;
}

/** Renews the session if the successor of `claims` is unused, or was first used only just now. */
async function repeatRotation(db: Database, claims: TokenClaims): Promise<SessionRow | undefined> {
  const graceStart = addMilliseconds(new Date(), -ROTATION_GRACE_MS);
  const [session] = await db
    .update(sessions)
    .set({ refreshedAt: new Date() })
    .where(
      and(
        eq(sessions.id, claims.sid),
        eq(sessions.generation, claims.generation + 1),
        or(isNull(sessions.generationUsedAt), gt(sessions.generationUsedAt, graceStart)),
      ),
    )
    .returning();
  return session;
}

/**
 * Rotates `refreshToken`. A repeat yields the same generation again, so a lost reply or two
 * concurrent refreshes sign nobody out. Once the successor is in use, a repeat means that the
 * token was copied, and revokes the session.
 */
export async function refreshSession(
  { db, config }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = await verifyToken(config, 'refresh', refreshToken);
  if (!claims) {
    throw new RequestError('unauthenticated');
  }

  const session = (await rotateSession(db, claims)) ?? (await repeatRotation(db, claims));
  if (!session) {
    await db.delete(sessions).where(eq(sessions.id, claims.sid));
    throw new RequestError('unauthenticated');
  }
  return signTokenPair(config, session);
}

/** Records the first use of a generation's tokens, which proves that the client received them. */
export async function markGenerationUsed(db: Database, claims: TokenClaims): Promise<void> {
  await db
    .update(sessions)
    .set({ generationUsedAt: new Date() })
    .where(and(eq(sessions.id, claims.sid), eq(sessions.generation, claims.generation)));
}

export async function markSessionAuthenticated(db: Database, sessionId: string): Promise<void> {
  await db.update(sessions).set({ authenticatedAt: new Date() }).where(eq(sessions.id, sessionId));
}

export async function revokeSession(
  { db, config }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const claims = await verifyToken(config, 'refresh', refreshToken);
  if (claims) {
    await db.delete(sessions).where(eq(sessions.id, claims.sid));
  }
}
