import type { QueryClient } from '@tanstack/react-query';

/** Public responses are erased too, because they hold the viewer's likes and drafts. */
export function eraseCachedResponses(queryClient: QueryClient): void {
  queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().getAll()) {
    query.reset();
    // A restored query resets to the data that it was restored with.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
  void queryClient.invalidateQueries({ predicate: query => query.meta?.isPublic === true });
}
