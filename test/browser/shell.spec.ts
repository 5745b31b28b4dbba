import { expect, test } from './support/fixtures';

test('the selected tab survives a reload', async ({ page, openApp }) => {
  await openApp('/');
  await page.getByRole('tab', { name: 'My page' }).click();
  await expect(page).toHaveURL(/\/app\/my-page$/);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'My page', selected: true })).toBeVisible();
});

test('the Offline banner follows the connection', async ({ context, activeScreen, openApp }) => {
  await openApp('/');
  const banner = activeScreen.getByText('Offline', { exact: true });

  await context.setOffline(true);
  await expect(banner).toBeVisible();

  await context.setOffline(false);
  await expect(banner).toBeHidden();
});

test('the in-app browser closes at its return URL', async ({ page, openApp }) => {
  await openApp('/browser?title=Payment&url=/health&returnUrl=/health');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test.describe('on a phone in an unsupported language', () => {
  test.use({ locale: 'fr-FR' });

  test('the app is in Japanese', async ({ page, openApp }) => {
    await openApp('/');

    await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
  });
});
