import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MAX_ADDRESS_COUNT } from '@gareichi/core/accounts/addressInput';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import type { NotificationKind } from '@gareichi/core/api/notificationRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { ApiError } from '@gareichi/core/client/apiError';
import { setStaffRole } from '@gareichi/server/accounts/staffRole';
import { notifyUser } from '@gareichi/server/notifications/notifyUser';
import { describe, expect, test } from 'vitest';
import { signUpMember } from '../../../dev/server/memberClients';
import { ADDRESS_BODY, createAddress } from '../../support/addresses';
import { uploadTestPhotos } from '../../support/listings';
import { createMember } from '../../support/members';
import { readOutbox } from '../../support/oneTimeCodes';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { db, databaseUrl } = server.context;
const member = await createMember(server);
const otherMember = await createMember(server);

describe('the profile', () => {
  test("rejects another member's photo as the avatar", async () => {
    const [avatarMediaId] = await uploadTestPhotos(otherMember, 1);

    await expect(
      member.call(profileRoutes.updateMe, { body: { avatarMediaId } }),
    ).rejects.toBeInstanceOf(ApiError);
    expect(await member.call(profileRoutes.getMe)).toMatchObject({ avatarUrl: null });
  });

  test.each<[NotificationKind, boolean]>([
    ['shipping', false],
    ['payout', true],
  ])('with activity mail off, mails a %s notification: %s', async (kind, isMailed) => {
    const recipient = await createMember(server);
    await recipient.call(profileRoutes.updateMe, { body: { receivesActivityMail: false } });
    const text = { ja: kind, en: kind };

    await db.transaction(tx =>
      notifyUser(server.context, tx, {
        userId: recipient.id,
        kind,
        title: text,
        body: text,
        target: { type: 'my_page' },
        delivery: 'mail',
      }),
    );

    const messages = await readOutbox(server, recipient.email);
    expect(messages.some(message => message.text === kind)).toBe(isMailed);
  });
});

describe('addresses', () => {
  test('are accepted as people type them', async () => {
    const address = await createAddress(member, {
      postalCode: '〒１０４－００６１',
      phone: '（０３）１２３４ー５６７８',
      line2: ' ',
    });

    expect(address).toMatchObject({ postalCode: '1040061', phone: '0312345678', line2: null });
  });

  test('can be replaced', async () => {
    const { id } = await createAddress(member);
    const body = { ...ADDRESS_BODY, name: '鈴木 花子' };

    await member.call(addressRoutes.updateAddress, { params: { id }, body });

    expect((await member.call(addressRoutes.listAddresses)).items).toContainEqual({ id, ...body });
  });

  test('can be deleted', async () => {
    const address = await createAddress(member);

    await member.call(addressRoutes.deleteAddress, { params: { id: address.id } });

    expect((await member.call(addressRoutes.listAddresses)).items).not.toContainEqual(address);
  });

  test('are hidden from other members', async () => {
    const params = { id: (await createAddress(member)).id };

    expect((await otherMember.call(addressRoutes.listAddresses)).items).toEqual([]);
    await expect(
      otherMember.call(addressRoutes.updateAddress, { params, body: ADDRESS_BODY }),
    ).rejects.toMatchObject({ status: 404 });
    await expect(otherMember.call(addressRoutes.deleteAddress, { params })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('are limited to a number that fits the default page', async () => {
    const owner = await createMember(server);

    await Promise.allSettled(
      Array.from({ length: MAX_ADDRESS_COUNT + 2 }, () => createAddress(owner)),
    );

    const page = await owner.call(addressRoutes.listAddresses);
    expect(page.items).toHaveLength(MAX_ADDRESS_COUNT);
    expect(page.nextCursor).toBeNull();
  });
});

describe('the postal code lookup', () => {
  test.each([
    ['one town', '104-0061', '東京都', '中央区銀座'],
    ['a leading zero', '0600042', '北海道', '札幌市中央区大通西'],
    ['several towns', '4520961', '愛知県', '清須市'],
  ])('resolves a code with %s', async (_description, postalCode, prefecture, line1) => {
    const area = await member.call(addressRoutes.lookUpPostalCode, { params: { postalCode } });

    expect(area).toEqual({ prefecture, line1 });
  });

  test('answers 404 for an unassigned code', async () => {
    await expect(
      member.call(addressRoutes.lookUpPostalCode, { params: { postalCode: '0000000' } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('blocks', () => {
  test('are listed once, and for the blocker only', async () => {
    await member.call(blockRoutes.blockMember, { params: { id: otherMember.id } });
    await member.call(blockRoutes.blockMember, { params: { id: otherMember.id } });

    expect((await member.call(blockRoutes.listBlockedMembers)).items).toMatchObject([
      { id: otherMember.id },
    ]);
    expect((await otherMember.call(blockRoutes.listBlockedMembers)).items).toEqual([]);
  });

  test('cannot be lifted by the blocked member', async () => {
    const blocker = await createMember(server);
    await blocker.call(blockRoutes.blockMember, { params: { id: otherMember.id } });

    await otherMember.call(blockRoutes.unblockMember, { params: { id: blocker.id } });

    expect((await blocker.call(blockRoutes.listBlockedMembers)).items).toHaveLength(1);
  });

  test('cannot name the caller', async () => {
    await expect(
      member.call(blockRoutes.blockMember, { params: { id: member.id } }),
    ).rejects.toMatchObject({
      code: 'cannot_block_self',
    });
  });
});

describe('the staff role', () => {
  test('is granted by the server command', async () => {
    const candidate = await createMember(server);

    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/staffCommand.ts', 'grant', candidate.email.toUpperCase()],
      { env: { DATABASE_URL: databaseUrl } },
    );

    expect(await candidate.call(profileRoutes.getMe)).toMatchObject({ isStaff: true });
  });

  test('is revoked from the next request', async () => {
    const staff = await createMember(server, { isStaff: true });

    await setStaffRole(db, staff.email, false);

    expect(await staff.call(profileRoutes.getMe)).toMatchObject({ isStaff: false });
  });

  test('is not granted to an unconfirmed address', async () => {
    const { email } = await signUpMember(server);

    expect(await setStaffRole(db, email, true)).toBe(false);
  });
});
