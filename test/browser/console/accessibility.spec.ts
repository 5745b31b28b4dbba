import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import type { Page } from '@playwright/test';
import { buildCsv, buildCsvLine } from '../../support/imports';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { createTrade } from '../../support/orders';
import { createTrader } from '../../support/traders';
import { expectAccessiblePage } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createCsvFile } from './consoleActions';

const ID_PATTERN = /[\da-f-]{36}/;

/** Follows every link within the console, checks each kind of page once, and returns their paths. */
async function checkLinkedPages(page: Page): Promise<string[]> {
  const startPath = new URL(page.url()).pathname;
  const pathsByPattern = new Map([[startPath, startPath]]);

  // A Map's iterator also yields the entries that the loop adds.
  for (const path of pathsByPattern.values()) {
    await page.goto(new URL(path, page.url()).href);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    await expectAccessiblePage(page);

    const linkedPaths = await page
      .locator('a[href^="/console/"]')
      .evaluateAll((links: HTMLAnchorElement[]) => links.map(link => link.pathname));
    for (const linkedPath of linkedPaths) {
      pathsByPattern.set(linkedPath.replace(ID_PATTERN, ':id'), linkedPath);
    }
  }
  return [...pathsByPattern.keys()];
}

test("a guest's pages are accessible", async ({ openConsole }) => {
  expect(await checkLinkedPages(await openConsole('/'))).toContain('/console/password-reset');
});

test("a trader's pages are accessible in dark mode at phone width", async ({
  openConsole,
  server,
}) => {
  const trader = await createTrader(server);
  await createListing(trader);
  await createTrade(server, 'paid', { seller: trader });

  const page = await openConsole('/', { member: trader });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await checkLinkedPages(page)).toContain('/console/trader/orders/:id');
});

test("staff's pages are accessible", async ({ openConsole, server }) => {
  test.slow();
  const staff = await createMember(server, { isStaff: true });
  const { buyer, listing, order } = await createTrade(server, 'paid', {
    seller: await createTrader(server),
  });
  await buyer.call(reportRoutes.createReport, {
    body: { targetType: 'listing', targetId: listing.id, reason: 'stolen' },
  });
  await staff.call(staffOrderRoutes.cancelOrder, {
    params: { id: order.id },
    body: { reason: 'Stolen' },
  });

  expect(await checkLinkedPages(await openConsole('/', { member: staff }))).toContain(
    '/console/staff/orders/:id',
  );
});

test('the application form is accessible', async ({ openConsole, server }) => {
  await expectAccessiblePage(
    await openConsole('/application', { member: await createMember(server) }),
  );
});

test('the import preview is accessible', async ({ openConsole, server }) => {
  const page = await openConsole('/trader/import', { member: await createTrader(server) });
  await page
    .getByLabel('a CSV file')
    .setInputFiles(createCsvFile(buildCsv([buildCsvLine('Exhaust', 'a.jpg'), buildCsvLine('')])));
  await page.getByRole('table').waitFor();
  await expectAccessiblePage(page);
});

test('a dialog is accessible', async ({ openConsole, server }) => {
  const page = await openConsole('/staff/banners', {
    member: await createMember(server, { isStaff: true }),
  });
  await page.getByRole('button', { name: 'Add banner' }).click();
  await page.getByRole('dialog').waitFor();
  await expectAccessiblePage(page);
});
