import type { Listing } from '@gareichi/core/api/listingRoutes';
import { getListingSharePath } from '@gareichi/core/listings/listingSharePath';
import { useResolveUrl } from './useResolveUrl';
import { useDevice } from './useServices';
import { useErrorToast } from './useToast';

/** Returns a function that opens the share sheet with a listing's link. */
export function useShareListing(): (listing: Pick<Listing, 'id' | 'name'>) => void {
  const { shareLink } = useDevice();
  const resolveUrl = useResolveUrl();
  const showError = useErrorToast();
  return ({ id, name }) => {
    shareLink({ title: name, url: resolveUrl(getListingSharePath(id)) }).catch(showError);
  };
}
