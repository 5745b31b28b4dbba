import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Page } from '@playwright/test';
import { createAddress } from '../../support/addresses';
import { buildListingBody, createListing } from '../../support/listings';
import { createMember, type Member } from '../../support/members';
import type { TestServer } from '../../support/testServer';
import { getActiveScreen } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { addAddress } from '../support/formSteps';
import { pauseRequests } from '../support/pauseRequests';

async function createBuyer(server: TestServer): Promise<Member> {
  const buyer = await createMember(server);
  await createAddress(buyer);
  return buyer;
}

function getPurchasePath(listing: Listing): string {
  return `/listings/${listing.id}/purchase`;
}

async function confirmPurchase(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('button', { name: /^Confirm purchase/ }).click();
}

test('acceptance check 5: paying at a store adds 108 yen and shows a payment code', async ({
  server,
  openApp,
}) => {
  const listing = await createListing(await createMember(server), { price: 5000 });
  const buyer = await createBuyer(server);
  const page = await openApp(getPurchasePath(listing), { member: buyer });

  await page.getByRole('radio', { name: 'Convenience store/ATM' }).click();
  await page.getByRole('radio', { name: 'Lawson' }).click();
  await expect(page.getByRole('group', { name: 'Total ¥5,108' })).toBeVisible();
  await confirmPurchase(page);

  await expect(page.getByRole('group', { name: /^Payment code \d+$/ })).toBeVisible();
  const { items } = await buyer.call(orderRoutes.listOrders, {});
  expect(items).toMatchObject([{ status: 'awaiting_payment', total: 5108 }]);
});

test('an ATM payment asks for the name in kana', async ({ server, openApp, activeScreen }) => {
  const listing = await createListing(await createMember(server));
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });

  await page.getByRole('radio', { name: 'Convenience store/ATM' }).click();
  await page.getByRole('radio', { name: 'Pay-easy' }).click();
  await activeScreen.getByRole('textbox', { name: 'Family name' }).fill('山田');
  await activeScreen.getByRole('textbox', { name: 'Given name' }).fill('ﾀﾛｳ');
  await page.getByRole('button', { name: 'Review order' }).click();
  await expect(activeScreen.getByText('Enter the name in katakana')).toBeVisible();
  await activeScreen.getByRole('textbox', { name: 'Family name' }).fill('やまだ');
  await confirmPurchase(page);

  await expect(page.getByRole('group', { name: /^Institution number \d+$/ })).toBeVisible();
});

test('an address added during the purchase is selected', async ({ server, openApp }) => {
  const listing = await createListing(await createMember(server));
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });

  await page.getByRole('button', { name: 'Change' }).click();
  await addAddress(page);
  await page.getByRole('button', { name: 'Review order' }).click();

  await expect(page.getByRole('dialog').getByText('大阪府大阪市北区梅田1-2-3')).toBeVisible();
});

test('a card that is refused can be retried and accepted', async ({ server, openApp }) => {
  const listing = await createListing(await createMember(server));
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });
  const paymentPage = page.frameLocator('iframe');
  await confirmPurchase(page);

  await paymentPage.getByLabel('Card that is refused').check();
  await paymentPage.getByRole('button', { name: 'Pay' }).click();
  await expect(paymentPage.getByRole('alert')).toBeVisible();
  await paymentPage.getByRole('link', { name: 'Go back' }).click();
  await expect(page.getByRole('heading', { name: 'Your card was refused' })).toBeVisible();
  await page.getByRole('button', { name: 'Pay by card' }).click();
  await paymentPage.getByRole('button', { name: 'Pay' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for the seller to ship' })).toBeVisible();
});

test('acceptance check 10: of two buyers, one gets the order and one sees "just sold"', async ({
  server,
  openApp,
  openSecondApp,
}) => {
  const seller = await createMember(server);
  const path = getPurchasePath(await createListing(seller));
  const pages = [
    await openApp(path, { member: await createBuyer(server) }),
    await openSecondApp(path, { member: await createBuyer(server) }),
  ];
  for (const page of pages) {
    await page.getByRole('button', { name: 'Review order' }).waitFor();
  }

  await Promise.all(pages.map(confirmPurchase));

  const outcomes = await Promise.all(
    pages.map(page =>
      getActiveScreen(page)
        .getByText(/^(Card payment|This item was just sold)$/)
        .innerText(),
    ),
  );
  expect(outcomes.sort()).toEqual(['Card payment', 'This item was just sold']);
  const sales = await seller.call(orderRoutes.listOrders, { query: { role: 'seller' } });
  expect(sales.items).toHaveLength(1);
});

test('a changed price is shown for review instead of being charged', async ({
  server,
  openApp,
}) => {
  const seller = await createMember(server);
  const listing = await createListing(seller);
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });
  await page.getByRole('group', { name: 'Total ¥12,000' }).waitFor();

  await seller.call(listingRoutes.updateListing, {
    params: { id: listing.id },
    body: await buildListingBody(seller, { price: 15_000 }),
  });
  await confirmPurchase(page);

  await expect(getActiveScreen(page).getByText('The price has changed')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total ¥15,000' })).toBeVisible();
});

test('cash is disabled, with the reason, above its caps', async ({ server, openApp }) => {
  const listing = await createListing(await createMember(server), { price: 1_000_000 });
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });

  await expect(
    page.getByRole('radio', { name: 'ATMs accept totals up to ¥999,999' }),
  ).toBeDisabled();
});

test('buying is disabled while offline', async ({ server, openApp, context }) => {
  const listing = await createListing(await createMember(server));
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });
  const reviewButton = page.getByRole('button', { name: 'Review order' });
  await reviewButton.waitFor();

  await context.setOffline(true);

  await expect(reviewButton).toBeDisabled();
});

test('an order that is created after the buyer has left opens above the tabs', async ({
  server,
  openApp,
  activeScreen,
}) => {
  const listing = await createListing(await createMember(server));
  const page = await openApp(getPurchasePath(listing), { member: await createBuyer(server) });
  await page.getByRole('radio', { name: 'Convenience store/ATM' }).click();
  await page.getByRole('radio', { name: 'Lawson' }).click();
  const resumeRequests = await pauseRequests(page, `**${orderRoutes.createOrder.path}`);
  await confirmPurchase(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await activeScreen.getByRole('button', { name: 'Back' }).click();

  resumeRequests();
  await activeScreen.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
