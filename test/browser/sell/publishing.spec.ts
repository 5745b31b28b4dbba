import { createListing } from '../../support/listings';
import { createMember, updateUserRow } from '../../support/members';
import { createTrade } from '../../support/orders';
import { expect, test } from '../support/sellFixtures';

test('acceptance check 12: a draft saved offline persists, and publishes after reconnecting', async ({
  page,
  context,
  seller,
  openApp,
  openSell,
  getListings,
}) => {
  const flow = await openSell();
  await context.setOffline(true);
  await flow.openDetails(2);
  await flow.fillRequiredFields('Saved in the garage');
  await flow.getButton('Save').click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await context.setOffline(false);
  await openApp('/my-page', { member: seller });
  await page.getByLabel(/^Draft/).click();
  await flow.getButton('Saved in the garage ¥12,000 Saved on this phone').click();
  await flow.publishDetails();

  expect(await getListings()).toMatchObject([{ name: 'Saved in the garage', photos: [{}, {}] }]);
});

test('Publish pressed offline goes out by itself, with the screen closed', async ({
  page,
  context,
  activeScreen,
  openSell,
  getListings,
}) => {
  const flow = await openSell();
  await context.setOffline(true);
  await flow.openDetails();
  await flow.fillRequiredFields('Queued part');
  await flow.getButton('Next').click();
  await flow.getButton('Publish').click();
  await expect(activeScreen.getByText('Waiting for a connection')).toBeVisible();
  await flow.getButton('Close').click();

  await context.setOffline(false);

  await expect(page.getByText('“Queued part” is published')).toBeVisible();
  expect(await getListings()).toMatchObject([{ status: 'on_sale' }]);
});

test('the seller is told when the server refuses a queued publish', async ({
  page,
  context,
  server,
  seller,
  openSell,
}) => {
  const flow = await openSell(`?copyListingId=${(await createListing(seller)).id}`);
  await flow.openPreview();
  await context.setOffline(true);
  await flow.getButton('Publish').click();
  await flow.getButton('Close').click();
  await updateUserRow(server, seller.id, { suspended: true });

  await context.setOffline(false);

  await expect(page.getByText(/your account is suspended/)).toBeVisible();
  await expect(flow.getButton('Open draft')).toBeVisible();
});

test('a double tap on Publish makes one copy of a listing', async ({
  activeScreen,
  seller,
  openSell,
  getListings,
}) => {
  const { id, name } = await createListing(seller);
  const flow = await openSell(`?copyListingId=${id}`);
  await flow.openPreview();

  await flow.getButton('Publish').dblclick();

  await expect(activeScreen.getByText('Your item is on sale')).toBeVisible();
  expect(await getListings()).toMatchObject([{ id }, { name }]);
});

test('another part from the same bike keeps the fitment and shipping', async ({
  seller,
  openSell,
}) => {
  const listing = await createListing(seller, {
    status: 'draft',
    bikeMaker: 'Yamaha',
    bikeModel: 'SR400',
    shipFrom: '京都府',
  });
  const flow = await openSell(`?editListingId=${listing.id}`);
  await flow.getButton('Next').click();
  await flow.publishDetails();

  await flow.getButton('List more from this bike').click();
  await flow.openDetails();

  await expect(flow.getInput('Item name')).toHaveValue('');
  await expect(flow.getButton('Fits Yamaha SR400')).toBeVisible();
  await expect(flow.getButton('Ships from Kyoto')).toBeVisible();
});

test('a reserved listing cannot be edited', async ({ server, activeScreen, seller, openSell }) => {
  const { listing } = await createTrade(server, 'awaiting_payment', { seller });
  await openSell(`?editListingId=${listing.id}`);
  await expect(activeScreen.getByText("This item can't be edited")).toBeVisible();
});

test('a listing on sale can be deleted', async ({ page, seller, openSell, getListings }) => {
  const flow = await openSell(`?editListingId=${(await createListing(seller)).id}`);
  await flow.getButton('Next').click();

  await flow.getButton('Delete listing').click();
  await flow.getButton('Delete').click();

  await expect(page.getByText('Listing deleted')).toBeVisible();
  expect(await getListings()).toEqual([]);
});

test('a draft does not open for another member on the same phone', async ({
  page,
  server,
  activeScreen,
  openApp,
  openSell,
}) => {
  const flow = await openSell();
  await flow.addPhotos(1);
  await expect(page).toHaveURL(/draftId=/);

  await openApp(`/sell${new URL(page.url()).search}`, { member: await createMember(server) });

  await expect(activeScreen.getByText('0/10')).toBeVisible();
});
