import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Page } from '@playwright/test';
import { createMember } from '../support/members';
import { TRACKING_NO } from '../support/orders';
import { getBalance, requestPayout, SATURDAY, TUESDAY } from '../support/proceeds';
import { submitKeywords } from './browse/browseSupport';
import { getActiveScreen, getButton } from './support/appPage';
import { expect, test } from './support/fixtures';
import { addAddress, chooseBankAndBranch } from './support/formSteps';
import { SellFlow } from './support/sellFlow';

test.use({ serverGroup: 'first-sale' });

function getValueRow(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

async function signUp(page: Page): Promise<void> {
  const screen = getActiveScreen(page);
  await getButton(screen, 'Sign up').click();
  await screen.getByLabel('Email', { exact: true }).fill('buyer@example.com');
  await screen.getByLabel('Password', { exact: true }).fill('a long password');
  await getButton(screen, 'Create account').click();
  await screen.getByLabel('Nickname').fill('カブ主');
  await getButton(screen, 'Get started').click();
}

async function addBankAccount(page: Page): Promise<void> {
  const screen = getActiveScreen(page);
  await getButton(page, 'Add a bank account').click();
  await chooseBankAndBranch(page);
  await screen.getByLabel('Account number').fill('1234567');
  await screen.getByLabel('Account holder').fill('やまだ たろう');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Change account')).toBeVisible();
}

test('a new seller lists a part, sells it and is paid on a weekday', async ({
  server,
  request,
  openApp,
  openSecondApp,
}) => {
  test.slow();
  const seller = await createMember(server);
  const sellerPage = await openApp('/', { member: seller });
  const buyerPage = await openSecondApp('/');

  await test.step('the seller lists マフラー at 12,000 yen from three photos', async () => {
    const sellFlow = new SellFlow(sellerPage);
    await sellerPage.getByRole('tab', { name: 'Sell' }).click();
    await sellFlow.openDetails(3);
    await sellFlow.fillRequiredFields('マフラー');
    await expect(getValueRow(sellerPage, 'Fee (10%) ¥1,200')).toBeVisible();
    await expect(getValueRow(sellerPage, 'Your proceeds ¥10,800')).toBeVisible();
    await sellFlow.publishDetails();
  });

  await test.step('a guest finds it by "exhaust", signs up and is back on the item', async () => {
    await getButton(buyerPage, 'Search by bike or part').click();
    await submitKeywords(buyerPage, 'exhaust');
    await getButton(buyerPage, '¥12,000 マフラー').click();
    await getButton(buyerPage, 'Buy').click();
    await signUp(buyerPage);
    await expect(buyerPage.getByRole('heading', { name: 'マフラー' })).toBeVisible();
  });

  await test.step('the buyer orders it for 12,108 yen at a convenience store', async () => {
    await getButton(buyerPage, 'Buy').click();
    await addAddress(buyerPage);
    await buyerPage.getByRole('radio', { name: 'Convenience store/ATM' }).click();
    await buyerPage.getByRole('radio', { name: 'Lawson' }).click();
    await expect(getValueRow(buyerPage, 'Total ¥12,108')).toBeVisible();
    await getButton(buyerPage, 'Review order').click();
    await buyerPage.getByRole('button', { name: /^Confirm purchase/ }).click();
    await expect(getValueRow(buyerPage, /^Payment code \d+$/)).toBeVisible();
  });

  const sales = await seller.call(orderRoutes.listOrders, { query: { role: 'seller' } });
  const orderId = sales.items[0]?.id;

  await test.step('the balance stays 0 while the order is paid and shipped', async () => {
    await request.post(`${server.url}/dev/payments/${orderId}`, { data: { outcome: 'paid' } });
    await sellerPage.goto(`${server.url}/app/orders/${orderId}`);
    await getButton(sellerPage, 'Enter tracking number').click();
    await sellerPage.getByRole('radio', { name: 'Yamato' }).click();
    await sellerPage.getByRole('textbox', { name: 'Tracking number' }).fill(TRACKING_NO);
    await getButton(sellerPage, 'Mark as shipped').click();
    await expect(sellerPage.getByRole('dialog')).toBeHidden();
    expect(await getBalance(seller)).toBe(0);
  });

  await test.step('receiving and rating releases 10,800 yen', async () => {
    await buyerPage.goto(`${server.url}/app/orders/${orderId}`);
    await getButton(buyerPage, 'Mark as received and rate').click();
    await getButton(buyerPage, 'Submit rating').click();
    await expect(buyerPage.getByRole('heading', { name: 'Order completed' })).toBeVisible();
    await sellerPage.goto(`${server.url}/app/proceeds`);
    await expect(getValueRow(sellerPage, 'Balance ¥10,800')).toBeVisible();
  });

  await addBankAccount(sellerPage);

  await test.step('on Saturday the button is disabled and the API answers 403', async () => {
    await request.post(`${server.url}/dev/clock`, { data: { now: SATURDAY } });
    await sellerPage.reload();
    await expect(
      getButton(sellerPage, 'Payout requests are accepted on weekdays only'),
    ).toBeDisabled();
    await expect(requestPayout(seller, 10_800)).rejects.toMatchObject({
      status: 403,
      code: 'payout_weekend',
    });
  });

  await test.step('on Tuesday a request of 10,800 yen pays 10,584 and leaves 0', async () => {
    await request.post(`${server.url}/dev/clock`, { data: { now: TUESDAY } });
    await sellerPage.reload();
    await getActiveScreen(sellerPage).getByLabel('Amount').fill('10800');
    await getButton(sellerPage, 'Request payout').click();
    await getButton(sellerPage, 'Confirm').click();
    await expect(getActiveScreen(sellerPage).getByLabel('You receive ¥10,584')).toBeVisible();
    await getButton(sellerPage, 'Done').click();
    await expect(getValueRow(sellerPage, 'Balance ¥0')).toBeVisible();
  });
});
