import { randomUUID } from 'node:crypto';
import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import type { Locator } from '@playwright/test';
import { signUpMember } from '../../dev/server/memberClients';
import { ADDRESS_BODY, createAddress } from '../support/addresses';
import { createClient, createMember } from '../support/members';
import { deriveWrongCode, generatePhoneNumber, readLatestCode } from '../support/oneTimeCodes';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a new password';

async function submitCredentials(
  screen: Locator,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await screen.getByLabel('Email', { exact: true }).fill(email);
  await screen.getByLabel('Password', { exact: true }).fill(password);
  await screen.getByLabel('Password', { exact: true }).press('Enter');
}

test('a guest who signs up returns to the screen they came from', async ({
  server,
  activeScreen,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  await openApp('/profile');
  await activeScreen.getByRole('button', { name: 'Sign in or sign up' }).click();
  await activeScreen.getByRole('button', { name: 'Sign up', exact: true }).click();
  await submitCredentials(activeScreen, { email, password: NEW_PASSWORD });

  await activeScreen.getByRole('button', { name: 'Enter the code' }).click();
  await activeScreen.getByLabel('Verification code').fill(await readLatestCode(server, email));
  await activeScreen.getByLabel('Nickname').fill('カブ主');
  await expect(activeScreen.getByRole('button', { name: 'Enter the code' })).toBeHidden();
  await activeScreen.getByRole('button', { name: 'Get started' }).click();

  await expect(activeScreen.getByRole('button', { name: 'Choose a photo' })).toBeVisible();
  await expect(activeScreen.getByLabel('Nickname')).toHaveValue('カブ主');
});

test('a guest signs in by phone after one wrong code', async ({
  server,
  activeScreen,
  openApp,
}) => {
  const phone = generatePhoneNumber();
  await openApp('/sign-in');
  await activeScreen.getByRole('tab', { name: 'By phone' }).click();
  await activeScreen.getByLabel('Mobile number').fill(formatPhoneNumber(phone));
  await activeScreen.getByRole('button', { name: 'Send code' }).click();
  const codeField = activeScreen.getByLabel('Verification code');
  await codeField.waitFor();
  const code = await readLatestCode(server, phone);

  await codeField.fill(deriveWrongCode(code));
  await expect(activeScreen.getByText('The code is incorrect or has expired')).toBeVisible();
  await codeField.pressSequentially(code);

  await expect(activeScreen.getByText('Welcome to Gareichi')).toBeVisible();
});

test('a member resets a forgotten password', async ({ page, server, activeScreen, openApp }) => {
  const { email } = await createMember(server);
  await openApp('/sign-in');
  await submitCredentials(activeScreen, { email, password: 'a wrong password' });
  await expect(activeScreen.getByText('The email or password is incorrect')).toBeVisible();

  await activeScreen.getByRole('button', { name: 'Forgot your password?' }).click();
  await activeScreen.getByRole('button', { name: 'Send code' }).click();
  await activeScreen.getByLabel('New password').fill(NEW_PASSWORD);
  await activeScreen.getByLabel('Verification code').fill(await readLatestCode(server, email));
  await activeScreen.getByRole('button', { name: 'Reset and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(
    createClient(server).call(authRoutes.logIn, { body: { email, password: NEW_PASSWORD } }),
  ).resolves.toMatchObject({ user: { email } });
});

test('an expired sign-in opens Sign-in, which returns to the same screen', async ({
  page,
  server,
  activeScreen,
  openApp,
}) => {
  const member = await createMember(server);
  await createAddress(member);
  await openApp('/settings', { member });
  const addressesRow = activeScreen.getByRole('button', { name: 'Addresses' });
  await addressesRow.waitFor();

  await member.call(authRoutes.logOut, { body: member.tokens });
  await addressesRow.click();

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await submitCredentials(activeScreen, member);
  await expect(activeScreen.getByText(ADDRESS_BODY.name)).toBeVisible();
});

test('the owner of an address that a stranger left unconfirmed signs up', async ({
  page,
  server,
  activeScreen,
  openApp,
}) => {
  const { email } = await signUpMember(server);
  await openApp('/sign-up');
  await submitCredentials(activeScreen, { email, password: NEW_PASSWORD });

  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = activeScreen.getByLabel('Verification code');
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(server, email));

  await expect(activeScreen.getByText('Welcome to Gareichi')).toBeVisible();
});

test('"Register as trader" opens the console in the in-app browser', async ({
  activeScreen,
  openApp,
}) => {
  await openApp('/sign-up');

  await activeScreen.getByRole('button', { name: 'Register as trader' }).click();

  await expect(activeScreen.locator('iframe')).toHaveAttribute(
    'src',
    /\/console\/application\?lang=en$/,
  );
});
