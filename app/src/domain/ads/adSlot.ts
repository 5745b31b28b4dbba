import type { LocalizedText } from '@gareichi/core/i18n/language';

/** Home and Search show an ad after every this many listings. */
export const AD_INTERVAL = 12;

export interface Ad {
  title: LocalizedText;
  body: LocalizedText;
  imageUrl: string | null;
  linkUrl: string;
}

/** Supplies the ads that the feeds show in rotation. */
export interface AdSlot {
  loadAds(): Promise<Ad[]>;
}
