import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createMember, updateUserRow } from '../../support/members';
import { readOutbox } from '../../support/oneTimeCodes';
import {
  confirmBatch,
  createDuePayout,
  failPayout,
  holdAllPayouts,
  readBankFile,
  reissueFile,
  runBatch,
} from '../../support/payoutBatches';
import {
  createFundedSeller,
  getBalance,
  getLatestPayout,
  requestPayout,
  SATURDAY,
  saveBankAccount,
  THURSDAY,
} from '../../support/proceeds';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });
const otherStaff = await createMember(server, { isStaff: true });

async function changeHold(action: 'holdPayout' | 'releasePayout', id: string): Promise<void> {
  await staff.call(payoutBatchRoutes[action], {
    params: { id },
    body: { reason: 'Identity check' },
  });
}

function setLeadDaysForTest(leadDays: number): void {
  const { config } = server.context;
  const { operatorBank } = config;
  config.operatorBank = { ...operatorBank, leadDays };
  onTestFinished(() => {
    config.operatorBank = operatorBank;
  });
}

beforeEach(() => holdAllPayouts(server));

describe('running', () => {
  test('takes the requests made before today in Japan', async () => {
    const seller = await createFundedSeller(server);
    await server.moveClock('2027-06-08T23:59:00+09:00');
    await requestPayout(seller, 1216);
    await server.moveClock('2027-06-09T00:00:00+09:00');
    await requestPayout(seller, 2216);

    const batch = await runBatch(staff);

    expect(batch).toMatchObject({
      transferDate: '2027-06-09',
      processing: { payoutCount: 1, totalNet: 1000 },
    });
    expect((await staff.call(payoutBatchRoutes.getQueueSummary)).queues).toMatchObject({
      due: { payoutCount: 0 },
      upcoming: { payoutCount: 1, totalNet: 2000 },
    });
  });

  test.each([SATURDAY, '2027-07-19T10:00:00+09:00', '2027-12-31T10:00:00+09:00'])(
    'is refused at %s, when banks are closed',
    async instant => {
      await createDuePayout(server);
      await server.moveClock(instant);

      await expect(runBatch(staff)).rejects.toMatchObject({ code: 'bank_closed' });
    },
  );

  test('simultaneous runs make one batch', async () => {
    await createDuePayout(server);
    await createDuePayout(server);

    const results = await Promise.allSettled([staff, staff, otherStaff, otherStaff].map(runBatch));

    expect(results.filter(result => result.status === 'fulfilled')).toMatchObject([
      { value: { payoutCount: 2 } },
    ]);
  });

  test('is for staff only', async () => {
    const { seller } = await createDuePayout(server);

    await expect(runBatch(seller)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('holding', () => {
  test('keeps a payout out of the batch until it is released', async () => {
    const { payout } = await createDuePayout(server);

    await changeHold('holdPayout', payout.id);
    await expect(runBatch(staff)).rejects.toMatchObject({ code: 'no_payouts_to_transfer' });

    await changeHold('releasePayout', payout.id);
    expect(await runBatch(staff)).toMatchObject({ payoutCount: 1 });
  });

  test('shows the member neither a date nor the reason', async () => {
    const { seller, payout } = await createDuePayout(server);

    await changeHold('holdPayout', payout.id);

    expect(await getLatestPayout(seller)).toEqual({ ...payout, isHeld: true, transferDate: null });
  });

  test('applies to a suspended member’s request until staff release it', async () => {
    await server.moveClock(THURSDAY);
    const seller = await createFundedSeller(server);
    await updateUserRow(server, seller.id, { suspended: true });
    const payout = await requestPayout(seller, 1000);
    await server.moveClock('2027-06-11T10:00:00+09:00');
    await expect(runBatch(staff)).rejects.toMatchObject({ code: 'no_payouts_to_transfer' });

    await changeHold('releasePayout', payout.id);

    expect(await runBatch(staff)).toMatchObject({ payoutCount: 1 });
  });

  test('a release does not cover a later suspension', async () => {
    const { seller, payout } = await createDuePayout(server);
    await changeHold('holdPayout', payout.id);
    await changeHold('releasePayout', payout.id);

    await updateUserRow(server, seller.id, { suspended: true });

    await expect(runBatch(staff)).rejects.toMatchObject({ code: 'no_payouts_to_transfer' });
  });

  test('is refused once the payout is in a batch', async () => {
    const { payout } = await createDuePayout(server);
    await runBatch(staff);

    await expect(changeHold('holdPayout', payout.id)).rejects.toMatchObject({
      code: 'payout_already_batched',
    });
  });
});

describe('bank file', () => {
  test('sends the net amount to the account of the request', async () => {
    const { seller, payout } = await createDuePayout(server);
    await saveBankAccount(seller, { accountNo: '7654321' });

    const file = await readBankFile(staff, await runBatch(staff));

    expect(file.transfers).toMatchObject([
      { accountNo: '1234567', amount: '0000010584', customerCode1: payout.referenceNo },
    ]);
  });

  test('has the same bytes on a later day, after a failure', async () => {
    const { payout } = await createDuePayout(server);
    const params = { id: (await runBatch(staff)).id };
    const firstBytes = await staff.call(payoutBatchRoutes.downloadBatchFile, { params });
    await failPayout(staff, payout);
    await server.moveClock(THURSDAY);

    expect(await staff.call(payoutBatchRoutes.downloadBatchFile, { params })).toEqual(firstBytes);
  });

  test('a reissued file has the new date and omits failed payouts', async () => {
    const failed = await createDuePayout(server);
    const remaining = await createDuePayout(server);
    const batch = await runBatch(staff);
    await failPayout(staff, failed.payout);
    await server.moveClock(THURSDAY);

    expect(await readBankFile(staff, await reissueFile(staff, batch))).toMatchObject({
      header: { transferDate: '0610' },
      transfers: [{ customerCode1: remaining.payout.referenceNo }],
    });
  });

  test('a void revision cannot be reissued, confirmed or downloaded', async () => {
    await createDuePayout(server);
    const batch = await runBatch(staff);
    await reissueFile(otherStaff, batch);

    const results = await Promise.allSettled([
      reissueFile(staff, batch),
      confirmBatch(staff, batch),
      staff.call(payoutBatchRoutes.downloadBatchFile, {
        params: { id: batch.id },
        query: { fileRevision: 1 },
      }),
    ]);

    expect(results).toMatchObject(Array(3).fill({ reason: { code: 'batch_file_outdated' } }));
  });

  test('cannot be reissued after confirmation', async () => {
    await createDuePayout(server);
    const batch = await confirmBatch(staff, await runBatch(staff));

    await expect(reissueFile(staff, batch)).rejects.toMatchObject({
      code: 'batch_already_confirmed',
    });
  });

  test('lead days move both the seller’s date and the file’s date', async () => {
    setLeadDaysForTest(3);
    const { payout } = await createDuePayout(server);

    const file = await readBankFile(staff, await runBatch(staff));

    expect([payout.transferDate, file.header.transferDate]).toEqual(['2027-06-14', '0614']);
  });
});

describe('results', () => {
  test('confirming pays the payouts that did not fail', async () => {
    const failed = await createDuePayout(server);
    const paid = await createDuePayout(server);
    const batch = await runBatch(staff);
    await failPayout(staff, failed.payout);

    await confirmBatch(staff, batch);

    expect(await getLatestPayout(paid.seller)).toMatchObject({ status: 'paid' });
    expect(await getLatestPayout(failed.seller)).toMatchObject({ status: 'failed' });
  });

  test('confirming is refused before the transfer date', async () => {
    setLeadDaysForTest(1);
    await createDuePayout(server);

    await expect(confirmBatch(staff, await runBatch(staff))).rejects.toMatchObject({
      code: 'transfer_date_not_reached',
    });
  });

  test('simultaneous failures return the amount and the fee once', async () => {
    const { seller, payout } = await createDuePayout(server);
    await runBatch(staff);

    await Promise.allSettled([staff, staff, otherStaff].map(member => failPayout(member, payout)));

    expect(await getBalance(seller)).toBe(10_800);
  });

  test('a transfer returned after payment is reversed, with advice for the member', async () => {
    const { seller, payout } = await createDuePayout(server);
    await confirmBatch(staff, await runBatch(staff));

    await failPayout(staff, payout);

    const { items } = await seller.call(notificationRoutes.listNotifications);
    expect(items.map(notification => notification.body)).toEqual([
      expect.stringMatching(/holder name did not match.*¥10,800, including the fee/),
      'We sent ¥10,584 to your bank account on Wed, Jun 9, 2027.',
      expect.stringContaining('You requested a payout of ¥10,800'),
    ]);
    expect(await getBalance(seller)).toBe(10_800);
  });

  test('staff find a payout by its reference number', async () => {
    await createDuePayout(server);
    const { payout } = await createDuePayout(server);
    const params = { id: (await runBatch(staff)).id };

    const page = await staff.call(payoutBatchRoutes.listBatchPayouts, {
      params,
      query: { q: payout.referenceNo },
    });

    expect(page.items).toMatchObject([{ id: payout.id }]);
  });

  test('each step of a batch is logged with who took it', async () => {
    await createDuePayout(server);
    const batch = await confirmBatch(staff, await reissueFile(otherStaff, await runBatch(staff)));
    await readBankFile(otherStaff, batch);

    expect(await listStaffActions(server, batch.id)).toMatchObject([
      { action: 'run_batch', staffId: staff.id },
      { action: 'reissue_batch_file', staffId: otherStaff.id, reason: 'Missed the cutoff time' },
      { action: 'confirm_batch', staffId: staff.id },
      { action: 'download_batch_file', staffId: otherStaff.id },
    ]);
  });
});

test('a second suspension holds a payout that was released during the first', async () => {
  const { seller, payout } = await createDuePayout(server);
  const decision = { params: { id: seller.id }, body: { reason: 'Identity check' } };
  await staff.call(staffRoutes.suspendMember, decision);
  await changeHold('releasePayout', payout.id);
  await staff.call(staffRoutes.reinstateMember, decision);

  await staff.call(staffRoutes.suspendMember, decision);

  expect(await getLatestPayout(seller)).toMatchObject({ isHeld: true });
});

test('the member gets mail when a payout is requested and when it is paid', async () => {
  const { seller } = await createDuePayout(server);

  await confirmBatch(staff, await runBatch(staff));

  expect((await readOutbox(server, seller.email)).map(mail => mail.text)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('You requested a payout of ¥10,800'),
      expect.stringContaining('We sent ¥10,584'),
    ]),
  );
});
