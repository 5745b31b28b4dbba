import { bannerRoutes } from '@gareichi/core/api/bannerRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { AdSlot } from '../../domain/ads/adSlot';

/** Supplies the banners that staff manage in the console. */
export function createHouseAdSlot(api: ApiClient): AdSlot {
  return {
    async loadAds() {
      const { items } = await api.call(bannerRoutes.listActiveBanners);
      return items.map(({ title, body, photo, linkUrl }) => ({
        title,
        body,
        linkUrl,
        imageUrl: photo?.thumbnailUrl ?? null,
      }));
    },
  };
}
