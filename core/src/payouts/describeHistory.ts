import type { HistoryEntry, Payout, Sale } from '../api/proceedsRoutes';
import { formatBankAndBranch } from '../bank/formatBankAccount';
import { formatJapanDate } from '../calendar/formatDate';
import type { Language, LocalizedText } from '../i18n/language';
import { SALES_FEE_PERCENT } from '../money/fees';
import { formatYen } from '../money/formatYen';
import {
  PAYOUT_FAILURE_ADVICE,
  PAYOUT_FAILURE_LABELS,
  PAYOUT_STATUS_LABELS,
} from './payoutOptions';

const ENTRY_TITLES = {
  payout: { ja: '振込申請', en: 'Payout' },
  reversal: { ja: '振込失敗による戻し入れ', en: 'Failed payout returned' },
};

/** The stored statuses, and `held` for a requested payout that is kept out of the batch. */
export const PAYOUT_DISPLAY_STATUS_LABELS = {
  ...PAYOUT_STATUS_LABELS,
  held: { ja: '保留中', en: 'On hold' },
};
export type PayoutDisplayStatus = keyof typeof PAYOUT_DISPLAY_STATUS_LABELS;

export function getPayoutDisplayStatus(payout: Payout): PayoutDisplayStatus {
  return payout.isHeld ? 'held' : payout.status;
}

/** Formats 10800 as `+¥10,800` and -216 as `-¥216`. */
export function formatBalanceChange(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatYen(amount)}`;
}

export function describeSale(sale: Sale, language: Language): string {
  const price = formatYen(sale.price);
  const fee = formatYen(sale.salesFee);
  return {
    ja: `価格 ${price} − 手数料${SALES_FEE_PERCENT}% ${fee}`,
    en: `Price ${price} − ${SALES_FEE_PERCENT}% fee ${fee}`,
  }[language];
}

function describeTransfer({ status, failureReason, transferDate }: Payout): LocalizedText {
  if (failureReason) {
    return PAYOUT_FAILURE_LABELS[failureReason];
  }
  if (transferDate === null) {
    return { ja: '事務局の確認後に振り込みます', en: 'To be sent after staff review it' };
  }
  const isPaid = status === 'paid';
  return {
    ja: `${isPaid ? '振込日' : '振込予定日'} ${formatJapanDate(transferDate, 'ja')}`,
    en: `${isPaid ? 'Transferred' : 'Expected'} on ${formatJapanDate(transferDate, 'en')}`,
  };
}

/** Returns the title of a history row and the lines that explain its amount. */
export function describeHistoryEntry(
  entry: HistoryEntry,
  language: Language,
): { title: string; details: string[] } {
  if (entry.kind === 'sale') {
    return { title: entry.sale.itemName, details: [describeSale(entry.sale, language)] };
  }

  const { bankAccount, failureReason } = entry.payout;
  const title = ENTRY_TITLES[entry.kind][language];
  const net = formatYen(entry.payout.net);
  const fee = formatYen(entry.payout.fee);
  const amounts = { ja: `受取額 ${net} + 手数料 ${fee}`, en: `Transfer ${net} + fee ${fee}` };
  if (entry.kind === 'reversal' && failureReason) {
    return { title, details: [amounts[language], PAYOUT_FAILURE_ADVICE[failureReason][language]] };
  }
  const account = `${formatBankAndBranch(bankAccount, language)} ${bankAccount.maskedAccountNo}`;
  return { title, details: [amounts[language], account, describeTransfer(entry.payout)[language]] };
}
