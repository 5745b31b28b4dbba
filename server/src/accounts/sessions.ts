import type { TokenPair } from '@gareichi/core/api/authRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { sessions } from './tables';
import { signTokenPair, verifyToken } from './tokens';

export async function createSession(
  { db, config }: ServerContext,
  userId: string,
): Promise<TokenPair> {
  const now = new Date();
  const rows = await db
    .insert(sessions)
    .values({ userId, authenticatedAt: now, refreshedAt: now })
    .returning();
  return signTokenPair(config, getOnlyRow(rows));
}

/**
 * Rotates `refreshToken`. The previous token yields the same successor again, so a lost reply or
 * two concurrent refreshes sign nobody out. Any older token was copied, and revokes the session.
 */
export async function refreshSession(
  { db, config }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = await verifyToken(config, 'refresh', refreshToken);
  if (!claims) {
    throw new RequestError('unauthenticated');
  }

  const nextGeneration = claims.generation + 1;
  const [session] = await db
    .update(sessions)
    .set({ generation: nextGeneration, refreshedAt: new Date() })
    .where(
      and(
        eq(sessions.id, claims.sid),
        inArray(sessions.generation, [claims.generation, nextGeneration]),
      ),
    )
    .returning();
  if (!session) {
    await db.delete(sessions).where(eq(sessions.id, claims.sid));
    throw new RequestError('unauthenticated');
  }
  return signTokenPair(config, session);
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

export async function markSessionAuthenticated(
  { db }: ServerContext,
  sessionId: string,
): Promise<void> {
  await db.update(sessions).set({ authenticatedAt: new Date() }).where(eq(sessions.id, sessionId));
}
