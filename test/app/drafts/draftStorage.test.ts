import { expect, test } from 'vitest';
import { selectOwnDrafts } from '../../../app/src/domain/drafts/draftSelectors';
import { draftActions } from '../../../app/src/domain/drafts/draftsSlice';
import { getDraftKey } from '../../../app/src/domain/drafts/draftStorage';
import { startSuiteServer } from '../../support/startSuiteServer';
import { JPEG, openBlankDraft, openCompleteDraft } from './support/draftFixtures';

const server = await startSuiteServer();

test('a draft is restored with its fields, photos and step', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.store.dispatch(draftActions.stepOpened({ draftId: phone.draftId, step: 'details' }));
  await phone.waitUntilIdle();
  const savedDraft = phone.draft;

  await phone.restartApp();

  expect(phone.draft).toEqual({ ...savedDraft, step: 'details' });
});

test('an untouched draft stores nothing', async () => {
  const { phone } = await openBlankDraft(server);
  await phone.addPhotos([]);
  await phone.waitUntilIdle();
  expect(phone.device.storedValues.size).toBe(0);
});

test('even an empty draft is stored before the camera opens', async () => {
  const { phone } = await openBlankDraft(server);
  phone.onOperation = name => name === 'pick' && phone.killApp();
  void phone.addPhotos([JPEG]);
  await phone.waitUntilIdle();

  await phone.restartApp();

  expect(phone.draft).toMatchObject({ isPickerOpen: true });
});

test('deleting a draft deletes its record and its files', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.store.dispatch(draftActions.draftDeleted({ draftId: phone.draftId }));
  await phone.waitUntilIdle();
  expect([phone.device.storedValues.size, phone.device.durableFiles.size]).toEqual([0, 0]);
});

test('the file of a deleted photo is removed at the next start', async () => {
  const { phone } = await openCompleteDraft(server);
  phone.editDraft({ type: 'removePhoto', photoId: phone.draft?.photos[0]?.id ?? '' });
  await phone.waitUntilIdle();
  await phone.restartApp();
  expect(phone.device.durableFiles.size).toBe(0);
});

test.each([
  ['truncated', (text: string) => text.slice(0, 40)],
  ['newer', (text: string) => text.replace('"version":1', '"version":2')],
])('a %s draft is skipped, and keeps its record and files', async (_label, alterText) => {
  const { phone, seller } = await openCompleteDraft(server);
  const key = getDraftKey({ id: phone.draftId, ownerId: seller.id });
  const alteredText = alterText(phone.device.storedValues.get(key) ?? '');
  phone.device.storedValues.set(key, alteredText);

  await phone.restartApp();
  await phone.waitUntilIdle();

  expect(phone.draft).toBeUndefined();
  expect(phone.device.storedValues.get(key)).toBe(alteredText);
  expect(phone.device.durableFiles.size).toBe(1);
});

test('a failed write is reported, and repeated by the next save', async () => {
  const { phone } = await openBlankDraft(server);
  phone.onOperation = name => {
    if (name === 'write') {
      throw new Error('The disk is full');
    }
  };
  phone.editDraft({ type: 'setFields', fields: { name: 'マフラー' } });
  await phone.waitUntilIdle();
  expect(phone.store.getState().draftActivity.hasSaveFailed).toBe(true);

  phone.onOperation = () => undefined;
  await phone.service.saveChanges();
  await phone.restartApp();

  expect(phone.draft?.fields.name).toBe('マフラー');
});

test('a draft is listed only for its owner', async () => {
  const { phone, seller } = await openCompleteDraft(server);
  expect(selectOwnDrafts(phone.store.getState(), seller.id)).toHaveLength(1);
  expect(selectOwnDrafts(phone.store.getState(), 'another-user')).toEqual([]);
});

test("erasing an account deletes all of its drafts and nobody else's", async () => {
  const { phone, seller } = await openCompleteDraft(server);
  const otherKey = getDraftKey({ id: 'other', ownerId: 'another-user' });
  phone.device.storedValues.set(otherKey, '{}');
  phone.device.storedValues.set(getDraftKey({ id: 'unreadable', ownerId: seller.id }), '{}');

  await phone.service.eraseAccountData(seller.id);

  expect([...phone.device.storedValues.keys()]).toEqual([otherKey]);
  expect(phone.device.durableFiles.size).toBe(0);
});

test('a new draft opened offline has the shipping of the last listing', async () => {
  const { phone, seller } = await openCompleteDraft(server);
  const shipping = {
    shippingPayer: 'buyer',
    shippingMethod: 'sagawa',
    shipFrom: '静岡県',
    daysToShip: '4-7',
  } as const;
  phone.editDraft({ type: 'setFields', fields: shipping });
  await phone.publishDraft();
  phone.goOffline();
  await phone.restartApp();

  await phone.service.addBlankDraft({ id: phone.draftId, ownerId: seller.id });

  expect(phone.draft?.fields).toMatchObject({ name: '', ...shipping });
});
