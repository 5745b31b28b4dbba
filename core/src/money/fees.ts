export const SALES_FEE_PERCENT = 10;
export const KONBINI_PAYMENT_FEE = 108;
export const PAYOUT_FEE = 216;
export const MIN_PAYOUT_AMOUNT = PAYOUT_FEE + 1;
/** The amount field of a Zengin record has 10 digits. */
export const MAX_PAYOUT_AMOUNT = 9_999_999_999;

export const PAYMENT_METHODS = ['card', 'konbini'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export function calculateSaleProceeds(price: number): { salesFee: number; sellerNet: number } {
  const salesFee = Math.floor((price * SALES_FEE_PERCENT) / 100);
  return { salesFee, sellerNet: price - salesFee };
}

export function calculateBuyerTotal(
  price: number,
  paymentMethod: PaymentMethod,
): { paymentFee: number; total: number } {
  const paymentFee = paymentMethod === 'konbini' ? KONBINI_PAYMENT_FEE : 0;
  return { paymentFee, total: price + paymentFee };
}

export function calculatePayoutNet(amount: number): { fee: number; net: number } {
  return { fee: PAYOUT_FEE, net: amount - PAYOUT_FEE };
}
