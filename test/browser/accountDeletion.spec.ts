import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { createClient, createMember, expireRecentSignIn } from '../support/members';
import { generatePhoneNumber, readLatestCode, signInByPhone } from '../support/oneTimeCodes';
import { createTrade } from '../support/orders';
import { expect, test } from './support/fixtures';

const DELETE_BUTTON = { name: 'Delete my account' };

test('a member deletes their account after giving the password again', async ({
  page,
  server,
  activeScreen,
  openApp,
}) => {
  const member = await createMember(server);
  await expireRecentSignIn(server, member.id);
  await openApp('/settings', { member });

  await activeScreen.getByRole('button', { name: 'Delete account' }).click();
  await activeScreen.getByRole('button', DELETE_BUTTON).click();
  await page.getByRole('dialog').getByRole('button', DELETE_BUTTON).click();
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});

test('a phone member deletes their account after entering an SMS code', async ({
  page,
  server,
  activeScreen,
  openApp,
}) => {
  const phone = generatePhoneNumber();
  const { user, accessToken, refreshToken } = await signInByPhone(server, phone);
  const tokens = { accessToken, refreshToken };
  await expireRecentSignIn(server, user.id);
  await openApp('/settings/delete-account', { member: { id: user.id, tokens } });

  await activeScreen.getByRole('button', DELETE_BUTTON).click();
  await page.getByRole('dialog').getByRole('button', DELETE_BUTTON).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Verification code');
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(server, phone));

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(createClient(server, tokens).call(profileRoutes.getMe)).rejects.toMatchObject({
    status: 401,
  });
});

test('deletion explains that an order is in progress', async ({
  server,
  activeScreen,
  openApp,
}) => {
  const { buyer } = await createTrade(server, 'paid');

  await openApp('/settings/delete-account', { member: buyer });

  await expect(activeScreen.getByText('You have an order in progress')).toBeVisible();
  await expect(activeScreen.getByRole('button', DELETE_BUTTON)).toBeDisabled();
});
