import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { createSolidImage } from '../support/listings';
import { createMember } from '../support/members';
import { expect, test } from './support/fixtures';

test('a postal code fills in the start of a new address', async ({
  server,
  activeScreen,
  openApp,
}) => {
  const member = await createMember(server);
  await openApp('/addresses', { member });
  await activeScreen.getByRole('button', { name: 'Add an address' }).click();

  await activeScreen.getByLabel('Full name').fill('山田 太郎');
  await activeScreen.getByLabel('Postal code').fill('１０４－００６１');
  await expect(activeScreen.getByLabel('City and street')).toHaveValue('中央区銀座');
  await activeScreen.getByLabel('City and street').fill('中央区銀座1-2-3');
  await activeScreen.getByLabel('Phone number').fill('03 1234 5678');
  await activeScreen.getByRole('button', { name: 'Save' }).click();

  await expect(activeScreen.getByText('東京都中央区銀座1-2-3')).toBeVisible();
  expect((await member.call(addressRoutes.listAddresses)).items).toMatchObject([
    { postalCode: '1040061', phone: '0312345678' },
  ]);
});

test('a member sets an avatar', async ({ page, server, activeScreen, openApp }) => {
  const member = await createMember(server);
  const buffer = await createSolidImage().jpeg().toBuffer();
  await openApp('/profile', { member });

  const fileChooser = page.waitForEvent('filechooser');
  await activeScreen.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'avatar.jpg', mimeType: 'image/jpeg', buffer });
  await activeScreen.getByRole('button', { name: 'Remove photo' }).waitFor();
  await activeScreen.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await member.call(profileRoutes.getMe)).avatarUrl).toContain('/media/');
});

test('mail follows a language that was chosen offline', async ({
  context,
  server,
  activeScreen,
  openApp,
}) => {
  const member = await createMember(server);
  await openApp('/settings', { member });
  await context.setOffline(true);

  await activeScreen.getByRole('radio', { name: '日本語' }).click();
  await expect(activeScreen.getByRole('heading', { name: '設定' })).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => member.call(profileRoutes.getMe)).toMatchObject({ language: 'ja' });
});

test('a member unblocks another', async ({ server, activeScreen, openApp }) => {
  const member = await createMember(server);
  const blockedMember = await createMember(server, { nickname: 'ハヤブサ' });
  await member.call(blockRoutes.blockMember, { params: { id: blockedMember.id } });
  await openApp('/settings/blocked-members', { member });

  await activeScreen.getByRole('button', { name: 'Unblock ハヤブサ' }).click();

  await expect(activeScreen.getByText('You have blocked nobody')).toBeVisible();
});

test('signing out revokes the session', async ({ page, server, activeScreen, openApp }) => {
  const member = await createMember(server);
  await openApp('/settings', { member });

  await activeScreen.getByRole('button', { name: 'Sign out' }).click();
  const logOutResponse = page.waitForResponse('**/auth/logout');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await logOutResponse;

  await expect(member.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});
