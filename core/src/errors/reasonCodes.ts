import { accountReasons } from './reasons/accounts';
import { commonReasons } from './reasons/common';
import { listingReasons } from './reasons/listings';
import { mediaReasons } from './reasons/media';
import { orderReasons } from './reasons/orders';
import { payoutReasons } from './reasons/payouts';
import { searchReasons } from './reasons/search';
import { staffReasons } from './reasons/staff';
import { traderReasons } from './reasons/traders';

/** The HTTP status and messages of every `code` that the API returns in an error body. */
export const REASONS = {
  ...accountReasons,
  ...commonReasons,
  ...listingReasons,
  ...mediaReasons,
  ...orderReasons,
  ...payoutReasons,
  ...searchReasons,
  ...staffReasons,
  ...traderReasons,
};

export type ReasonCode = keyof typeof REASONS;
