import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useErrorToast } from '../../hooks/useToast';

export function LikeButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listingDetail');
  const cache = useApiCache();
  const requireSignIn = useRequireSignIn();
  const input = { params: { id: listing.id } };
  const options = {
    invalidates: [listingRoutes.getListing, likeRoutes.listLikedListings],
    onSuccess(likeState: Pick<Listing, 'isLiked' | 'likeCount'>) {
      cache.setData(
        listingRoutes.getListing,
        input,
        cached => cached && { ...cached, ...likeState },
      );
    },
    onError: useErrorToast(),
  };
  const like = useApiMutation(likeRoutes.likeListing, options);
  const unlike = useApiMutation(likeRoutes.unlikeListing, options);

  // A pending request shows its expected result, which a failure reverts.
  const isPending = like.isPending || unlike.isPending;
  const isLiked = isPending ? like.isPending : listing.isLiked;
  const likeCount = listing.likeCount + Number(isLiked) - Number(listing.isLiked);
  const label = t(isLiked ? 'liked' : 'like');

  function toggleLike(): void {
    if (!isPending) {
      requireSignIn(() => (isLiked ? unlike : like).mutate(input), { resumesAfterSignIn: true });
    }
  }

  return (
    <Chip
      icon={Heart}
      isIconFilled={isLiked}
      isSelected={isLiked}
      label={likeCount > 0 ? `${label} ${likeCount}` : label}
      onPress={toggleLike}
    />
  );
}
