import { authRoutes } from '@gareichi/core/api/authRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { CATEGORY_IDS } from '@gareichi/core/listings/listingOptions';
import { readReconciliation } from '@gareichi/server/proceeds/reconciliation';
import { expect, test } from 'vitest';
import { seedMarket } from '../../dev/seed/seedMarket';
import { createClient } from '../support/members';
import { startSuiteServer } from '../support/startSuiteServer';

const server = await startSuiteServer();
const logins = await seedMarket(server);
const guest = createClient(server);

test('puts 60 listings on sale, across every category', async () => {
  const { items } = await guest.call(searchRoutes.searchListings, { query: { limit: 100 } });

  const onSale = items.filter(listing => listing.status === 'on_sale');
  expect(onSale).toHaveLength(60);
  expect(new Set(onSale.map(listing => listing.categoryId))).toEqual(new Set(CATEGORY_IDS));
});

test('gives each test login its role', async () => {
  const results = await Promise.all(logins.map(body => guest.call(authRoutes.logIn, { body })));

  expect(results.map(({ user }) => user)).toMatchObject([
    { email: 'member@example.com', traderStatus: 'none', isStaff: false },
    { email: 'trader@example.com', traderStatus: 'approved', isStaff: false },
    { email: 'applicant@example.com', traderStatus: 'pending', isStaff: false },
    { email: 'staff@example.com', isStaff: true },
  ]);
});

test('leaves the books reconciled', async () => {
  await expect(readReconciliation(server.context.db)).resolves.toMatchObject({
    balances: 32_400,
    difference: 0,
  });
});
