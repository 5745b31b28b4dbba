import type { MaskedBankAccount } from '../api/bankRoutes';
import type { Language } from '../i18n/language';
import { ACCOUNT_TYPE_LABELS } from './accountTypes';

const BANK_CODE_LABEL = { ja: '金融機関コード', en: 'Bank code' };
const BRANCH_CODE_LABEL = { ja: '支店コード', en: 'Branch code' };

/** Formats as `みずほ銀行 渋谷支店`, with the code in place of a name that the directory lacks. */
export function formatBankAndBranch(account: MaskedBankAccount, language: Language): string {
  const bank = account.bankName ?? `${BANK_CODE_LABEL[language]} ${account.bankCode}`;
  const branch = account.branchName ?? `${BRANCH_CODE_LABEL[language]} ${account.branchCode}`;
  return `${bank} ${branch}`;
}

/** Formats as `普通 ****567`. */
export function formatAccountNo(account: MaskedBankAccount, language: Language): string {
  return `${ACCOUNT_TYPE_LABELS[account.accountType][language]} ${account.maskedAccountNo}`;
}

/** Converts the stored half-width `holderKana` to full-width, which is easier to read. */
export function formatAccountHolder(account: MaskedBankAccount): string {
  return account.holderKana.normalize('NFKC');
}
