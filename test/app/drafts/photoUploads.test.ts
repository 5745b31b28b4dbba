import { expect, test } from 'vitest';
import { createEditDraft } from '../../../app/src/domain/drafts/createDraft';
import { selectPhotoViews, type PhotoView } from '../../../app/src/domain/drafts/draftSelectors';
import { draftActions } from '../../../app/src/domain/drafts/draftsSlice';
import { createListing } from '../../support/listings';
import { startSuiteServer } from '../../support/startSuiteServer';
import { JPEG, openBlankDraft, openCompleteDraft } from './support/draftFixtures';
import type { SimulatedPhone } from './support/simulatedPhone';

const server = await startSuiteServer();

function getPhotoViews({ store, draft }: SimulatedPhone): PhotoView[] {
  return draft ? selectPhotoViews(store.getState(), draft) : [];
}

function rotateCover(phone: SimulatedPhone): void {
  phone.editDraft({
    type: 'rotatePhoto',
    photoId: phone.draft?.photos[0]?.id ?? '',
    newPhotoId: crypto.randomUUID(),
  });
}

test('a picker that ignores the selection limit adds only the photos that fit', async () => {
  const { phone } = await openBlankDraft(server);
  phone.goOffline();
  const photos = Array.from({ length: 12 }, (_, index) => Buffer.from([index]));

  expect(await phone.addPhotos(photos)).toBe('over_limit');

  await phone.waitUntilIdle();
  expect(new Set(phone.device.durableFiles.values())).toEqual(new Set(photos.slice(0, 10)));
});

test('at most three photos upload at once', async () => {
  const { phone } = await openCompleteDraft(server);
  let activeCount = 0;
  let peakCount = 0;
  phone.onOperation = name => {
    activeCount += Number(name === 'request') - Number(name === 'response');
    peakCount = Math.max(peakCount, activeCount);
  };

  await phone.addPhotos(new Array<Buffer>(9).fill(JPEG));
  await phone.waitUntilIdle();

  expect(peakCount).toBe(3);
});

test('a failing upload is retried three times and then marked as failed', async () => {
  const { phone } = await openBlankDraft(server);
  phone.getRequestFault = () => 'internal_error';

  await phone.addPhotos([JPEG]);
  await phone.waitUntilIdle();

  expect(phone.countRequests('POST /media')).toBe(4);
  expect(getPhotoViews(phone)).toMatchObject([{ failure: { cause: 'network' } }]);
});

test("a refused upload is not retried, and carries the server's message", async () => {
  const { phone } = await openBlankDraft(server);

  await phone.addPhotos([Buffer.from('not a photo')]);
  await phone.waitUntilIdle();
  phone.goOnline();
  await phone.waitUntilIdle();

  expect(phone.countRequests('POST /media')).toBe(1);
  expect(getPhotoViews(phone)).toMatchObject([
    { failure: { message: 'Choose a JPEG, PNG or WebP photo' } },
  ]);
});

test("a photo added offline uploads after the picker's file has vanished", async () => {
  const { phone } = await openBlankDraft(server);
  phone.goOffline();
  await phone.addPhotos([JPEG]);
  await phone.waitUntilIdle();

  phone.device.temporaryFiles.clear();
  phone.goOnline();
  await phone.waitUntilIdle();

  expect(getPhotoViews(phone)).toMatchObject([{ status: 'uploaded' }]);
});

test('a photo survives a kill during its conversion', async () => {
  const { phone } = await openBlankDraft(server);
  phone.onOperation = name => name === 'convert' && phone.killApp();
  void phone.addPhotos([JPEG]);
  await phone.waitUntilIdle();

  phone.onOperation = () => undefined;
  await phone.restartApp();
  await phone.waitUntilIdle();

  expect(getPhotoViews(phone)).toMatchObject([{ status: 'uploaded' }]);
});

test('two quick rotations convert once, by 180 degrees', async () => {
  const { phone } = await openCompleteDraft(server);
  rotateCover(phone);
  rotateCover(phone);
  await phone.waitUntilIdle();
  expect(phone.device.conversions.map(({ rotation }) => rotation)).toEqual([0, 180]);
});

test("rotating a published photo converts the server's copy and uploads the result", async () => {
  const { phone, seller } = await openBlankDraft(server);
  const listing = await createListing(seller);
  phone.store.dispatch(draftActions.draftDeleted({ draftId: phone.draftId }));
  phone.store.dispatch(
    draftActions.draftAdded(createEditDraft({ id: phone.draftId, ownerId: seller.id }, listing)),
  );

  rotateCover(phone);
  await phone.waitUntilIdle();

  expect(phone.device.conversions).toEqual([{ sourceUri: listing.coverPhoto?.url, rotation: 90 }]);
  expect(phone.countRequests('POST /media')).toBe(1);
});
