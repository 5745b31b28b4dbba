import type { ListingStatus } from './listingOptions';

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 3000;
export const MAX_FITMENT_LENGTH = 60;
export const MAX_PART_NUMBER_LENGTH = 40;
export const MAX_PHOTO_COUNT = 10;
export const MIN_PRICE = 300;
export const MAX_PRICE = 9_999_999;
export const MIN_MODEL_YEAR = 1900;
export const MAX_MODEL_YEAR = 2100;

export const PHOTO_LIMIT_TEXT = {
  ja: `写真は${MAX_PHOTO_COUNT}枚までです`,
  en: `Up to ${MAX_PHOTO_COUNT} photos`,
};
export const PHOTO_REQUIRED_TEXT = {
  ja: '写真を1枚以上追加してください',
  en: 'Add at least one photo',
};

/** The statuses in which anyone may see a listing. */
export const PUBLIC_LISTING_STATUSES: ListingStatus[] = ['on_sale', 'reserved', 'sold'];

/** Whether a listing in `status` may be edited or deleted. */
export function isListingEditable(status: ListingStatus): boolean {
  return status === 'draft' || status === 'on_sale';
}
