import { authRoutes, type AuthResult } from '@gareichi/core/api/authRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import { oneTimeCodes } from '@gareichi/server/accounts/tables';
import { describe, expect, test } from 'vitest';
import { findTablesContaining } from '../../support/findTablesContaining';
import { createClient } from '../../support/members';
import {
  deriveWrongCode,
  generatePhoneNumber,
  readLatestCode,
  requestPhoneCode,
  signInByPhone,
} from '../../support/oneTimeCodes';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const guest = createClient(server);

function logIn(phone: string, code: string): Promise<AuthResult> {
  return guest.call(authRoutes.logIn, { body: { phone, code } });
}

describe('phone sign-in', () => {
  test('creates an account the first time and reuses it afterwards', async () => {
    const phone = generatePhoneNumber();

    const first = await signInByPhone(server, phone);
    const second = await signInByPhone(server, phone);

    expect(first).toMatchObject({ isNewUser: true, user: { phone, hasPassword: false } });
    expect(second).toMatchObject({ isNewUser: false, user: { id: first.user.id } });
  });

  test('treats two spellings of a number as one', async () => {
    await guest.call(authRoutes.sendPhoneCode, { body: { phone: '０８０ー１２３４ー５６７８' } });
    const code = await readLatestCode(server, '+818012345678');

    const { user } = await logIn('+81 80 1234 5678', code);

    expect(user.phone).toBe('+818012345678');
  });

  test('names the invalid field', async () => {
    await expect(logIn('03-1234-5678', '123456')).rejects.toMatchObject({
      fields: { phone: 'Enter a Japanese mobile number of 11 digits' },
    });
  });

  test("reauthenticates only with a code for the member's own number", async () => {
    const phone = generatePhoneNumber();
    const member = createClient(server, await signInByPhone(server, phone));
    const reauthenticate = (code: string) =>
      member.call(authRoutes.reauthenticate, { body: { code } });

    const otherCode = await requestPhoneCode(server, generatePhoneNumber());

    await expect(reauthenticate(otherCode)).rejects.toMatchObject({ code: 'invalid_code' });
    await expect(reauthenticate(await requestPhoneCode(server, phone))).resolves.toEqual({});
  });
});

describe('a one-time code', () => {
  test('is in no table in plain text', async () => {
    const code = await requestPhoneCode(server, generatePhoneNumber());

    // The lookarounds skip digits inside ids, hashes and fractions of seconds.
    expect(await findTablesContaining(server, `(?<![\\w.-])${code}(?![\\w-])`)).toEqual([]);
  });

  test('works once, even for concurrent requests', async () => {
    const phone = generatePhoneNumber();
    const code = await requestPhoneCode(server, phone);

    const results = await Promise.allSettled([logIn(phone, code), logIn(phone, code)]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires', async () => {
    const phone = generatePhoneNumber();
    const code = await requestPhoneCode(server, phone);

    await server.context.db.update(oneTimeCodes).set({ expiresAt: new Date() });

    await expect(logIn(phone, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('is replaced by a resend', async () => {
    const phone = generatePhoneNumber();
    const firstCode = await requestPhoneCode(server, phone);

    await requestPhoneCode(server, phone);

    await expect(logIn(phone, firstCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('allows five attempts, even for concurrent requests', async () => {
    const phone = generatePhoneNumber();
    const code = await requestPhoneCode(server, phone);

    const errors = await Promise.all(
      Array.from({ length: 8 }, () =>
        logIn(phone, deriveWrongCode(code)).catch((error: unknown) => error),
      ),
    );

    expect(errors.filter(error => hasReasonCode(error, 'invalid_code'))).toHaveLength(5);
    await expect(logIn(phone, code)).rejects.toMatchObject({ status: 429 });
  });

  test('is sent five times an hour to one number, without limiting other numbers', async () => {
    const phone = generatePhoneNumber();
    const sendCode = (to: string) => guest.call(authRoutes.sendPhoneCode, { body: { phone: to } });

    await Promise.all(Array.from({ length: 5 }, () => sendCode(phone)));

    await expect(sendCode(phone)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
    await expect(sendCode(generatePhoneNumber())).resolves.toEqual({});
  });
});
