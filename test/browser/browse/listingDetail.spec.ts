import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { reports } from '@gareichi/server/listings/tables';
import { eq } from 'drizzle-orm';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { createTrade } from '../../support/orders';
import { getButton } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { getListingCards, publishListings } from './browseSupport';

test('a sold item shows SOLD and has no Buy button', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const { listing } = await createTrade(server, 'paid');

  await openApp(`/listings/${listing.id}`);

  await expect(activeScreen.getByText('SOLD', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Buy')).toHaveCount(0);
});

test('Buy is disabled while offline', async ({ server, context, page, openApp }) => {
  const { id } = await createListing(await createMember(server));
  await openApp(`/listings/${id}`);
  await expect(getButton(page, 'Buy')).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, 'Buy')).toBeDisabled();
});

test("a cached listing that was removed shows the server's message", async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const seller = await createMember(server);
  const { id } = await createListing(seller);
  await openApp(`/sellers/${seller.id}`);
  await getListingCards(page).click();
  await expect(getButton(page, 'Buy')).toBeVisible();
  await getButton(page, 'Back').click();

  await seller.call(listingRoutes.deleteListing, { params: { id } });
  await getListingCards(page).click();

  await expect(activeScreen.getByText('This item was removed or is not public')).toBeVisible();
});

test('a like shows in the results and on My page', async ({ server, page, openApp }) => {
  const keyword = await publishListings(server, [{ name: 'Tank' }]);
  await openApp(`/search?q=${keyword}`, { member: await createMember(server) });
  await getListingCards(page).click();

  await getButton(page, 'Like').click();
  await expect(getButton(page, 'Liked 1')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, '¥12,000 Tank 1 like')).toBeVisible();
  await page.getByRole('tab', { name: 'My page' }).click();
  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(getListingCards(page)).toHaveText([/Tank/]);
});

test('a comment appears on the listing', async ({ server, page, activeScreen, openApp }) => {
  const { id } = await createListing(await createMember(server));
  await openApp(`/listings/${id}`, { member: await createMember(server) });
  const input = page.getByRole('textbox', { name: 'Write a comment' });

  await getButton(page, 'Comment').click();
  await input.fill('NC42に付きますか？');
  await getButton(page, 'Send').click();
  await expect(input).toHaveValue('');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Buy')).toBeVisible();
  await expect(activeScreen.getByText('NC42に付きますか？')).toBeVisible();
});

test('a refused comment keeps its text', async ({ server, page, openApp }) => {
  const { id } = await createListing(await createMember(server));
  await openApp(`/listings/${id}/comments`, {
    member: await createMember(server, { suspended: true }),
  });
  const input = page.getByRole('textbox', { name: 'Write a comment' });

  await input.fill('Does it fit?');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('alert')).toHaveText(
    'You cannot do this while your account is suspended',
  );
  await expect(input).toHaveValue('Does it fit?');
});

test('a report is stored with its reason', async ({ server, page, openApp }) => {
  const { id } = await createListing(await createMember(server));
  await openApp(`/listings/${id}`, { member: await createMember(server) });

  await getButton(page, 'Report this item').click();
  await page.getByRole('radio', { name: 'May be stolen' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByRole('alert')).toHaveText('We received your report');
  const rows = await server.context.db.select().from(reports).where(eq(reports.targetId, id));
  expect(rows).toMatchObject([{ reason: 'stolen' }]);
});

test("the seller card leads to the seller's ratings", async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const buyer = await createMember(server, { nickname: 'Satisfied rider' });
  const { listing } = await createTrade(server, 'completed', { buyer });
  await openApp(`/listings/${listing.id}`);

  await page.getByRole('button', { name: '1 good · 0 bad' }).click();
  await page.getByRole('tab', { name: 'Ratings' }).click();

  await expect(activeScreen.getByText('Satisfied rider')).toBeVisible();
});

test("a member blocks a seller from the seller's page", async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const seller = await createMember(server, { nickname: 'Pushy seller' });
  await openApp(`/sellers/${seller.id}`, { member: await createMember(server) });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Report this member')).toBeHidden();
  await getButton(page, 'Block').click();

  await expect(activeScreen.getByText('You have blocked this member.')).toBeVisible();
});

test('a deleted listing leaves My page', async ({ server, page, openApp }) => {
  const seller = await createMember(server);
  await createListing(seller);
  await openApp('/my-page', { member: seller });
  await getListingCards(page).click();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByRole('heading', { name: 'You have nothing for sale' })).toBeVisible();
});

test("My page's sold items open their transaction room", async ({ server, page, openApp }) => {
  const { seller, order } = await createTrade(server, 'paid');
  await openApp('/my-page', { member: seller });

  await page.getByRole('radio', { name: 'Sold' }).click();
  await page.getByRole('button', { name: /^Paid マフラー/ }).click();

  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});
