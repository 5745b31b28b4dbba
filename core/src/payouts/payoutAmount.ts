import { REASONS } from '../errors/reasonCodes';
import type { Language } from '../i18n/language';
import { calculatePayoutNet, MAX_PAYOUT_AMOUNT, MIN_PAYOUT_AMOUNT } from '../money/fees';
import { createParseOptions } from '../validation/fieldErrors';
import { yenInputSchema } from '../validation/fieldSchemas';

type AmountReasonCode = 'payout_below_minimum' | 'payout_exceeds_balance' | 'payout_above_maximum';

export interface PayoutAmounts {
  amount: number;
  fee: number;
  net: number;
}

/** Returns why `amount` cannot be withdrawn from `balance`, or `null` if it can. */
export function validatePayoutAmount(amount: number, balance: number): AmountReasonCode | null {
  if (amount < MIN_PAYOUT_AMOUNT) {
    return 'payout_below_minimum';
  }
  if (amount > balance) {
    return 'payout_exceeds_balance';
  }
  return amount > MAX_PAYOUT_AMOUNT ? 'payout_above_maximum' : null;
}

/** Prices an amount as it is typed. The result has either `amounts` or an `error` message. */
export function previewPayout(
  amountText: string,
  balance: number,
  language: Language,
): { amounts?: PayoutAmounts; error?: string } {
  const result = yenInputSchema.safeParse(amountText, createParseOptions(language));
  if (!result.success) {
    return { error: result.error.issues[0]?.message };
  }
  const amount = result.data;
  const reasonCode = validatePayoutAmount(amount, balance);
  return reasonCode
    ? { error: REASONS[reasonCode][language] }
    : { amounts: { amount, ...calculatePayoutNet(amount) } };
}
