import { ratingRoutes } from '@gareichi/core/api/ratingRoutes';
import type { RatingInput } from '@gareichi/core/orders/orderInput';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getExistingUser } from '../accounts/getExistingUser';
import { users } from '../accounts/tables';
import { publicUserColumns, toPublicUser } from '../accounts/userMappers';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { orders, ratings } from './tables';
import { getOrderRole } from './transitionOrder';

export async function recordRating(
  { clock }: ServerContext,
  tx: Transaction,
  rating: RatingInput & { orderId: string; raterId: string; rateeId: string },
): Promise<void> {
  const counter = rating.value === 'good' ? 'ratingGood' : 'ratingBad';
  await tx.insert(ratings).values({ ...rating, createdAt: clock.now() });
  await tx
    .update(users)
    .set({ [counter]: sql`${users[counter]} + 1` })
    .where(eq(users.id, rating.rateeId));
}

export const listRatingsHandler = implementRoute(
  ratingRoutes.listRatings,
  async ({ params, query }, { db, config }) => {
    const ratee = await getExistingUser(db, params.id);
    const page = await fetchPage(
      db
        .select({
          ...getTableColumns(ratings),
          rater: publicUserColumns,
          parties: { buyerId: orders.buyerId, sellerId: orders.sellerId },
        })
        .from(ratings)
        .innerJoin(users, eq(users.id, ratings.raterId))
        .innerJoin(orders, eq(orders.id, ratings.orderId)),
      { where: eq(ratings.rateeId, ratee.id), sequenceColumn: ratings.sequence, page: query },
    );
    return mapPage(page, row => ({
      ...row,
      rater: toPublicUser(config, row.rater),
      raterRole: getOrderRole(row.parties, row.raterId),
    }));
  },
);
