import { banners } from '@gareichi/server/ads/tables';
import type { Locator, Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../../app/src/data/storage/storageKeys';
import { BANNER_BODY, createBanner } from '../../support/banners';
import { createMember } from '../../support/members';
import { getButton } from '../support/appPage';
import { expect, test } from '../support/fixtures';
import { createUniqueKeyword, getListingCards, publishListings } from './browseSupport';

function isFeedRequest(url: URL): boolean {
  return url.pathname === '/listings';
}

async function getTopOffsets(locator: Locator): Promise<number[]> {
  const boxes = await Promise.all((await locator.all()).map(element => element.boundingBox()));
  return boxes.flatMap(box => box?.y ?? []).sort((left, right) => left - right);
}

/** Returns, for each ad, the number of listings above it. */
async function getAdPositions(page: Page): Promise<number[]> {
  const cardOffsets = await getTopOffsets(getListingCards(page));
  const adOffsets = await getTopOffsets(
    page.getByRole('link', { name: `Ad ${BANNER_BODY.title.en}` }),
  );
  return adOffsets.map(adOffset => cardOffsets.filter(offset => offset < adOffset).length);
}

async function getRowDistances(page: Page): Promise<Set<number>> {
  const rowOffsets = [...new Set(await getTopOffsets(getListingCards(page)))];
  return new Set(rowOffsets.slice(1).map((offset, index) => offset - (rowOffsets[index] ?? 0)));
}

test.describe('ads', () => {
  // Tall enough for the list to mount 13 rows, which spans two pages.
  test.use({ viewport: { width: 320, height: 3600 } });
  const listings = Array.from({ length: 26 }, () => ({}));

  test.afterEach(({ server }) => server.context.db.delete(banners));

  test('follow every 12 items in Search and in Home', async ({ server, page, openApp }) => {
    await createBanner(await createMember(server, { isStaff: true }));
    await openApp(`/search?q=${await publishListings(server, listings)}`);

    await expect.poll(() => getAdPositions(page)).toEqual([12, 24]);

    await page.getByRole('tab', { name: 'Home' }).click();
    await expect.poll(async () => (await getAdPositions(page)).slice(0, 3)).toEqual([0, 12, 24]);
  });

  test('leave no gap when there is no banner', async ({ server, page, openApp }) => {
    await openApp(`/search?q=${await publishListings(server, listings.slice(0, 14))}`);
    await expect(getListingCards(page)).toHaveCount(14);

    await expect.poll(async () => (await getRowDistances(page)).size).toBe(1);
  });
});

test('a category chip narrows Home', async ({ server, page, openApp }) => {
  const name = createUniqueKeyword();
  await publishListings(server, [{ name, categoryId: 'electrical', price: 500 }, { name }]);
  await openApp('/');

  await page.getByRole('radio', { name: 'Electrical' }).click();

  await expect(getListingCards(page).filter({ hasText: name })).toHaveText([/¥500/]);
});

test('results already seen survive an offline restart', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await openApp(`/search?q=${await publishListings(server, [{ name: 'Cached item' }])}`);
  await expect
    .poll(() => page.evaluate(key => localStorage.getItem(key), STORAGE_KEYS.queryCache))
    .toContain('Cached item');

  // The app's own files stay reachable, as they are on a phone.
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.reload();

  await expect(activeScreen.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getListingCards(page)).toHaveText([/Cached item/]);
});

test('a 5xx offers a retry', async ({ server, page, openApp }) => {
  await publishListings(server, [{}]);
  await page.route(isFeedRequest, route => route.fulfill({ status: 503 }));
  await openApp('/');
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unroute(isFeedRequest);
  await getButton(page, 'Try again').click();

  await expect(getListingCards(page).first()).toBeVisible();
});
