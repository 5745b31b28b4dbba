import { isDeepStrictEqual } from 'node:util';
import type { MaskedBankAccount } from '@gareichi/core/api/bankRoutes';
import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import { formatAccountNo, formatBankAndBranch } from '@gareichi/core/bank/formatBankAccount';
import type { Language } from '@gareichi/core/i18n/language';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authorization';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { assertRecentSignIn } from '../accounts/recentSignIn';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { notifyUser } from '../notifications/notifyUser';
import { findBank, findBranch } from './bankDirectory';
import { bankAccounts } from './tables';

const VISIBLE_DIGIT_COUNT = 3;

export function toMaskedBankAccount(account: BankAccountInput): MaskedBankAccount {
  const { bankCode, branchCode, accountType, accountNo, holderKana } = account;
  return {
    bankCode,
    bankName: findBank(bankCode)?.name ?? null,
    branchCode,
    branchName: findBranch(bankCode, branchCode)?.name ?? null,
    accountType,
    maskedAccountNo: accountNo.slice(-VISIBLE_DIGIT_COUNT).padStart(accountNo.length, '*'),
    holderKana,
  };
}

export async function findBankAccount(
  db: QueryRunner,
  userId: string,
): Promise<BankAccountInput | undefined> {
  const { bankCode, branchCode, accountType, accountNo, holderKana } = bankAccounts;
  const [account] = await db
    .select({ bankCode, branchCode, accountType, accountNo, holderKana })
    .from(bankAccounts)
    .where(eq(bankAccounts.userId, userId));
  return account;
}

async function notifyAccountChange(
  context: ServerContext,
  tx: Transaction,
  userId: string,
  account: MaskedBankAccount,
): Promise<void> {
  function formatAccount(language: Language): string {
    return `${formatBankAndBranch(account, language)} ${formatAccountNo(account, language)}`;
  }
  await notifyUser(context, tx, {
    userId,
    kind: 'account',
    title: { ja: '振込先口座が変更されました', en: 'Your bank account was changed' },
    body: {
      ja: `新しい振込先は ${formatAccount('ja')} です。お心当たりがない場合は、すぐに事務局へご連絡ください。`,
      en: `Payouts now go to ${formatAccount('en')}. If you did not make this change, contact us at once.`,
    },
    target: { type: 'bank_account' },
    delivery: 'mail_or_sms',
  });
}

/** Replacing a saved account needs a recent sign-in and notifies the member. */
export async function saveBankAccount(
  context: ServerContext,
  caller: Caller,
  account: BankAccountInput,
): Promise<void> {
  await context.db.transaction(async tx => {
    await lockActiveUser(tx, caller.id);
    const savedAccount = await findBankAccount(tx, caller.id);
    if (savedAccount) {
      assertRecentSignIn(caller);
    }

    const columns = { ...account, updatedAt: context.clock.now() };
    await tx
      .insert(bankAccounts)
      .values({ ...columns, userId: caller.id })
      .onConflictDoUpdate({ target: bankAccounts.userId, set: columns });
    if (savedAccount && !isDeepStrictEqual(savedAccount, account)) {
      await notifyAccountChange(context, tx, caller.id, toMaskedBankAccount(account));
    }
  });
}
