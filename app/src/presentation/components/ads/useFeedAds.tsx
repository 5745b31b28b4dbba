import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { AdBanner } from './AdBanner';

interface FeedAds {
  /** Returns `null` while there are no ads, so that the slot takes no space. */
  renderAd: (slotIndex: number) => ReactElement | null;
  refreshAds: () => Promise<unknown>;
}

export function useFeedAds(): FeedAds {
  const { adSlot } = useServices();
  const { data: ads = [], refetch } = useQuery({
    queryKey: ['ads'],
    queryFn: () => adSlot.loadAds(),
    subscribed: useIsFocused(),
    meta: { isPublic: true },
  });

  return {
    renderAd(slotIndex) {
      const ad = ads.length > 0 ? ads[slotIndex % ads.length] : undefined;
      return ad ? <AdBanner ad={ad} /> : null;
    },
    refreshAds: refetch,
  };
}
