import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import { listings } from '@gareichi/server/listings/tables';
import { and, eq, ne } from 'drizzle-orm';
import { createMember, type Member } from '../../support/members';
import { test as base } from './fixtures';
import { SellFlow } from './sellFlow';

interface SellFixtures {
  seller: Member;
  /** Opens the sell screen as `seller`. `query` holds its parameters, such as `?draftId=1`. */
  openSell: (query?: string) => Promise<SellFlow>;
  /** Reads the listings of `seller` from the server, oldest first. */
  getListings: () => Promise<Listing[]>;
}

export const test = base.extend<SellFixtures>({
  seller: async ({ server }, use) => use(await createMember(server)),

  openSell: ({ openApp, seller }, use) =>
    use(async (query = '') => new SellFlow(await openApp(`/sell${query}`, { member: seller }))),

  getListings: ({ server, seller }, use) =>
    use(async () => {
      const rows = await server.context.db
        .select({ id: listings.id })
        .from(listings)
        .where(and(eq(listings.sellerId, seller.id), ne(listings.status, 'removed')))
        .orderBy(listings.sequence);
      return Promise.all(rows.map(params => seller.call(listingRoutes.getListing, { params })));
    }),
});

export { expect } from './fixtures';
