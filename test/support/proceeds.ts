import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import { type Payout, type Proceeds, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { insertCompletedSales } from './bulkSales';
import { createMember, type Member } from './members';
import type { ServerAccess } from './testServer';

// One week without a holiday, at 10:00 in Japan.
export const TUESDAY = '2027-06-08T10:00:00+09:00';
export const WEDNESDAY = '2027-06-09T10:00:00+09:00';
export const THURSDAY = '2027-06-10T10:00:00+09:00';
export const FRIDAY = '2027-06-11T10:00:00+09:00';
export const SATURDAY = '2027-06-12T10:00:00+09:00';
export const MONDAY = '2027-06-14T10:00:00+09:00';

export const BANK_ACCOUNT: BankAccountInput = {
  bankCode: '0001',
  branchCode: '210',
  accountType: 'ordinary',
  accountNo: '1234567',
  holderKana: 'ﾔﾏﾀﾞ ﾀﾛｳ',
};

export async function saveBankAccount(
  member: ApiClient,
  overrides?: Partial<BankAccountInput>,
): Promise<void> {
  await member.call(bankRoutes.saveBankAccount, { body: { ...BANK_ACCOUNT, ...overrides } });
}

/** Creates a member with a bank account and completed sales. By default the balance is 10,800 yen. */
export async function createFundedSeller(
  server: ServerAccess,
  sales = { saleCount: 1, price: 12_000 },
): Promise<Member> {
  const seller = await createMember(server);
  await saveBankAccount(seller);
  await insertCompletedSales(server, { sellerId: seller.id, ...sales });
  return seller;
}

export function getProceeds(member: ApiClient): Promise<Proceeds> {
  return member.call(proceedsRoutes.getProceeds);
}

export async function getBalance(member: ApiClient): Promise<number> {
  return (await getProceeds(member)).balance;
}

export function requestPayout(
  member: ApiClient,
  amount: number | string,
  idempotencyKey?: string,
): Promise<Payout> {
  return member.call(proceedsRoutes.requestPayout, { body: { amount }, idempotencyKey });
}

/** Returns the member's latest payout as their history shows it. */
export async function getLatestPayout(member: ApiClient): Promise<Payout | undefined> {
  const { items } = await member.call(proceedsRoutes.listHistory);
  return items.find(entry => entry.kind !== 'sale')?.payout;
}
