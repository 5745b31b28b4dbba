import { DICTIONARY_STORAGE_KEY } from '../../../app/src/domain/dictionary/syncDictionary';
import { createListing } from '../../support/listings';
import { createTrade } from '../../support/orders';
import { expect, test } from '../support/sellFixtures';

test('acceptance check 1: a 61-character name is blocked and a 60-character one publishes', async ({
  activeScreen,
  openSell,
  getListings,
}) => {
  const flow = await openSell();
  await flow.openDetails(3);
  await flow.fillRequiredFields('あ'.repeat(61));

  await flow.getButton('Next').click();
  await expect(activeScreen.getByText('Up to 60 characters')).toBeInViewport();
  await expect(flow.getButton('Publish')).toHaveCount(0);

  await flow.getInput('Item name').fill('あ'.repeat(60));
  await flow.publishDetails();
  expect(await getListings()).toMatchObject([
    { name: 'あ'.repeat(60), status: 'on_sale', photos: [{}, {}, {}] },
  ]);
});

test('acceptance check 3: a price of 12,000 shows a fee of 1,200 and proceeds of 10,800', async ({
  activeScreen,
  openSell,
}) => {
  const flow = await openSell();
  await flow.openDetails();
  await flow.fillRequiredFields();
  await expect(activeScreen.getByLabel('Your proceeds ¥10,800')).toBeVisible();

  await flow.getButton('Next').click();

  await expect(flow.getButton('Publish')).toBeVisible();
  await expect(activeScreen.getByLabel('Fee (10%) ¥1,200')).toBeInViewport();
  await expect(activeScreen.getByLabel('Your proceeds ¥10,800')).toBeInViewport();
});

test('IME composition may pass the name limit on its way to a valid name', async ({
  page,
  context,
  activeScreen,
  openSell,
}) => {
  const flow = await openSell();
  await flow.openDetails();
  const session = await context.newCDPSession(page);
  const prefix = '🏍️'.repeat(58);
  await flow.getInput('Item name').fill(prefix);

  await session.send('Input.imeSetComposition', {
    text: 'じゅんせい',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(activeScreen.getByText('63/60')).toBeVisible();
  await session.send('Input.insertText', { text: '純正' });

  await expect(flow.getInput('Item name')).toHaveValue(`${prefix}純正`);
});

test('a full-width price is understood at once and rewritten only on blur', async ({
  activeScreen,
  openSell,
}) => {
  const flow = await openSell();
  await flow.openDetails();
  const priceInput = flow.getInput('Price');

  await priceInput.pressSequentially('１２，０００円');
  await expect(activeScreen.getByLabel('Your proceeds ¥10,800')).toBeVisible();
  await expect(priceInput).toHaveValue('１２，０００円');

  await priceInput.blur();
  await expect(priceInput).toHaveValue('12,000');
});

test('offline, one tap fills the category, bike and years from the name', async ({
  page,
  context,
  openSell,
}) => {
  const flow = await openSell();
  await page.waitForFunction(key => key in localStorage, DICTIONARY_STORAGE_KEY);
  await context.setOffline(true);
  await flow.openDetails();

  await flow.getInput('Item name').fill('ヨシムラ CB400SF NC42 マフラー');
  await flow.getButton('Fill in').click();

  await expect(flow.getButton('Category Exhaust')).toBeVisible();
  await expect(flow.getButton('Fits Honda CB400 SUPER FOUR')).toBeVisible();
  await expect(flow.getInput('Year to')).toHaveValue('2022');
});

test('a name with two bikes offers both', async ({ page, openSell }) => {
  const flow = await openSell();
  await flow.openDetails();

  await flow.getInput('Item name').fill('SR400 W650 ミラー');
  await expect(page.getByText('Which bike?')).toBeVisible();
  await flow.getButton('Kawasaki W650').click();

  await expect(flow.getButton('Fits Kawasaki W650')).toBeVisible();
});

test('the bike picker takes a maker and a model that it does not know', async ({
  page,
  openSell,
}) => {
  const flow = await openSell();
  await flow.openDetails();
  await flow.getButton('Fits Choose a maker and model').click();
  const searchInput = page.getByRole('dialog').getByRole('textbox');

  await searchInput.fill('Bimota');
  await flow.getButton('Use “Bimota” as the maker').click();
  await searchInput.fill('DB1');
  await flow.getButton('Use “DB1” as the model').click();

  await expect(flow.getButton('Fits Bimota DB1')).toBeVisible();
});

test('the price guide offers the median of completed sales', async ({
  server,
  seller,
  openSell,
}) => {
  const item = { categoryId: 'tools', bikeModel: seller.id } as const;
  await Promise.all(
    [3000, 5000, 9000].map(price =>
      createTrade(server, 'completed', { listing: { ...item, price } }),
    ),
  );
  const flow = await openSell(`?copyListingId=${(await createListing(seller, item)).id}`);
  await flow.getButton('Next').click();

  await flow.getButton('Use median').click();

  await expect(flow.getInput('Price')).toHaveValue('5,000');
});

test('a new phone has the shipping of the last listing', async ({ seller, openSell }) => {
  await createListing(seller, { shipFrom: '静岡県' });
  const flow = await openSell();
  await flow.openDetails();
  await expect(flow.getButton('Ships from Shizuoka')).toBeVisible();
});
