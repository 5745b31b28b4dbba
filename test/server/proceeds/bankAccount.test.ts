import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { expect, test } from 'vitest';
import { createMember, expireRecentSignIn } from '../../support/members';
import {
  createFundedSeller,
  getLatestPayout,
  getProceeds,
  requestPayout,
  saveBankAccount,
  TUESDAY,
} from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const CHANGE_TITLE = 'Your bank account was changed';

async function countChangeMessagesTo(recipient: string): Promise<number> {
  await server.context.jobQueue.drainJobs();
  return server.outbox.messages.filter(
    message => message.to === recipient && message.text.includes('Payouts now go to'),
  ).length;
}

test('a saved account is shown with its names and a masked number', async () => {
  const member = await createMember(server);

  await saveBankAccount(member, { accountNo: '４５６７', holderKana: 'やまだ　じゅん' });

  expect((await getProceeds(member)).bankAccount).toEqual({
    bankCode: '0001',
    bankName: 'みずほ銀行',
    branchCode: '210',
    branchName: '渋谷支店',
    accountType: 'ordinary',
    maskedAccountNo: '****567',
    holderKana: 'ﾔﾏﾀﾞ ｼﾞﾕﾝ',
  });
});

test('a code that the directory lacks is accepted', async () => {
  const member = await createMember(server);

  await saveBankAccount(member, { bankCode: '0999' });

  expect((await getProceeds(member)).bankAccount).toMatchObject({
    bankCode: '0999',
    bankName: null,
  });
});

test('the first account needs no recent sign-in', async () => {
  const member = await createMember(server);
  await expireRecentSignIn(server, member.id);

  await saveBankAccount(member);

  expect((await getProceeds(member)).bankAccount).not.toBeNull();
});

test('a change needs a recent sign-in', async () => {
  const member = await createMember(server);
  await saveBankAccount(member);
  await expireRecentSignIn(server, member.id);

  await expect(saveBankAccount(member, { accountNo: '7654321' })).rejects.toMatchObject({
    status: 403,
    code: 'reauthentication_required',
  });
});

test('a change is announced once, in the app and by mail', async () => {
  const member = await createMember(server);
  await saveBankAccount(member);

  await saveBankAccount(member, { accountNo: '7654321' });
  await saveBankAccount(member, { accountNo: '7654321' });

  const { items } = await member.call(notificationRoutes.listNotifications);
  expect(items).toMatchObject([{ title: CHANGE_TITLE }]);
  expect(await countChangeMessagesTo(member.email)).toBe(1);
});

test('a member without an email is told by SMS', async () => {
  const phone = '+819012345678';
  const member = await createMember(server, { email: null, emailVerifiedAt: null, phone });
  await saveBankAccount(member);

  await saveBankAccount(member, { accountNo: '7654321' });

  expect(await countChangeMessagesTo(phone)).toBe(1);
});

test('a payout keeps the account that it was requested with', async () => {
  await server.moveClock(TUESDAY);
  const seller = await createFundedSeller(server);
  await requestPayout(seller, 1000);

  await saveBankAccount(seller, { accountNo: '7654321' });

  expect(await getLatestPayout(seller)).toMatchObject({
    bankAccount: { maskedAccountNo: '****567' },
  });
});
