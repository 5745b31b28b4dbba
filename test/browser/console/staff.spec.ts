import { bannerRoutes } from '@gareichi/core/api/bannerRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { Page } from '@playwright/test';
import { createListing, createSolidImage } from '../../support/listings';
import { createMember, type Member } from '../../support/members';
import { createTrade, getOrder, type Trade } from '../../support/orders';
import { applyAsTrader, uploadDocument } from '../../support/traders';
import { expect, test } from '../support/fixtures';
import { confirmStaffAction } from './consoleActions';

let staff: Member;

test.beforeAll(async ({ server }) => {
  staff = await createMember(server, { isStaff: true });
});

test.describe('a dispute', () => {
  let trade: Trade;
  let page: Page;

  test.beforeEach(async ({ openConsole, server }) => {
    trade = await createTrade(server, 'shipped');
    const params = { id: trade.order.id };
    await trade.buyer.call(orderRoutes.disputeOrder, {
      params,
      body: { reason: 'It arrived dented' },
    });
    await trade.seller.call(orderRoutes.sendMessage, {
      params,
      body: { body: 'It left undamaged' },
    });

    page = await openConsole(`/staff/orders?status=disputed&userId=${trade.buyer.id}`, {
      member: staff,
    });
    await page.getByRole('link', { name: trade.order.itemName }).click();
    await expect(page.getByText('It arrived dented')).toBeVisible();
    await expect(page.getByText('It left undamaged')).toBeVisible();
  });

  test('is resumed, so that the buyer can act again', async () => {
    await confirmStaffAction(page, 'Resume order');
    expect((await getOrder(trade.buyer, trade.order)).actions).toContain('receive');
  });

  test('is completed, which pays the seller', async () => {
    await confirmStaffAction(page, 'Complete order');
    expect((await trade.seller.call(proceedsRoutes.getProceeds)).balance).toBe(10_800);
  });

  test('is cancelled, which refunds the buyer', async () => {
    await confirmStaffAction(page, 'Cancel and refund');
    await expect(page.getByRole('table', { name: 'Refunds' })).toContainText('¥12,000');
    await expect
      .poll(() => getOrder(trade.buyer, trade.order))
      .toMatchObject({ status: 'cancelled', refunds: [{ status: 'done' }] });
  });
});

test("staff view an applicant's photographed document", async ({ openConsole, server }) => {
  const applicant = await createMember(server);
  const document = await uploadDocument(
    applicant,
    await createSolidImage(64).jpeg().toBuffer(),
    'licence.jpg',
  );
  await applyAsTrader(applicant, { documentIds: [document.id] });

  const page = await openConsole(`/staff/applications/${applicant.id}`, { member: staff });
  await page.getByRole('button', { name: 'licence.jpg' }).click();

  await expect(page.getByRole('img', { name: 'licence.jpg' })).toHaveJSProperty('naturalWidth', 64);
});

test('staff follow a report and remove the listing', async ({ openConsole, server }) => {
  const listing = await createListing(await createMember(server), { name: 'Fake caliper' });
  await staff.call(reportRoutes.createReport, {
    body: { targetType: 'listing', targetId: listing.id, reason: 'counterfeit' },
  });

  const page = await openConsole('/staff/reports', { member: staff });
  await page.getByRole('link', { name: 'Fake caliper' }).click();
  await confirmStaffAction(page, 'Remove listing');

  await expect(page.getByText('Removed', { exact: true })).toBeVisible();
});

test('a suspension appears in the action log', async ({ openConsole, server }) => {
  const member = await createMember(server);
  const page = await openConsole('/staff/members', { member: staff });
  await page.getByRole('searchbox').fill(member.email);
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('button', { name: 'Suspend' })).toHaveCount(1);
  await confirmStaffAction(page, 'Suspend', 'Repeated fraud');

  await page.getByRole('link', { name: 'Action log' }).click();
  await expect(page.getByRole('row', { name: member.id })).toContainText('Repeated fraud');
});

test('staff add a bike model to the dictionary', async ({ openConsole }) => {
  const page = await openConsole('/staff/terms', { member: staff });
  await page.getByRole('button', { name: 'Add term' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Main spelling').fill('QZX900');
  await dialog.getByLabel('Kind').selectOption('Bike model');
  await dialog.getByLabel('Synonyms').fill('キューゼット\n\nQZ900\n');
  await dialog.getByLabel('Bike maker').selectOption('Honda');
  await dialog.getByLabel('Reason').fill('New model');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();

  const { items } = await staff.call(searchRoutes.listTerms, { query: { q: 'QZX900' } });
  expect(items).toMatchObject([{ bikeMaker: 'Honda', synonyms: ['キューゼット', 'QZ900'] }]);
});

test('staff add a paused banner', async ({ openConsole }) => {
  const page = await openConsole('/staff/banners', { member: staff });
  await page.getByRole('button', { name: 'Add banner' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Japanese title').fill('春のセール');
  await dialog.getByLabel('English title').fill('Spring sale');
  await dialog.getByLabel('Link').fill('https://example.com/sale');
  await dialog.getByRole('switch', { name: 'Show in the app' }).press('Space');
  await dialog.getByLabel('Reason').fill('Campaign');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();

  const { items } = await staff.call(bannerRoutes.listBanners);
  expect(items[0]).toMatchObject({ title: { en: 'Spring sale' }, isActive: false });
});

test('a page that is opened offline loads on reconnection', async ({ openConsole }) => {
  const page = await openConsole('/', { member: staff });
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Members' }).click();
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('table', { name: 'Members' })).toBeVisible();
});
