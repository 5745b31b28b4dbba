import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { DAY_MS } from '@gareichi/core/calendar/durations';
import { advanceClock, getListingStatus } from '../../support/orderChecks';
import { createTrade } from '../../support/orders';
import { getBalance } from '../../support/proceeds';
import { expect, test } from '../support/fixtures';

test('acceptance check 6: an unpaid store order is cancelled and its item is back on sale', async ({
  server,
  openApp,
}) => {
  const trade = await createTrade(server, 'awaiting_payment', { paymentMethod: 'konbini' });
  const page = await openApp(`/orders/${trade.order.id}`, { member: trade.buyer });
  await expect(page.getByText(String(trade.order.paymentCode))).toBeVisible();

  await advanceClock(server, 4 * DAY_MS);

  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  expect(await getListingStatus(trade)).toBe('on_sale');
});

test('acceptance check 7: proceeds are released only when the buyer has received and rated', async ({
  server,
  openApp,
  openSecondApp,
}) => {
  const { order, buyer, seller } = await createTrade(server, 'paid');
  const sellerPage = await openSecondApp(`/orders/${order.id}`, { member: seller });

  await sellerPage.getByRole('button', { name: 'Enter tracking number' }).click();
  await sellerPage.getByRole('radio', { name: 'Yamato' }).click();
  await sellerPage
    .getByRole('textbox', { name: 'Tracking number' })
    .fill('１２３４ ５６７８ ９０１３');
  await sellerPage.getByRole('button', { name: 'Mark as shipped' }).click();
  await expect(sellerPage.getByRole('dialog')).toBeHidden();
  expect(await getBalance(seller)).toBe(0);

  const buyerPage = await openApp(`/orders/${order.id}`, { member: buyer });
  await expect(buyerPage.getByText('1234-5678-9013')).toBeVisible();
  await buyerPage.getByRole('button', { name: 'Mark as received and rate' }).click();
  await buyerPage.getByRole('button', { name: 'Submit rating' }).click();
  await expect(buyerPage.getByRole('heading', { name: 'Order completed' })).toBeVisible();
  expect(await getBalance(seller)).toBe(10_800);

  await sellerPage.getByRole('button', { name: 'Rate the buyer' }).click();
  await sellerPage.getByRole('button', { name: 'Submit rating' }).click();
  await expect(sellerPage.getByText('Rated by the seller')).toBeAttached();
});

test('reporting a problem puts the order on hold', async ({ server, openApp }) => {
  const { order, buyer } = await createTrade(server, 'shipped');
  const page = await openApp(`/orders/${order.id}`, { member: buyer });

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'What went wrong?' }).fill('It does not fit.');
  await page.getByRole('button', { name: 'Send to our staff' }).click();

  await expect(
    page.getByRole('heading', { name: 'Our staff are reviewing this order' }),
  ).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Mark as received' })).toBeHidden();
});

test('the buyer of an unshipped cash order cancels and gives an account for the refund', async ({
  server,
  openApp,
}) => {
  const { order, buyer } = await createTrade(server, 'paid', { paymentMethod: 'konbini' });
  await advanceClock(server, 7 * DAY_MS);
  const page = await openApp(`/orders/${order.id}`, { member: buyer });

  await page.getByRole('button', { name: 'Cancel the order' }).click();
  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await expect(page.getByText('which bank account should receive ¥12,108')).toBeVisible();
  await page.getByRole('button', { name: 'Add an account for the refund' }).click();
  await page.getByRole('button', { name: /^Bank/ }).click();
  await page.getByRole('radio', { name: 'みずほ銀行' }).click();
  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByRole('radio', { name: /^東京営業部/ }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill('1234567');
  await page.getByRole('textbox', { name: 'Account holder' }).fill('やまだ たろう');
  await page.getByRole('button', { name: 'Refund to this account' }).click();

  await expect(page.getByText('We are refunding ¥12,108')).toBeVisible();
});

test('a message notification opens the conversation, where the reader replies', async ({
  server,
  openApp,
}) => {
  const { order, buyer, seller } = await createTrade(server, 'paid');
  await buyer.call(orderRoutes.sendMessage, {
    params: { id: order.id },
    body: { body: 'When can you ship?' },
  });
  const page = await openApp('/notifications', { member: seller });

  await page.getByRole('button', { name: /^Unread.*New message/ }).click();
  await expect(page.getByText('When can you ship?')).toBeVisible();
  await page.getByRole('textbox', { name: 'Write a message' }).fill('Tomorrow.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('group', { name: 'Tomorrow.' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^New message/ })).toBeVisible();
});
