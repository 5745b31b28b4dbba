import type { LocalizedText } from '../i18n/language';
import type { ListingFields } from './listingInput';

/** The console's form labels, which are also the column names of an import. */
export const LISTING_FIELD_LABELS: Record<keyof ListingFields, LocalizedText> = {
  name: { ja: '商品名', en: 'Item name' },
  categoryId: { ja: 'カテゴリー', en: 'Category' },
  condition: { ja: '状態', en: 'Condition' },
  price: { ja: '価格', en: 'Price' },
  shippingPayer: { ja: '送料負担', en: 'Shipping payer' },
  shipFrom: { ja: '発送元', en: 'Ship from' },
  daysToShip: { ja: '発送までの日数', en: 'Days to ship' },
  description: { ja: '説明', en: 'Description' },
  bikeMaker: { ja: 'メーカー', en: 'Bike maker' },
  bikeModel: { ja: '車種', en: 'Bike model' },
  yearFrom: { ja: '年式から', en: 'Year from' },
  yearTo: { ja: '年式まで', en: 'Year to' },
  partNumber: { ja: '品番', en: 'Part number' },
  shippingMethod: { ja: '配送方法', en: 'Shipping method' },
};

export const UNIVERSAL_FITMENT_LABEL: LocalizedText = { ja: '汎用', en: 'Universal' };
