import { readFile } from 'node:fs/promises';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { buildCsv, buildCsvLine } from '../../support/imports';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { createTrade, TRACKING_NO } from '../../support/orders';
import { applyAsTrader, createTrader, PDF_BYTES, TRADER_DETAILS } from '../../support/traders';
import { expect, test } from '../support/fixtures';
import { confirmStaffAction, createCsvFile, createPhotoFile } from './consoleActions';

test('acceptance check 11: bulk import is unavailable until staff approve', async ({
  openConsole,
  server,
}) => {
  const applicant = await createMember(server);
  await applyAsTrader(applicant, { businessName: 'Pending Motors' });

  const traderPage = await openConsole('/trader/import', { member: applicant });
  await expect(
    traderPage.getByText('Available once your trader application is approved'),
  ).toBeVisible();

  const staffPage = await openConsole('/', {
    member: await createMember(server, { isStaff: true }),
  });
  await staffPage.getByRole('main').getByRole('link', { name: 'Trader applications' }).click();
  await staffPage.getByRole('link', { name: 'Pending Motors' }).click();
  await confirmStaffAction(staffPage, 'Approve');

  await traderPage.reload();
  await traderPage
    .getByLabel('a CSV file')
    .setInputFiles(
      createCsvFile(buildCsv([buildCsvLine('Exhaust', 'a.jpg'), buildCsvLine('Mirror')])),
    );
  await traderPage.getByLabel('choose photos').setInputFiles(await createPhotoFile('A.JPG'));
  await expect(traderPage.getByRole('row', { name: 'Exhaust' })).toContainText('Photos: 1');
  await traderPage.getByRole('button', { name: 'Import rows (2)' }).click();
  await traderPage.getByRole('link', { name: 'View listings' }).click();

  const listingTable = traderPage.getByRole('table', { name: 'Listings' });
  await expect(listingTable.getByRole('row', { name: 'Exhaust' })).toContainText('On sale');
  await expect(listingTable.getByRole('row', { name: 'Mirror' })).toContainText('Draft');
});

test('a guest signs up and applies at phone width', async ({ openConsole }) => {
  const page = await openConsole('/application');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByRole('heading', { name: 'Create an account' }).waitFor();
  await page.getByLabel('Email').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(crypto.randomUUID());
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByLabel('Legal business name').fill(TRADER_DETAILS.businessName);
  await page.getByLabel('Registration number').fill(TRADER_DETAILS.registrationNo);
  await page.getByLabel('Issuing Public Safety Commission').selectOption('Tokyo');
  await page.getByLabel('Representative').fill(TRADER_DETAILS.representativeName);
  await page.getByLabel('Phone').fill(TRADER_DETAILS.phone);
  await page.getByLabel('Postal code').fill(TRADER_DETAILS.postalCode);
  await page.getByLabel('Prefecture').selectOption('Tokyo');
  await page.getByLabel('City and street').fill(TRADER_DETAILS.line1);
  await page.getByLabel('Return terms').fill(TRADER_DETAILS.returnPolicy);
  await page
    .getByLabel('choose documents')
    .setInputFiles({ name: 'licence.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES });
  await page.getByText('licence.pdf').waitFor();
  await page.getByRole('button', { name: 'Submit application' }).click();

  await expect(page.getByText('Your application is under review')).toBeInViewport();
});

test('a rejected applicant reads the reason and applies again', async ({ openConsole, server }) => {
  const applicant = await createMember(server);
  const staff = await createMember(server, { isStaff: true });
  await applyAsTrader(applicant);
  await staff.call(staffRoutes.rejectApplication, {
    params: { id: applicant.id },
    body: { reason: 'The number differs from the licence' },
  });

  const page = await openConsole('/', { member: applicant });
  await expect(page.getByText('The number differs from the licence')).toBeVisible();
  await page.getByLabel('Registration number').fill('301234567891');
  await page.getByRole('button', { name: 'Apply again' }).click();

  await expect(page.getByText('Your application is under review')).toBeInViewport();
});

test('failed rows are explained and can be downloaded', async ({ openConsole, server }) => {
  const page = await openConsole('/trader/import', { member: await createTrader(server) });
  await page.getByLabel('a CSV file').setInputFiles(createCsvFile(buildCsv([buildCsvLine('')])));
  await expect(page.getByRole('row', { name: '2 Error' })).toContainText('商品名: Required');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download failed rows' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(buildCsvLine(''));
});

test('a damaged photo stops the import before anything is saved', async ({
  openConsole,
  server,
}) => {
  const page = await openConsole('/trader/import', { member: await createTrader(server) });
  await page
    .getByLabel('choose photos')
    .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await page
    .getByLabel('a CSV file')
    .setInputFiles(createCsvFile(buildCsv([buildCsvLine('Exhaust', 'a.jpg')])));
  await page.getByRole('button', { name: 'Import rows (1)' }).click();

  await expect(page.getByRole('alert', { name: 'Nothing is imported yet' })).toContainText('a.jpg');
  await expect(page.getByRole('row', { name: 'Exhaust' })).toContainText('Draft');
});

test('a trader creates a listing', async ({ openConsole, server }) => {
  const page = await openConsole('/trader/listings/new', { member: await createTrader(server) });
  await page.getByLabel('choose photos').setInputFiles(await createPhotoFile('a.jpg'));
  await page.getByLabel('Item name').fill('Brake lever');
  await page.getByLabel('Category').selectOption('Brakes');
  await page.getByLabel('Condition').selectOption('Good');
  await page.getByLabel('Price').fill('１２，０００');
  await page.getByLabel('Shipping payer').selectOption('Buyer pays');
  await page.getByLabel('Ship from').selectOption('Osaka');
  await page.getByLabel('Days to ship').selectOption('2-3');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('row', { name: 'Brake lever On sale ¥12,000' })).toBeVisible();
});

test('editing a listing changes only the edited field', async ({ openConsole, server }) => {
  const trader = await createTrader(server);
  const { updatedAt, ...listing } = await createListing(trader, {
    bikeMaker: 'ホンダ',
    yearFrom: 2008,
  });
  const page = await openConsole(`/trader/listings/${listing.id}`, { member: trader });
  await page.getByLabel('Price').fill('9800');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Listing saved').waitFor();

  expect(await trader.call(listingRoutes.getListing, { params: { id: listing.id } })).toMatchObject(
    { ...listing, price: 9800 },
  );
});

test('leaving the editor with unsaved text asks first', async ({ openConsole, server }) => {
  const page = await openConsole('/trader/listings/new', { member: await createTrader(server) });
  await page.getByLabel('Item name').fill('Brake lever');
  await page.getByRole('link', { name: 'Back' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByLabel('Item name')).toHaveValue('Brake lever');
});

test('a trader deletes a listing', async ({ openConsole, server }) => {
  const trader = await createTrader(server);
  await createListing(trader, { name: 'Mirror' });
  const page = await openConsole('/', { member: trader });
  await page.getByRole('button', { name: 'Delete Mirror' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No listings here')).toBeVisible();
});

test('a trader ships a paid order', async ({ openConsole, server }) => {
  const { seller, order } = await createTrade(server, 'paid', {
    seller: await createTrader(server),
  });
  const page = await openConsole('/trader/orders', { member: seller });
  await page.getByRole('link', { name: order.itemName }).click();
  await expect(page.getByRole('heading', { name: 'Ship to' })).toBeVisible();
  await page.getByLabel('Shipping method').selectOption('Yamato Transport');
  await page.getByLabel('Tracking number').fill(TRACKING_NO);
  await page.getByRole('button', { name: 'Mark as shipped' }).click();

  await expect(page.getByRole('link', { name: TRACKING_NO })).toBeVisible();
});

test('a trader messages the buyer', async ({ openConsole, server }) => {
  const { seller, buyer, order } = await createTrade(server, 'paid', {
    seller: await createTrader(server),
  });
  const page = await openConsole(`/trader/orders/${order.id}`, { member: seller });
  await page.getByLabel('Message to the buyer').fill('Shipping today');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByLabel('Message to the buyer')).toHaveValue('');

  const { items } = await buyer.call(orderRoutes.listMessages, { params: { id: order.id } });
  expect(items).toMatchObject([{ body: 'Shipping today' }]);
});

test('a trader rates the buyer', async ({ openConsole, server }) => {
  const { seller, order } = await createTrade(server, 'completed', {
    seller: await createTrader(server),
  });
  const page = await openConsole(`/trader/orders/${order.id}`, { member: seller });
  await page.getByLabel('Rating').selectOption('Good');
  await page.getByRole('button', { name: 'Submit rating' }).click();

  await expect(page.getByText('Rated by the seller')).toBeVisible();
});
