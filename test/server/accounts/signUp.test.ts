import { randomUUID } from 'node:crypto';
import { authRoutes, type AuthResult } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { users } from '@gareichi/server/accounts/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { signUpMember } from '../../../dev/server/memberClients';
import { createClient, createMember, expireRecentSignIn } from '../../support/members';
import { deriveWrongCode, readLatestCode, readOutbox } from '../../support/oneTimeCodes';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const guest = createClient(server);
const PASSWORD = 'correct horse';

function signUp(email: string, password = PASSWORD, code?: string): Promise<AuthResult> {
  return guest.call(authRoutes.signUp, { body: { email, password, code } });
}

async function requestEmailCode(email: string): Promise<string> {
  await server.context.jobQueue.drainJobs();
  await guest.call(authRoutes.sendEmailCode, { body: { email } });
  return readLatestCode(server, email);
}

describe('sign-up', () => {
  test('accepts an email as people type it', async () => {
    const { user } = await signUp('　Ｒｉｄｅｒ＠Example.com ');

    expect(user).toMatchObject({ email: 'rider@example.com', isEmailVerified: false });
  });

  test('stores an Argon2id hash and the time at which the terms were accepted', async () => {
    const { id } = await signUpMember(server);

    const [user] = await server.context.db.select().from(users).where(eq(users.id, id));

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
    expect(user?.termsAcceptedAt).toEqual(user?.createdAt);
  });

  test('rejects an email that a member has confirmed', async () => {
    const { email } = await createMember(server);

    await expect(signUp(email)).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });

  test('creates one account from concurrent requests', async () => {
    const email = `${randomUUID()}@example.com`;

    const results = await Promise.allSettled([signUp(email), signUp(email), signUp(email)]);

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { status: 409 } },
      { reason: { status: 409 } },
    ]);
  });
});

describe('email confirmation', () => {
  test('accepts the code that sign-up mailed, without a recent sign-in', async () => {
    const member = await signUpMember(server);
    await expireRecentSignIn(server, member.id);
    const body = { email: member.email, code: await readLatestCode(server, member.email) };

    const user = await member.call(profileRoutes.confirmEmail, { body });

    expect(user.isEmailVerified).toBe(true);
  });

  test('corrects a mistyped address', async () => {
    const member = await signUpMember(server);
    const email = `${randomUUID()}@example.com`;
    const body = { email, code: await requestEmailCode(email) };

    const user = await member.call(profileRoutes.confirmEmail, { body });

    expect(user).toMatchObject({ email, isEmailVerified: true });
  });

  test('rejects the code of another address', async () => {
    const member = await signUpMember(server);
    const body = { email: 'other@example.com', code: await readLatestCode(server, member.email) };

    await expect(member.call(profileRoutes.confirmEmail, { body })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('needs a recent sign-in to change the address', async () => {
    const member = await createMember(server);
    await expireRecentSignIn(server, member.id);
    const email = `${randomUUID()}@example.com`;
    const body = { email, code: await requestEmailCode(email) };

    await expect(member.call(profileRoutes.confirmEmail, { body })).rejects.toMatchObject({
      status: 403,
      code: 'reauthentication_required',
    });
  });

  test('tells the previous address about a change', async () => {
    const member = await createMember(server);
    const email = `${randomUUID()}@example.com`;

    await member.call(profileRoutes.confirmEmail, {
      body: { email, code: await requestEmailCode(email) },
    });

    expect(await readOutbox(server, member.email)).toContainEqual(
      expect.objectContaining({ subject: '[Gareichi] Your email was changed' }),
    );
  });
});

describe('an address that a stranger left unconfirmed', () => {
  test('needs a code to sign up', async () => {
    const { email } = await signUpMember(server);

    await expect(signUp(email)).rejects.toMatchObject({ status: 409, code: 'email_unconfirmed' });
  });

  test('stays with the stranger after a wrong code', async () => {
    const stranger = await signUpMember(server);
    const wrongCode = deriveWrongCode(await requestEmailCode(stranger.email));

    await expect(signUp(stranger.email, PASSWORD, wrongCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
    expect(await stranger.call(profileRoutes.getMe)).toMatchObject({ email: stranger.email });
  });

  test('gives its owner a separate account', async () => {
    const stranger = await signUpMember(server);

    const { user } = await signUp(stranger.email, PASSWORD, await requestEmailCode(stranger.email));

    expect(user.id).not.toBe(stranger.id);
    expect(user).toMatchObject({ email: stranger.email, isEmailVerified: true });
    expect(await stranger.call(profileRoutes.getMe)).toMatchObject({ email: null });
  });

  test('signs each of the two in to their own account', async () => {
    const { id: strangerId, email, password } = await signUpMember(server);
    const { user: owner } = await signUp(email, PASSWORD, await requestEmailCode(email));

    const strangerLogin = await guest.call(authRoutes.logIn, { body: { email, password } });
    const ownerLogin = await guest.call(authRoutes.logIn, { body: { email, password: PASSWORD } });

    expect([strangerLogin.user.id, ownerLogin.user.id]).toEqual([strangerId, owner.id]);
  });
});

test('signing up again with the same password and a code confirms the first account', async () => {
  const { id, email, password } = await signUpMember(server);

  const result = await signUp(email, password, await requestEmailCode(email));

  expect(result).toMatchObject({ isNewUser: false, user: { id, isEmailVerified: true } });
});
