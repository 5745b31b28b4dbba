import { getOptionIds } from '../i18n/options';

export const CATEGORY_LABELS = {
  engine: { ja: 'エンジン', en: 'Engine' },
  exhaust: { ja: 'マフラー', en: 'Exhaust' },
  suspension: { ja: 'サスペンション', en: 'Suspension' },
  brakes: { ja: 'ブレーキ', en: 'Brakes' },
  exterior: { ja: '外装', en: 'Exterior' },
  electrical: { ja: '電装', en: 'Electrical' },
  tyres_wheels: { ja: 'タイヤ・ホイール', en: 'Tyres/wheels' },
  gear_helmets: { ja: 'ウェア・ヘルメット', en: 'Gear/helmets' },
  tools: { ja: '工具', en: 'Tools' },
  other: { ja: 'その他', en: 'Other' },
};
export type CategoryId = keyof typeof CATEGORY_LABELS;
export const CATEGORY_IDS = getOptionIds(CATEGORY_LABELS);

export const CONDITION_LABELS = {
  new: { ja: '新品・未使用', en: 'New' },
  like_new: { ja: '未使用に近い', en: 'Like new' },
  good: { ja: '目立った傷なし', en: 'Good' },
  fair: { ja: '傷や汚れあり', en: 'Fair' },
  junk: { ja: 'ジャンク', en: 'Junk' },
};
export type Condition = keyof typeof CONDITION_LABELS;
export const CONDITIONS = getOptionIds(CONDITION_LABELS);

export const SHIPPING_PAYER_LABELS = {
  seller: { ja: '送料込み', en: 'Shipping included' },
  buyer: { ja: '着払い', en: 'Buyer pays' },
};
export const SHIPPING_PAYERS = getOptionIds(SHIPPING_PAYER_LABELS);

export const SHIPPING_METHOD_LABELS = {
  yamato: { ja: 'ヤマト運輸', en: 'Yamato Transport' },
  sagawa: { ja: '佐川急便', en: 'Sagawa Express' },
  japan_post: { ja: '日本郵便', en: 'Japan Post' },
  seino: { ja: '西濃運輸', en: 'Seino Transportation' },
  other: { ja: 'その他', en: 'Other' },
};
export type ShippingMethod = keyof typeof SHIPPING_METHOD_LABELS;
export const SHIPPING_METHODS = getOptionIds(SHIPPING_METHOD_LABELS);

export const DAYS_TO_SHIP_LABELS = {
  '1-2': { ja: '1～2日', en: '1–2 days' },
  '2-3': { ja: '2～3日', en: '2–3 days' },
  '4-7': { ja: '4～7日', en: '4–7 days' },
};
export const DAYS_TO_SHIP_OPTIONS = getOptionIds(DAYS_TO_SHIP_LABELS);

export const LISTING_STATUS_LABELS = {
  draft: { ja: '下書き', en: 'Draft' },
  on_sale: { ja: '出品中', en: 'On sale' },
  reserved: { ja: '購入手続き中', en: 'Reserved' },
  sold: { ja: '売却済み', en: 'Sold' },
  removed: { ja: '削除済み', en: 'Removed' },
};
export type ListingStatus = keyof typeof LISTING_STATUS_LABELS;
export const LISTING_STATUSES = getOptionIds(LISTING_STATUS_LABELS);

/** The `bikeMaker` of a part that fits any bike. */
export const UNIVERSAL_FITMENT = 'universal';
