import { getListingSharePath } from '@gareichi/core/listings/listingSharePath';
import { createListing } from '../support/listings';
import { createMember } from '../support/members';
import { createTrader } from '../support/traders';
import { expect, test } from './support/fixtures';

// A Content-Security-Policy violation is a console error, which fails any browser test.

test('the share page shows its photo under the security policy', async ({ page, server }) => {
  const { id } = await createListing(await createMember(server));

  await page.goto(server.url + getListingSharePath(id));

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test("a trader's page is styled under the security policy", async ({ page, server }) => {
  const { id } = await createTrader(server);

  await page.goto(`${server.url}/shops/${id}`);

  await expect(page.getByRole('banner')).toHaveCSS('font-weight', '700');
});
