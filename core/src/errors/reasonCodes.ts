import { accountReasons } from './reasons/accounts';
import { commonReasons } from './reasons/common';
import { listingReasons } from './reasons/listings';
import { mediaReasons } from './reasons/media';

/** The HTTP status and messages of every `code` that the API returns in an error body. */
export const REASONS = {
  ...accountReasons,
  ...commonReasons,
  ...listingReasons,
  ...mediaReasons,
};

export type ReasonCode = keyof typeof REASONS;
