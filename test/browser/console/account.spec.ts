import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { sessions } from '@gareichi/server/accounts/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { signUpMember } from '../../../dev/server/memberClients';
import { createMember } from '../../support/members';
import { generatePhoneNumber, readLatestCode } from '../../support/oneTimeCodes';
import type { TestServer } from '../../support/testServer';
import { expect, test } from '../support/fixtures';

async function requestAndEnterCode(
  page: Page,
  server: TestServer,
  destination: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Code sent').waitFor();
  await page.getByLabel('Verification code').fill(await readLatestCode(server, destination));
}

test("the server's root leads a guest to sign-in", async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page).toHaveURL(`${server.url}/console/sign-in`);
});

test('signing in returns to the requested page', async ({ openConsole, server }) => {
  const staff = await createMember(server, { isStaff: true });
  const page = await openConsole('/staff/members');
  await page.getByLabel('Email').fill(staff.email);
  await page.getByLabel('Password', { exact: true }).fill(staff.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});

test('signing out ends the session on the server', async ({ openConsole, server }) => {
  const member = await createMember(server);
  const page = await openConsole('/account', { member });
  const response = page.waitForResponse('**/auth/logout');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await response;

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});

test('the chosen language survives a reload', async ({ openConsole }) => {
  const page = await openConsole('/sign-in');
  await page.getByText('日本語').click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible();
});

test('a member signs in by phone', async ({ openConsole, server }) => {
  const phone = generatePhoneNumber();
  const page = await openConsole('/sign-in/phone');
  await page.getByLabel('Mobile number').fill(phone);
  await requestAndEnterCode(page, server, phone);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Trader registration' })).toBeVisible();
});

test('a member resets a forgotten password', async ({ openConsole, server }) => {
  const { email } = await createMember(server);
  const page = await openConsole('/password-reset');
  await page.getByLabel('Email').fill(email);
  await requestAndEnterCode(page, server, email);
  await page.getByLabel('New password').fill(crypto.randomUUID());
  await page.getByRole('button', { name: 'Reset and sign in' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toContainText(email);
});

test('a member confirms their email', async ({ openConsole, server }) => {
  const member = await signUpMember(server);
  const page = await openConsole('/account', { member });
  await page.getByLabel('Verification code').fill(await readLatestCode(server, member.email));
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByText('Email confirmed').waitFor();

  expect((await member.call(profileRoutes.getMe)).isEmailVerified).toBe(true);
});

test('a member who signed in long ago deletes their account with their password', async ({
  openConsole,
  server,
}) => {
  const member = await createMember(server);
  await server.context.db
    .update(sessions)
    .set({ authenticatedAt: new Date(0) })
    .where(eq(sessions.userId, member.id));

  const page = await openConsole('/account/delete', { member });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});
