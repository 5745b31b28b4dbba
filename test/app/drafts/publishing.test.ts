import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { expect, onTestFinished, test } from 'vitest';
import type { PublishEvent } from '../../../app/src/domain/drafts/draftPublisher';
import { draftActions } from '../../../app/src/domain/drafts/draftsSlice';
import { createMember, updateUserRow } from '../../support/members';
import { createTrade } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';
import { findDraftListings, JPEG, openCompleteDraft } from './support/draftFixtures';

const server = await startSuiteServer();

test('pressing Publish twice sends one request', async () => {
  const { phone } = await openCompleteDraft(server);
  await Promise.all([phone.publishDraft(), phone.publishDraft()]);
  expect(phone.countRequests('POST /listings')).toBe(1);
});

test('a draft that was only saved never publishes itself', async () => {
  const { phone } = await openCompleteDraft(server);
  await phone.restartApp();
  phone.goOnline();
  await phone.waitUntilIdle();
  expect(phone.countRequests('POST /listings')).toBe(0);
});

test('a draft queued offline is published once, after a restart and reconnection', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.goOffline();
  await phone.publishDraft();
  await phone.restartApp();

  phone.goOnline();
  await phone.waitUntilIdle();

  expect(await findDraftListings(server, phone.draftId)).toMatchObject([{ status: 'on_sale' }]);
});

test('editing a queued draft stops it from publishing', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.goOffline();
  await phone.publishDraft();

  phone.editDraft({ type: 'setFields', fields: { price: '1200' } });
  phone.goOnline();
  await phone.waitUntilIdle();

  expect(phone.countRequests('POST /listings')).toBe(0);
});

test('an edit after a lost reply updates the listing that the lost request created', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.getRequestFault = () => 'lost_reply';
  await phone.publishDraft();

  phone.getRequestFault = () => undefined;
  phone.editDraft({ type: 'setFields', fields: { price: '9000' } });
  await phone.publishDraft();

  expect(await findDraftListings(server, phone.draftId)).toMatchObject([{ price: 9000 }]);
});

test('a queued draft outlasts a server outage', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.getRequestFault = () => 'internal_error';
  await phone.publishDraft();

  phone.getRequestFault = () => undefined;
  phone.service.retryQueuedDrafts();
  await phone.waitUntilIdle();

  expect(await findDraftListings(server, phone.draftId)).toHaveLength(1);
});

test('photos that expired on the server are uploaded again', async () => {
  const { phone } = await openCompleteDraft(server);
  await server.moveClock(addMilliseconds(new Date(), 8 * DAY_MS));
  onTestFinished(() => server.moveClock(null));

  await phone.publishDraft();

  expect(phone.countRequests('POST /media')).toBe(2);
  expect(await findDraftListings(server, phone.draftId)).toHaveLength(1);
});

test('a queued draft waits for its owner while another member is signed in', async () => {
  const { phone, seller } = await openCompleteDraft(server);
  phone.goOffline();
  await phone.addPhotos([JPEG]);
  await phone.publishDraft();

  await phone.signIn(await createMember(server));
  phone.goOnline();
  await phone.waitUntilIdle();
  expect([phone.countRequests('POST /media'), phone.countRequests('POST /listings')]).toEqual([
    1, 0,
  ]);

  await phone.signIn(seller);
  phone.goOnline();
  await phone.waitUntilIdle();
  expect(await findDraftListings(server, phone.draftId)).toMatchObject([{ sellerId: seller.id }]);
});

test('a refused publish is announced, and the stored draft keeps the reason', async () => {
  const { phone, seller } = await openCompleteDraft(server);
  const events: PublishEvent[] = [];
  phone.service.addPublishListener(event => events.push(event));
  await updateUserRow(server, seller.id, { suspended: true });

  await phone.publishDraft();
  await phone.restartApp();

  expect(events).toMatchObject([{ type: 'failed' }]);
  expect(phone.draft).toMatchObject({
    isQueued: false,
    publishFailure: { code: 'account_suspended' },
  });
});

test('a queued draft with a refused photo fails instead of waiting', async () => {
  const { phone } = await openCompleteDraft(server);
  await phone.addPhotos([Buffer.from('not a photo')]);
  await phone.publishDraft();
  expect(phone.draft).toMatchObject({ isQueued: false, publishFailure: { cause: 'photo' } });
});

test('changes to a listing that was bought meanwhile are refused and kept', async () => {
  const { phone, seller } = await openCompleteDraft(server);
  const { listing } = await createTrade(server, 'awaiting_payment', { seller });
  phone.store.dispatch(
    draftActions.listingLinked({ draftId: phone.draftId, listingId: listing.id }),
  );

  await phone.publishDraft();

  expect(phone.draft).toMatchObject({ publishFailure: { code: 'listing_locked' } });
});
