import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { MAX_SAVED_SEARCH_COUNT } from '@gareichi/core/errors/reasons/search';
import { RequestError } from '@gareichi/core/errors/requestError';
import { hasCriteria } from '@gareichi/core/search/hasCriteria';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockActiveUser } from '../../accounts/lockActiveUser';
import { fetchPage } from '../../database/pagination';
import { getOnlyRow } from '../../database/rows';
import { implementRoute } from '../../http/implementRoute';
import { getDictionaryIndex } from '../dictionary/currentDictionary';
import { savedSearches } from '../tables';
import { compileSavedSearch } from './compileSavedSearches';

function isOwnSearch(userId: string, savedSearchId: string): SQL | undefined {
  return and(eq(savedSearches.userId, userId), eq(savedSearches.id, savedSearchId));
}

function requireRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw new RequestError('not_found');
  }
  return row;
}

export const savedSearchHandlers = [
  implementRoute(searchRoutes.listSavedSearches, ({ caller, query }, { db }) =>
    fetchPage(db.select().from(savedSearches), {
      where: eq(savedSearches.userId, caller.id),
      sequenceColumn: savedSearches.sequence,
      page: query,
    }),
  ),

  implementRoute(searchRoutes.createSavedSearch, async ({ caller, body }, { db, clock }) => {
    const { query, notify } = body;
    if (!hasCriteria(query)) {
      throw new RequestError('saved_search_empty');
    }
    const columns = compileSavedSearch(await getDictionaryIndex(db), query);
    const isOwn = eq(savedSearches.userId, caller.id);

    return db.transaction(async tx => {
      // Serializes one member's saves, so that neither the limit nor a duplicate can be raced past.
      await lockActiveUser(tx, caller.id);
      const [existing] = await tx
        .update(savedSearches)
        .set({ notify })
        .where(and(isOwn, eq(savedSearches.query, query)))
        .returning();
      if (existing) {
        return existing;
      }
      if ((await tx.$count(savedSearches, isOwn)) >= MAX_SAVED_SEARCH_COUNT) {
        throw new RequestError('saved_search_limit');
      }
      return getOnlyRow(
        await tx
          .insert(savedSearches)
          .values({ ...columns, userId: caller.id, notify, createdAt: clock.now() })
          .returning(),
      );
    });
  }),

  implementRoute(searchRoutes.getSavedSearch, async ({ caller, params }, { db }) =>
    requireRow(await db.select().from(savedSearches).where(isOwnSearch(caller.id, params.id))),
  ),

  implementRoute(searchRoutes.updateSavedSearch, async ({ caller, params, body }, { db }) =>
    requireRow(
      await db.update(savedSearches).set(body).where(isOwnSearch(caller.id, params.id)).returning(),
    ),
  ),

  implementRoute(searchRoutes.deleteSavedSearch, async ({ caller, params }, { db }) => {
    requireRow(await db.delete(savedSearches).where(isOwnSearch(caller.id, params.id)).returning());
    return {};
  }),
];
