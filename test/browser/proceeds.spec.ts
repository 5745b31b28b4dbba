import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import type { Page } from '@playwright/test';
import { createMember, expireRecentSignIn } from '../support/members';
import { createTrade } from '../support/orders';
import {
  createFundedSeller,
  FRIDAY,
  getBalance,
  getProceeds,
  requestPayout,
  SATURDAY,
  saveBankAccount,
  TUESDAY,
} from '../support/proceeds';
import { getButton } from './support/appPage';
import { expect, test } from './support/fixtures';
import { chooseBankAndBranch } from './support/formSteps';
import { prepareMidnight } from './support/midnight';

const OPEN_LABEL = 'Request payout';
const WEEKEND_LABEL = 'Payout requests are accepted on weekdays only';

/** On this phone, Tuesday in Japan is Saturday, and Saturday in Japan is Wednesday. */
async function setPhoneClockTwoDaysBehind(page: Page, serverTime: string): Promise<void> {
  await page.clock.install({ time: addMilliseconds(new Date(serverTime), -2 * DAY_MS) });
}

test.use({ timezoneId: 'America/Los_Angeles' });

test('acceptance check 8: a Tuesday payout of 10,800 pays 10,584', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await server.moveClock(TUESDAY);
  await setPhoneClockTwoDaysBehind(page, TUESDAY);
  const { seller } = await createTrade(server, 'completed');
  await saveBankAccount(seller);
  await openApp('/proceeds', { member: seller });

  await activeScreen.getByLabel('Amount').fill('10,800');
  await expect(activeScreen.getByText('216 yen fee, you receive 10,584')).toBeVisible();
  await getButton(page, OPEN_LABEL).click();
  await expect(page.getByRole('dialog')).toContainText('Wed, Jun 9, 2027');
  await getButton(page, 'Confirm').click();
  await expect(activeScreen.getByRole('group', { name: 'You receive ¥10,584' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('group', { name: 'Balance ¥0' })).toBeVisible();
  await expect(activeScreen.getByText('Transfer ¥10,584 + fee ¥216')).toBeVisible();
});

test('acceptance check 9: Saturday disables the button and the API', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await server.moveClock(SATURDAY);
  await setPhoneClockTwoDaysBehind(page, SATURDAY);
  const seller = await createFundedSeller(server);

  await openApp('/proceeds', { member: seller });

  await expect(getButton(page, WEEKEND_LABEL)).toBeDisabled();
  await expect(
    activeScreen.getByText('Requests reopen on Mon, Jun 14, 2027, 00:00 JST'),
  ).toBeVisible();
  await expect(requestPayout(seller, 10_800)).rejects.toMatchObject({
    status: 403,
    code: 'payout_weekend',
  });
});

for (const { midnight, day, labelBefore, labelAfter } of [
  {
    day: 'Saturday',
    midnight: '2027-06-12T00:00:00+09:00',
    labelBefore: OPEN_LABEL,
    labelAfter: WEEKEND_LABEL,
  },
  {
    day: 'Monday',
    midnight: '2027-06-14T00:00:00+09:00',
    labelBefore: WEEKEND_LABEL,
    labelAfter: OPEN_LABEL,
  },
]) {
  test(`the open screen flips when ${day} begins in Japan`, async ({ server, page, openApp }) => {
    await setPhoneClockTwoDaysBehind(page, midnight);
    const passMidnight = await prepareMidnight(server, page, midnight);
    await openApp('/proceeds', { member: await createFundedSeller(server) });
    await expect(getButton(page, labelBefore)).toBeEnabled({ enabled: labelBefore === OPEN_LABEL });

    await passMidnight();

    await expect(getButton(page, labelAfter)).toBeEnabled({ enabled: labelAfter === OPEN_LABEL });
  });
}

test('returning to the foreground rechecks the day', async ({ server, page, openApp }) => {
  await server.moveClock(FRIDAY);
  await openApp('/proceeds', { member: await createFundedSeller(server) });
  await expect(getButton(page, OPEN_LABEL)).toBeEnabled();
  await server.moveClock(SATURDAY);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getButton(page, WEEKEND_LABEL)).toBeDisabled();
});

test('a refusal at Confirm is shown and the amount is kept', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await server.moveClock(FRIDAY);
  await openApp('/proceeds', { member: await createFundedSeller(server) });
  await activeScreen.getByLabel('Amount').fill('5000');
  await getButton(page, OPEN_LABEL).click();
  await server.moveClock('2027-06-12T00:00:00+09:00');

  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(WEEKEND_LABEL);
  await getButton(page, 'Close').click();
  await expect(activeScreen.getByLabel('Amount')).toHaveValue('5,000');
});

test('confirming again after a lost reply debits once', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await server.moveClock(TUESDAY);
  const seller = await createFundedSeller(server);
  await openApp('/proceeds', { member: seller });
  await page.route('**/payouts', route => route.fetch().then(() => route.abort()), { times: 1 });
  await activeScreen.getByLabel('Amount').fill('5000');
  await getButton(page, OPEN_LABEL).click();
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'Payout requested' })).toBeVisible();
  expect(await getBalance(seller)).toBe(5800);
});

test('the button is disabled while offline', async ({ server, context, page, openApp }) => {
  await server.moveClock(TUESDAY);
  await openApp('/proceeds', { member: await createFundedSeller(server) });
  await getButton(page, 'All').click();

  await context.setOffline(true);

  await expect(getButton(page, 'Reconnect to request')).toBeDisabled();
});

test('a member finds their bank and branch and saves the account', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  await openApp('/proceeds', { member: await createMember(server) });

  await getButton(page, 'Add a bank account').click();
  await chooseBankAndBranch(page);
  await activeScreen.getByLabel('Account number').fill('４５６７');
  await activeScreen.getByLabel('Account holder').fill('やまだ　じゅん');
  await expect(activeScreen.getByText('The bank receives: ﾔﾏﾀﾞ ｼﾞﾕﾝ')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change account')).toBeVisible();
  await expect(activeScreen.getByText('Ordinary ****567')).toBeVisible();
});

test('changing to a Japan Post passbook asks for the password', async ({
  server,
  page,
  activeScreen,
  openApp,
}) => {
  const seller = await createFundedSeller(server);
  await expireRecentSignIn(server, seller.id);
  await openApp('/bank-account', { member: seller });

  await page.getByRole('button', { name: /^Bank/ }).click();
  await page.getByRole('radio', { name: 'ゆうちょ銀行' }).click();
  await activeScreen.getByLabel('Code (記号)').fill('10530');
  await activeScreen.getByLabel('Number (番号)').fill('87654321');
  await activeScreen.getByLabel('Account holder').fill('ヤマダ タロウ');
  await getButton(page, 'Save').click();
  await page.getByLabel('Password', { exact: true }).fill(seller.password);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Bank account saved')).toBeVisible();
  expect((await getProceeds(seller)).bankAccount).toMatchObject({
    bankCode: '9900',
    branchCode: '058',
    maskedAccountNo: '****432',
  });
});
