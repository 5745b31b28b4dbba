import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { listShippedEntries } from './data/shippedEntries';
import { getDictionaryIndex } from './dictionary/currentDictionary';
import { loadShippedDictionary } from './dictionary/loadShippedDictionary';
import { reindexListingsJob } from './dictionary/reindexListings';
import { termHandlers } from './dictionary/termHandlers';
import { deleteObsoleteMatchesTask, savedSearchAlertJob } from './savedSearches/savedSearchAlerts';
import { savedSearchHandlers } from './savedSearches/savedSearchHandlers';
import { searchListings } from './searchListings';

export const searchFeature: Feature = {
  routes: [
    implementRoute(searchRoutes.searchListings, ({ caller, query }, context) =>
      searchListings(context, query, caller?.id ?? null),
    ),
    implementRoute(searchRoutes.getDictionary, async (_, { db }) => {
      const { dictionary } = await getDictionaryIndex(db);
      return dictionary;
    }),
    implementRoute(searchRoutes.getDictionaryVersion, async (_, { db }) => {
      const { dictionary } = await getDictionaryIndex(db);
      return { version: dictionary.version };
    }),
    ...savedSearchHandlers,
    ...termHandlers,
  ],
  jobs: [reindexListingsJob, savedSearchAlertJob],
  scheduledTasks: [deleteObsoleteMatchesTask],
  initialize: context => loadShippedDictionary(context, listShippedEntries()),
};
