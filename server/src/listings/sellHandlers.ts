import { sellRoutes } from '@gareichi/core/api/sellRoutes';
import { desc, eq } from 'drizzle-orm';
import { implementRoute } from '../http/implementRoute';
import { readPriceGuide } from './priceGuide';
import { listings } from './tables';

export const sellHandlers = [
  implementRoute(sellRoutes.getPriceGuide, async ({ query }, context) => ({
    guide: await readPriceGuide(context, query),
  })),

  implementRoute(sellRoutes.getLastShipping, async ({ caller }, { db }) => {
    const [newestListing] = await db
      .select()
      .from(listings)
      .where(eq(listings.sellerId, caller.id))
      .orderBy(desc(listings.sequence))
      .limit(1);
    return { shipping: newestListing ?? null };
  }),
];
