import { authRoutes, type TokenPair } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { sessions } from '@gareichi/server/accounts/tables';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createClient, createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { db } = server.context;

function refreshTokens({ refreshToken }: TokenPair): Promise<TokenPair> {
  return createClient(server).call(authRoutes.refreshTokens, { body: { refreshToken } });
}

function readProfile(tokens: TokenPair): Promise<CurrentUser> {
  return createClient(server, tokens).call(profileRoutes.getMe);
}

/** Sessions run on real time, so their stored times are moved back by `interval` instead. */
async function backdateSession(userId: string, interval: string): Promise<void> {
  await db
    .update(sessions)
    .set({
      refreshedAt: sql`${sessions.refreshedAt} - ${interval}::interval`,
      generationUsedAt: sql`${sessions.generationUsedAt} - ${interval}::interval`,
    })
    .where(eq(sessions.userId, userId));
}

test('a refresh whose reply was lost can be repeated a month later', async () => {
  const { id, tokens } = await createMember(server);
  await refreshTokens(tokens);
  await readProfile(tokens);
  await backdateSession(id, '30 days');

  const newTokens = await refreshTokens(tokens);

  await expect(readProfile(newTokens)).resolves.toMatchObject({ id });
});

test('the previous refresh token still works just after its successor was used', async () => {
  const { id, tokens } = await createMember(server);
  await readProfile(await refreshTokens(tokens));

  const newTokens = await refreshTokens(tokens);

  await expect(readProfile(newTokens)).resolves.toMatchObject({ id });
});

test('the previous refresh token revokes the session 30 seconds after its successor was used', async () => {
  const { id, tokens } = await createMember(server);
  const successor = await refreshTokens(tokens);
  await readProfile(successor);
  await backdateSession(id, '30 seconds');

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });

  await expect(readProfile(successor)).rejects.toMatchObject({ status: 401 });
});

test('an access token is not accepted as a refresh token', async () => {
  const { accessToken } = (await createMember(server)).tokens;

  await expect(refreshTokens({ accessToken, refreshToken: accessToken })).rejects.toMatchObject({
    status: 401,
  });
});

test('the daily task deletes only sessions that were idle for 90 days', async () => {
  const idleMember = await createMember(server);
  const activeMember = await createMember(server);
  await backdateSession(idleMember.id, '91 days');
  await backdateSession(activeMember.id, '89 days');

  await server.context.jobQueue.runDueWork(server.context);

  expect(await db.$count(sessions, eq(sessions.userId, idleMember.id))).toBe(0);
  expect(await db.$count(sessions, eq(sessions.userId, activeMember.id))).toBe(1);
});
