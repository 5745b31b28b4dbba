import type { AccessRule } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/preparedQuery';
import { markGenerationUsed } from './sessions';
import { sessions, type UserRow, users } from './tables';
import { verifyToken } from './tokens';

/** The signed-in user of a request. */
export interface Caller extends UserRow {
  sessionId: string;
  /** When this session last proved a password or one-time code, in real time. */
  authenticatedAt: Date;
}

const getCallerQuery = definePreparedQuery(db =>
  db
    .select({
      ...getTableColumns(users),
      sessionId: sessions.id,
      authenticatedAt: sessions.authenticatedAt,
      generationUsedAt: sessions.generationUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('caller'),
);

/** Reads the user on every request, so that suspension and revocation apply immediately. */
async function authenticateCaller(
  { db, config }: ServerContext,
  authorization = '',
): Promise<Caller> {
  const accessToken = /^Bearer (.+)$/i.exec(authorization)?.[1];
  const claims = accessToken && (await verifyToken(config, 'access', accessToken));
  if (!claims) {
    throw new RequestError('unauthenticated');
  }

  const [caller] = await getCallerQuery(db).execute({ sessionId: claims.sid });
  if (!caller) {
    throw new RequestError('unauthenticated');
  }
  if (caller.generationUsedAt === null) {
    await markGenerationUsed(db, claims);
  }
  return caller;
}

/** Resolves to the caller, or `null` for a guest. Throws unless `access` permits the call. */
export async function authorizeCaller(
  context: ServerContext,
  access: AccessRule,
  authorization: string | undefined,
): Promise<Caller | null> {
  if (access === 'public' || (access === 'guest_or_member' && !authorization)) {
    return null;
  }

  const caller = await authenticateCaller(context, authorization);
  if (access === 'guest_or_member' || access === 'member') {
    return caller;
  }
  if (caller.suspended) {
    throw new RequestError('account_suspended');
  }
  if (access === 'trader' && caller.traderStatus !== 'approved') {
    throw new RequestError('trader_not_approved');
  }
  if (access === 'staff' && !caller.isStaff) {
    throw new RequestError('forbidden');
  }
  return caller;
}
