import { authRoutes, type AuthResult } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signUpMember } from '../../../dev/server/memberClients';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createClient, createMember } from '../../support/members';
import { readLatestCode, readOutbox } from '../../support/oneTimeCodes';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const guest = createClient(server);
const newPassword = 'a new password';

function logIn(email: string, password: string): Promise<AuthResult> {
  return guest.call(authRoutes.logIn, { body: { email, password } });
}

async function submitWrongPasswords(email: string, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(logIn(email, 'wrong')).rejects.toMatchObject({ code: 'invalid_credentials' });
  }
}

async function resetPassword(email: string): Promise<AuthResult> {
  await server.context.jobQueue.drainJobs();
  await guest.call(authRoutes.sendPasswordResetCode, { body: { email } });
  const code = await readLatestCode(server, email);
  return guest.call(authRoutes.resetPassword, { body: { email, code, newPassword } });
}

describe('sign-in', () => {
  test('names the invalid field', async () => {
    await expect(logIn('rider', 'password')).rejects.toMatchObject({
      fields: { email: 'Enter a valid email address' },
    });
  });

  test('locks an account on every server after 10 wrong passwords', async () => {
    const { email, password } = await createMember(server);
    const { databaseUrl, mediaStore, config } = server.context;
    const secondServer = await startDevServer({
      databaseUrl,
      mediaStore,
      tokenSecret: config.tokenSecret,
    });
    onTestFinished(secondServer.close);

    await submitWrongPasswords(email, 10);

    await expect(
      createClient(secondServer).call(authRoutes.logIn, { body: { email, password } }),
    ).rejects.toMatchObject({ status: 429 });
  });

  test('does not lock other accounts at the same IP address', async () => {
    const { id, email, password } = await createMember(server);

    await submitWrongPasswords('unknown@example.com', 10);

    await expect(logIn(email, password)).resolves.toMatchObject({ user: { id } });
  });

  test('shares its count of wrong passwords with reauthentication', async () => {
    const member = await createMember(server);
    await submitWrongPasswords(member.email, 9);

    await expect(
      member.call(authRoutes.reauthenticate, { body: { password: 'wrong' } }),
    ).rejects.toMatchObject({ code: 'wrong_password' });

    await expect(logIn(member.email, member.password)).rejects.toMatchObject({ status: 429 });
  });
});

describe('password change', () => {
  test('needs the current password', async () => {
    const member = await createMember(server);

    await expect(
      member.call(profileRoutes.changePassword, {
        body: { currentPassword: 'wrong', newPassword },
      }),
    ).rejects.toMatchObject({ code: 'wrong_password' });
  });

  test('signs out every other device', async () => {
    const member = await createMember(server);
    const otherDevice = createClient(server, await logIn(member.email, member.password));

    await member.call(profileRoutes.changePassword, {
      body: { currentPassword: member.password, newPassword },
    });

    await expect(otherDevice.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
    await expect(member.call(profileRoutes.getMe)).resolves.toMatchObject({ id: member.id });
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { id, email, password } = await createMember(server);

    await resetPassword(email);

    await expect(logIn(email, password)).rejects.toMatchObject({ status: 401 });
    await expect(logIn(email, newPassword)).resolves.toMatchObject({ user: { id } });
  });

  test('signs out every other device', async () => {
    const member = await createMember(server);

    await resetPassword(member.email);

    await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('unlocks a locked account', async () => {
    const { id, email } = await createMember(server);
    await submitWrongPasswords(email, 10);

    await resetPassword(email);

    await expect(logIn(email, newPassword)).resolves.toMatchObject({ user: { id } });
  });

  test('sends nothing to an unconfirmed address, and rejects its confirmation code', async () => {
    const { email } = await signUpMember(server);

    await expect(resetPassword(email)).rejects.toMatchObject({ code: 'invalid_code' });

    expect(await readOutbox(server, email)).toMatchObject([
      { subject: '[Gareichi] Confirm your email' },
    ]);
  });

  test("mails in the member's language", async () => {
    const member = await createMember(server);
    await member.call(profileRoutes.updateMe, { body: { language: 'ja' } });

    await guest.call(authRoutes.sendPasswordResetCode, { body: { email: member.email } });

    expect(await readOutbox(server, member.email)).toContainEqual(
      expect.objectContaining({ subject: '【ガレイチ】パスワードの再設定' }),
    );
  });
});
