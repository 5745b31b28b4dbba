import type { PriceGuide } from '@gareichi/core/api/sellRoutes';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import type { CategoryId } from '@gareichi/core/listings/listingOptions';
import { and, count, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { orders } from '../orders/tables';
import { listings } from './tables';

const MIN_SALE_COUNT = 3;
const MAX_SALE_COUNT = 50;
const MAX_SALE_AGE_MS = 365 * DAY_MS;

async function summarizeSales(
  { db, clock }: ServerContext,
  basis: PriceGuide['basis'],
  conditions: SQL[],
): Promise<PriceGuide | null> {
  const earliestCompletion = addMilliseconds(clock.now(), -MAX_SALE_AGE_MS);
  const sales = db
    .select({ price: orders.price })
    .from(orders)
    .innerJoin(listings, eq(listings.id, orders.listingId))
    .where(
      and(
        eq(orders.status, 'completed'),
        gte(orders.completedAt, earliestCompletion),
        ...conditions,
      ),
    )
    .orderBy(desc(orders.sequence))
    .limit(MAX_SALE_COUNT)
    .as('sales');
  const summary = getOnlyRow(
    await db
      .select({
        saleCount: count(),
        minPrice: sql<number>`min(${sales.price})`,
        medianPrice: sql<number>`(percentile_cont(0.5) within group (order by ${sales.price}))::integer`,
        maxPrice: sql<number>`max(${sales.price})`,
      })
      .from(sales),
  );
  return summary.saleCount >= MIN_SALE_COUNT ? { basis, ...summary } : null;
}

/** Prefers sales for the same `bikeModel`, and falls back to the whole category. */
export async function readPriceGuide(
  context: ServerContext,
  { categoryId, bikeModel }: { categoryId: CategoryId; bikeModel: string },
): Promise<PriceGuide | null> {
  const isInCategory = eq(listings.categoryId, categoryId);
  const modelGuide =
    bikeModel === ''
      ? null
      : await summarizeSales(context, 'model', [isInCategory, eq(listings.bikeModel, bikeModel)]);
  return modelGuide ?? summarizeSales(context, 'category', [isInCategory]);
}
