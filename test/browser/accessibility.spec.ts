import type { Page } from '@playwright/test';
import { createAddress } from '../support/addresses';
import { createListing } from '../support/listings';
import { createMember } from '../support/members';
import { createTrade } from '../support/orders';
import { saveBankAccount } from '../support/proceeds';
import { expectNoSeriousViolations } from './support/accessibility';
import { getActiveScreen, getButton } from './support/appPage';
import { test } from './support/sellFixtures';

/** Runs axe once the screen shows `loadedText`, so that it checks content and not a skeleton. */
async function checkScreen(page: Page, loadedText: string): Promise<void> {
  await getActiveScreen(page).getByText(loadedText).first().waitFor();
  await expectNoSeriousViolations(page);
}

test('the screens from Home to the purchase confirmation are accessible', async ({
  server,
  page,
  openApp,
}) => {
  const buyer = await createMember(server);
  await createAddress(buyer);
  await createListing(await createMember(server), { name: 'Rear carrier' });

  await openApp('/', { member: buyer });
  await checkScreen(page, 'Rear carrier');
  await getButton(page, '¥12,000 Rear carrier').click();
  await checkScreen(page, 'Item details');
  await getButton(page, 'Buy').click();
  await checkScreen(page, 'Payment method');
  await getButton(page, 'Review order').click();
  await page.getByRole('dialog').waitFor();
  await expectNoSeriousViolations(page);
});

test('the sell steps are accessible', async ({ page, openSell }) => {
  const flow = await openSell();
  await checkScreen(page, 'Camera');
  await flow.addPhotos(2);
  await checkScreen(page, 'Photos uploaded');
  await flow.getButton('Next').click();
  await flow.fillRequiredFields();
  await checkScreen(page, '¥10,800');
  await flow.getButton('Next').click();
  await checkScreen(page, 'Item details');
});

test("a guest's Search, My page and Sign-in are accessible", async ({ page, openApp }) => {
  await openApp('/search');
  await checkScreen(page, 'Honda');
  await page.getByRole('tab', { name: 'My page' }).click();
  await checkScreen(page, 'From your garage');
  await getButton(page, 'Sign in').click();
  await checkScreen(page, 'Welcome back');
});

test("a seller's screens are accessible in dark mode", async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const { seller } = await createTrade(server, 'completed');
  await saveBankAccount(seller);
  await page.emulateMedia({ colorScheme: 'dark' });

  await openApp('/notifications', { member: seller });
  await checkScreen(page, 'マフラー');
  await page.getByRole('tab', { name: 'My page' }).click();
  await checkScreen(page, '¥10,800');
  await getButton(page, 'Proceeds ¥10,800').click();
  await checkScreen(page, '+¥10,800');
  await activeScreen.getByText('+¥10,800').click();
  await checkScreen(page, 'Timeline');
});
