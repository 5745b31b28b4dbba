import type { LocalizedText } from '../i18n/language';
import { getOptionIds } from '../i18n/options';
import type { PaymentMethod } from '../money/fees';
import { formatYen } from '../money/formatYen';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, LocalizedText> = {
  card: { ja: 'クレジットカード', en: 'Card' },
  konbini: { ja: 'コンビニ・ATM', en: 'Convenience store/ATM' },
};

/** Where a `konbini` order is paid. */
export const PAY_AT_LABELS = {
  'seven-eleven': { ja: 'セブン-イレブン', en: '7-Eleven' },
  lawson: { ja: 'ローソン', en: 'Lawson' },
  'family-mart': { ja: 'ファミリーマート', en: 'FamilyMart' },
  ministop: { ja: 'ミニストップ', en: 'Ministop' },
  'daily-yamazaki': { ja: 'デイリーヤマザキ', en: 'Daily Yamazaki' },
  seicomart: { ja: 'セイコーマート', en: 'Seicomart' },
  atm: { ja: 'ATM（ペイジー）', en: 'ATM (Pay-easy)' },
};
export type PayAt = keyof typeof PAY_AT_LABELS;
export const PAY_AT_OPTIONS = getOptionIds(PAY_AT_LABELS);

/** The largest totals that the processor accepts in cash, in yen. */
export interface CashPaymentCaps {
  store: number;
  atm: number;
}

/** Returns why `total` cannot be paid at `payAt`, or `null` if it can. */
export function getCapViolation(
  total: number,
  payAt: PayAt,
  caps: CashPaymentCaps,
): LocalizedText | null {
  const { cap, ja, en } =
    payAt === 'atm'
      ? { cap: caps.atm, ja: 'ATM', en: 'ATMs' }
      : { cap: caps.store, ja: 'コンビニ', en: 'Convenience stores' };
  if (total <= cap) {
    return null;
  }
  return {
    ja: `${ja}でのお支払いは合計${formatYen(cap)}までです`,
    en: `${en} accept totals up to ${formatYen(cap)}`,
  };
}
