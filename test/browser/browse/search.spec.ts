import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { createMember } from '../../support/members';
import { getButton } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { getListingCards, publishListings, submitKeywords } from './browseSupport';

test('acceptance check 4: "exhaust" finds a listing named マフラー', async ({
  server,
  page,
  openApp,
}) => {
  await publishListings(server, [{ name: 'マフラー', categoryId: 'exhaust', price: 40_404 }]);
  await openApp('/');

  await getButton(page, 'Search by bike or part').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await submitKeywords(page, 'exhaust');

  await expect(getButton(page, '¥40,404 マフラー')).toBeVisible();
});

test('the filter sheet applies every filter', async ({ server, page, openApp }) => {
  const match = {
    categoryId: 'brakes',
    bikeMaker: 'Yamaha',
    bikeModel: 'SR400',
    yearFrom: 2001,
    yearTo: 2008,
    price: 5000,
  } as const;
  const keyword = await publishListings(server, [
    { ...match, name: 'Expected' },
    { ...match, categoryId: 'tools' },
    { ...match, bikeModel: 'XJR1300' },
    { ...match, yearFrom: 1978, yearTo: 1984 },
    { ...match, price: 20_000 },
    { ...match, condition: 'junk' },
    { ...match, shippingPayer: 'buyer' },
  ]);
  await openApp(`/search?q=${keyword}`);

  await getButton(page, 'Filters').click();
  await page.getByRole('button', { name: 'Maker and model' }).click();
  await page.getByRole('dialog', { name: 'Maker and model' }).getByRole('textbox').fill('sr400');
  await page.getByRole('radio', { name: /^SR400 / }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByLabel('Year from').fill('2005');
  await sheet.getByLabel('Highest price').fill('１０，０００');
  await sheet.getByRole('switch', { name: 'Shipping included' }).click();
  await sheet.getByRole('radio', { name: 'Brakes' }).click();
  await sheet.getByRole('radio', { name: 'Good' }).click();
  await getButton(sheet, 'Show results').click();

  await expect(getListingCards(page)).toHaveText([/Expected/]);
});

test('a chip removes only its own filter', async ({ server, page, openApp }) => {
  const keyword = await publishListings(server, [
    { price: 500 },
    { price: 9000 },
    { categoryId: 'tools' },
  ]);
  await openApp(`/search?q=${keyword}&category=exhaust&priceMax=1000`);

  await getButton(page, 'Remove filter Up to ¥1,000').click();

  await expect(getListingCards(page)).toHaveText([/¥9,000/, /¥500/]);
});

test('sorting by price reorders the results', async ({ server, page, openApp }) => {
  const keyword = await publishListings(server, [{ price: 500 }, { price: 9000 }]);
  await openApp(`/search?q=${keyword}`);

  await getButton(page, 'Sort Newest').click();
  await page.getByRole('radio', { name: 'Price: low to high' }).click();

  await expect(getListingCards(page)).toHaveText([/¥500/, /¥9,000/]);
});

test('"No items found" offers to clear the filters, and keeps the keywords', async ({
  server,
  page,
  openApp,
}) => {
  const keyword = await publishListings(server, [{ name: 'Expected' }]);
  await openApp(`/search?q=${keyword}&category=tools`);
  await expect(page.getByRole('heading', { name: 'No items found' })).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(getListingCards(page)).toHaveText([/Expected/]);
});

test('a suggestion completes the last word', async ({ page, openApp }) => {
  await openApp('/search');

  await page.getByRole('searchbox').fill('SR400 まふ');
  await page.getByRole('button', { name: /^SR400 マフラー / }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('SR400 マフラー');
});

test('a recent search survives a restart', async ({ page, openApp }) => {
  await openApp('/search');
  await submitKeywords(page, 'ペケジェイ');

  await openApp('/search');

  await expect(getButton(page, 'ペケジェイ')).toBeVisible();
});

test('a saved search reopens from My page', async ({ server, page, openApp }) => {
  const keyword = await publishListings(server, [{ name: 'Expected' }, { categoryId: 'tools' }]);
  await openApp(`/search?q=${keyword}&category=exhaust`, { member: await createMember(server) });
  await getButton(page, 'Save this search').click();
  await expect(getButton(page, 'Search saved')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'My page' }).click();
  await page.getByRole('tab', { name: 'Saved searches' }).click();
  await getButton(page, `${keyword} Exhaust`).click();

  await expect(getListingCards(page)).toHaveText([/Expected/]);
});

test("a saved search's id, which a notification passes, opens its results", async ({
  server,
  page,
  openApp,
}) => {
  const keyword = await publishListings(server, [{ name: 'Expected' }]);
  const member = await createMember(server);
  const { id } = await member.call(searchRoutes.createSavedSearch, {
    body: { query: { q: keyword } },
  });

  await openApp(`/search?savedSearchId=${id}`, { member });

  await expect(getListingCards(page)).toHaveText([/Expected/]);
});

test('deleting a saved search can be undone', async ({ server, page, openApp }) => {
  const member = await createMember(server);
  await member.call(searchRoutes.createSavedSearch, { body: { query: { q: 'Z1' } } });
  await openApp('/my-page', { member });
  await page.getByRole('tab', { name: 'Saved searches' }).click();
  await getButton(page, 'Delete “Z1”').click();
  await expect(page.getByRole('heading', { name: 'No saved searches' })).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Z1')).toBeVisible();
});
