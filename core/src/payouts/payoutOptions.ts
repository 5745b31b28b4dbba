import { getOptionIds } from '../i18n/options';

/** `forfeit` writes off a balance too small to withdraw when its owner deletes the account. */
export const BALANCE_ENTRY_KINDS = ['sale', 'payout', 'payout_fee', 'reversal', 'forfeit'] as const;

export const PAYOUT_STATUS_LABELS = {
  requested: { ja: '申請済み', en: 'Requested' },
  processing: { ja: '振込手続き中', en: 'Processing' },
  paid: { ja: '振込完了', en: 'Paid' },
  failed: { ja: '振込失敗', en: 'Failed' },
};
export const PAYOUT_STATUSES = getOptionIds(PAYOUT_STATUS_LABELS);
export type PayoutStatus = keyof typeof PAYOUT_STATUS_LABELS;

/** The money has left the balance but has not reached the bank account. */
export const IN_FLIGHT_PAYOUT_STATUSES: PayoutStatus[] = ['requested', 'processing'];

export const PAYOUT_FAILURE_LABELS = {
  account_not_found: { ja: '該当口座なし', en: 'No such account' },
  holder_mismatch: { ja: '口座名義の相違', en: 'Holder name does not match' },
  account_closed: { ja: '口座の解約・入金制限', en: 'Account closed or restricted' },
  other: { ja: 'その他', en: 'Other' },
};
export const PAYOUT_FAILURE_REASONS = getOptionIds(PAYOUT_FAILURE_LABELS);
export type PayoutFailureReason = keyof typeof PAYOUT_FAILURE_LABELS;

/** What the member should do about each failure. */
export const PAYOUT_FAILURE_ADVICE = {
  account_not_found: {
    ja: '振込先の口座が見つかりませんでした。支店・口座種別・口座番号を確認して登録し直してください。',
    en: 'The bank could not find the account. Check the branch, account type and number, and save them again.',
  },
  holder_mismatch: {
    ja: '口座名義が銀行の登録と一致しませんでした。通帳のとおりに名義を登録し直してください。',
    en: 'The holder name did not match the bank’s record. Save it exactly as your passbook shows it.',
  },
  account_closed: {
    ja: '口座が解約されているか、入金が制限されています。別の口座を登録してください。',
    en: 'The account is closed or cannot receive money. Save a different account.',
  },
  other: {
    ja: '銀行で振込を完了できませんでした。振込先口座を確認のうえ、もう一度申請してください。',
    en: 'The bank could not complete the transfer. Check your bank account and request it again.',
  },
} satisfies Record<PayoutFailureReason, unknown>;
