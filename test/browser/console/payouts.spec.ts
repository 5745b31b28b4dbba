import { readFile } from 'node:fs/promises';
import {
  createMember,
  expireRecentSignIn,
  type Member,
  updateUserRow,
} from '../../support/members';
import { createDuePayout, holdAllPayouts } from '../../support/payoutBatches';
import { createFundedSeller, getBalance, getLatestPayout, TUESDAY } from '../../support/proceeds';
import type { TestServer } from '../../support/testServer';
import { parseZenginFile } from '../../support/zenginParser';
import { loadConsole } from '../support/consolePage';
import { expectAccessiblePage } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { prepareMidnight } from '../support/midnight';

test.use({ timezoneId: 'America/Los_Angeles' });

async function createFundedTrader(server: TestServer): Promise<Member> {
  const trader = await createFundedSeller(server);
  await updateUserRow(server, trader.id, { traderStatus: 'approved' });
  return trader;
}

test('staff hold one payout, send the rest and record the results', async ({
  server,
  openConsole,
}) => {
  await holdAllPayouts(server);
  const held = await createDuePayout(server);
  const failed = await createDuePayout(server);
  const paid = await createDuePayout(server);
  const page = await openConsole('/staff/payouts', {
    member: await createMember(server, { isStaff: true }),
  });
  const dialog = page.getByRole('dialog');

  await page.getByRole('row', { name: held.payout.referenceNo }).getByRole('button').click();
  await dialog.getByLabel('Reason').fill('Identity check');
  await dialog.getByRole('button', { name: 'Hold' }).click();
  await expect(page.getByText('2 payouts, ¥21,168')).toBeVisible();

  await page.getByRole('button', { name: 'Run batch' }).click();
  await dialog.getByRole('button', { name: 'Run batch' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download file' }).click();
  const file = parseZenginFile(await readFile(await (await download).path()));
  expect(file.trailer).toMatchObject({ count: '000002', total: '000000021168' });
  await expectAccessiblePage(page);

  await page.getByRole('row', { name: failed.payout.referenceNo }).getByRole('button').click();
  await dialog.getByLabel('The bank’s reason').selectOption('No such account');
  await dialog.getByRole('button', { name: 'Mark as failed' }).click();
  await page.getByRole('button', { name: 'Confirm the rest as paid' }).click();
  await dialog.getByRole('button', { name: 'Confirm the rest as paid' }).click();
  await expect(page.getByText('Batch confirmed')).toBeVisible();
  expect(await getBalance(failed.seller)).toBe(10_800);
  expect(await getLatestPayout(paid.seller)).toMatchObject({ status: 'paid' });

  await page.getByRole('link', { name: 'Reconciliation' }).click();
  await expect(page.getByText('The books agree to the yen')).toBeVisible();
});

test('a trader requests a payout', async ({ server, openConsole }) => {
  await server.moveClock(TUESDAY);
  const page = await openConsole('/trader/proceeds', { member: await createFundedTrader(server) });

  await page.getByRole('button', { name: 'All' }).click();
  await expect(page.getByText('216 yen fee, you receive 10,584')).toBeVisible();
  await page.getByRole('button', { name: 'Request payout' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('row', { name: 'Requested' })).toContainText('-¥10,800');
});

test('the trader’s page flips when Saturday begins in Japan', async ({ server, page }) => {
  await page.clock.install({ time: TUESDAY });
  const passMidnight = await prepareMidnight(server, page, '2027-06-12T00:00:00+09:00');
  await loadConsole(page, server.url, '/trader/proceeds', {
    member: await createFundedTrader(server),
  });
  await expect(page.getByRole('button', { name: 'Request payout' })).toBeEnabled();

  await passMidnight();

  await expect(
    page.getByRole('button', { name: 'Payout requests are accepted on weekdays only' }),
  ).toBeDisabled();
});

test('a trader changes the bank account to an unlisted branch', async ({ server, openConsole }) => {
  const trader = await createFundedTrader(server);
  await expireRecentSignIn(server, trader.id);
  const page = await openConsole('/trader/proceeds/bank-account', { member: trader });

  await page.getByPlaceholder('Bank name, kana or code').fill('らくてん');
  await page.getByRole('option', { name: '楽天銀行' }).click();
  await page.getByPlaceholder('Branch name, kana or code').fill('998');
  await page.getByRole('option', { name: '998' }).click();
  await expect(page.getByText('This code is not in our list')).toBeVisible();
  await page.getByLabel('Account number').fill('7654321');
  await page.getByLabel('Account holder').fill('カ）モトパーツ');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByLabel('Password', { exact: true }).fill(trader.password);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('楽天銀行 Branch code 998')).toBeVisible();
});
