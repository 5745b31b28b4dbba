import {
  searchQueryInputSchema,
  searchRoutes,
  type SearchQuery,
} from '@gareichi/core/api/searchRoutes';
import type { QueryStatus } from '../../components/feedback/QueryView';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { TabParamList } from '../../navigation/types';

interface CurrentSearch {
  /** `undefined` until there is something to search for. */
  query: SearchQuery | undefined;
  /** Set while the saved search that `params` names has not loaded. */
  pendingSavedSearch?: QueryStatus;
}

/** Reads the search from the route's parameters, which hold either a query or a saved search's id. */
export function useSearchQuery(params: TabParamList['Search'] = {}): CurrentSearch {
  const { savedSearchId } = params;
  const savedSearch = useApiQuery(
    searchRoutes.getSavedSearch,
    { params: { id: savedSearchId ?? '' } },
    { enabled: savedSearchId !== undefined },
  );

  if (savedSearchId !== undefined) {
    return savedSearch.data
      ? { query: savedSearch.data.query }
      : { query: undefined, pendingSavedSearch: savedSearch };
  }
  const query = searchQueryInputSchema.safeParse(params).data ?? {};
  return { query: Object.values(query).some(value => value !== undefined) ? query : undefined };
}
