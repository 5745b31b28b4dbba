import { z } from 'zod';
import type { ShippingMethod } from '../listings/listingOptions';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';

const TRACKING_URL_PREFIXES: Record<ShippingMethod, string | null> = {
  yamato: 'https://member.kms.kuronekoyamato.co.jp/parcel/detail?pno=',
  sagawa: 'https://k2k.sagawa-exp.co.jp/p/web/okurijosearch.do?okurijoNo=',
  japan_post: 'https://trackings.post.japanpost.jp/services/srv/search/direct?reqCodeNo1=',
  seino: 'https://track.seino.co.jp/cgi-bin/gnpquery.pgm?GNPNO1=',
  other: null,
};

/** Keeps the groups that the slip prints, joined by hyphens. */
export const trackingNoSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .overwrite(text => text.replace(/[\s\p{Pd}−ー]+/gu, '-'))
  .refine(
    text => /^[a-z\d][a-z\d-]{0,39}$/i.test(text),
    withMessage({
      ja: '伝票の追跡番号を英数字40文字以内で入力してください',
      en: 'Enter the tracking number on the slip: up to 40 letters and digits',
    }),
  );

export function getTrackingUrl(carrier: ShippingMethod, trackingNo: string): string | null {
  const prefix = TRACKING_URL_PREFIXES[carrier];
  return prefix && prefix + encodeURIComponent(normalizeDigitInput(trackingNo));
}
