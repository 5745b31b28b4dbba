import type { Photo } from '@gareichi/core/api/mediaRoutes';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createListing, createSolidImage, uploadTestPhotos } from '../../support/listings';
import { expect, test } from '../support/sellFixtures';
import { createJpegs } from '../support/sellFlow';

/** Runs `action` and returns the size of the photo that it uploads. */
async function measureUpload(page: Page, action: () => Promise<void>): Promise<number[]> {
  const [response] = await Promise.all([page.waitForResponse('**/media'), action()]);
  const { url } = (await response.json()) as Photo;
  const { width, height } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
  return [width, height];
}

test('acceptance check 2: an eleventh photo is refused with "Up to 10 photos"', async ({
  page,
  openSell,
}) => {
  const flow = await openSell();
  await flow.addPhotos(10);

  await flow.getSourceButton('Camera').click();

  await expect(page.getByRole('alert')).toHaveText('Up to 10 photos');
  await expect(flow.getTiles()).toHaveCount(10);
});

test('a selection of eleven keeps ten and says why', async ({ page, activeScreen, openSell }) => {
  const flow = await openSell();
  await flow.addPhotos(11);
  await expect(page.getByRole('alert')).toHaveText('Up to 10 photos');
  await expect(activeScreen.getByText('10/10', { exact: true })).toBeVisible();
});

test('a sideways photo is uploaded upright, at 1600 px', async ({ page, openSell }) => {
  const flow = await openSell();
  const jpeg = await createSolidImage(2000, 1000)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await measureUpload(page, () => flow.pickPhotos([jpeg], 'Camera'))).toEqual([800, 1600]);
});

test('HEIF bytes under a JPEG name are re-encoded before the upload', async ({ openSell }) => {
  const flow = await openSell();
  await flow.pickPhotos([await createSolidImage().heif({ compression: 'av1' }).toBuffer()]);
  await expect(flow.getTiles('Uploaded')).toHaveCount(1);
});

test('a photo of a published listing can be rotated', async ({ page, seller, openSell }) => {
  const flow = await openSell(`?editListingId=${(await createListing(seller)).id}`);
  await flow.getTiles().click();
  expect(await measureUpload(page, () => flow.getButton('Rotate').click())).toEqual([48, 64]);
});

test('dragging a photo reorders the listing', async ({ page, seller, openSell, getListings }) => {
  const photoIds = await uploadTestPhotos(seller, 3);
  const [first, second, third] = photoIds;
  const listing = await createListing(seller, { photoIds });
  const flow = await openSell(`?editListingId=${listing.id}`);
  const coverBox = await flow.getTiles().first().boundingBox();

  await flow.getTiles().last().hover();
  await page.mouse.down();
  // The cell grows once the long press has started the drag.
  await expect
    .poll(async () => (await flow.getTiles().last().boundingBox())?.width)
    .toBeGreaterThan((coverBox?.width ?? 0) + 1);
  await page.mouse.move((coverBox?.x ?? 0) + 50, (coverBox?.y ?? 0) + 50, { steps: 5 });
  await page.mouse.up();
  await flow.updateListing();

  expect(await getListings()).toMatchObject([
    { photos: [{ id: third }, { id: first }, { id: second }] },
  ]);
});

test('buttons reorder photos without dragging', async ({ page, seller, openSell, getListings }) => {
  const photoIds = await uploadTestPhotos(seller, 2);
  const flow = await openSell(`?editListingId=${(await createListing(seller, { photoIds })).id}`);

  await flow.getTiles().first().click();
  await flow.getButton('Move later').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await flow.updateListing();

  expect(await getListings()).toMatchObject([{ coverPhoto: { id: photoIds[1] } }]);
});

test('deleting a photo can be undone', async ({ openSell }) => {
  const flow = await openSell();
  await flow.addPhotos(1);
  await flow.getButton('Delete photo 1').click();
  await expect(flow.getTiles()).toHaveCount(0);

  await flow.getButton('Undo').click();

  await expect(flow.getTiles('Uploaded')).toHaveCount(1);
});

test('a failed photo states the cause and can be retried alone', async ({
  page,
  activeScreen,
  openSell,
}) => {
  const flow = await openSell();
  const json = { code: 'rate_limited', message: 'Too many attempts' };
  await page.route('**/media', route => route.fulfill({ status: 429, json }), { times: 1 });
  await flow.pickPhotos(await createJpegs(['red']));
  await expect(activeScreen.getByText('Too many attempts')).toBeVisible();

  await flow.getButton('Retry photo 1').click();

  await expect(flow.getTiles('Uploaded')).toHaveCount(1);
});

test('a denied camera offers the library and the settings', async ({ context, openSell }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  const flow = await openSell();

  await flow.getSourceButton('Camera').click();

  await expect(flow.getButton('Open Settings')).toBeVisible();
  await flow.pickPhotos(await createJpegs(['red']), 'Choose from library');
  await expect(flow.getTiles()).toHaveCount(1);
});

test('an app that restarts behind the camera reopens the draft', async ({
  page,
  seller,
  openApp,
  openSell,
}) => {
  const flow = await openSell();
  await flow.addPhotos(2);
  await Promise.all([page.waitForEvent('filechooser'), flow.getSourceButton('Camera').click()]);

  await openApp('/home', { member: seller });

  await expect(flow.getTiles('Uploaded')).toHaveCount(2);
});
