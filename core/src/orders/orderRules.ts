export const CARD_PAYMENT_MINUTES = 30;
export const CASH_PAYMENT_DAYS = 3;
export const SHIPPING_DAYS = 7;
export const AUTO_COMPLETE_DAYS = 9;
export const MAX_UNPAID_ORDER_COUNT = 5;

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_RATING_COMMENT_LENGTH = 500;
export const MAX_DISPUTE_REASON_LENGTH = 1000;

/** Where the processor's card page sends the buyer after paying or aborting. */
export const PAYMENT_RETURN_PATH = '/payments/return';
