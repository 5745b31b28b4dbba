import { RequestError } from '../errors/requestError';
import { getOptionIds } from '../i18n/options';
import { MIN_PAYOUT_AMOUNT } from '../money/fees';

/** What makes account deletion wait, in the order in which a member resolves it. */
export const DELETION_BLOCKER_TEXTS = {
  open_orders: {
    ja: '進行中の取引があります。完了かキャンセルの後に退会できます',
    en: 'You have an order in progress. It must be completed or cancelled first',
  },
  unsettled_refunds: {
    ja: '返金が済んでいない取引があります。返金の完了後に退会できます',
    en: 'We still owe you a refund. It must reach you first',
  },
  withdrawable_balance: {
    ja: '売上金が残っています。振込申請で引き出してから退会してください',
    en: 'You still have proceeds. Request a payout first',
  },
  unsettled_payouts: {
    ja: '振込の手続き中です。入金の完了後に退会できます',
    en: 'A payout is on its way. It must reach your bank first',
  },
  // Deletion erases the name under which the staff log shows the member's actions.
  staff_role: {
    ja: 'スタッフ権限があるため退会できません。先に権限の解除を依頼してください',
    en: 'You have the staff role. Ask the operator to revoke it first',
  },
};
export const DELETION_BLOCKERS = getOptionIds(DELETION_BLOCKER_TEXTS);
export type DeletionBlocker = (typeof DELETION_BLOCKERS)[number];

export interface DeletionStatus {
  blockers: DeletionBlocker[];
  balance: number;
}

export function getDeletionStatus(account: {
  openOrderCount: number;
  unsettledRefundCount: number;
  unsettledPayoutCount: number;
  balance: number;
  isStaff: boolean;
}): DeletionStatus {
  const isBlockedBy: Record<DeletionBlocker, boolean> = {
    open_orders: account.openOrderCount > 0,
    unsettled_refunds: account.unsettledRefundCount > 0,
    withdrawable_balance: account.balance >= MIN_PAYOUT_AMOUNT,
    unsettled_payouts: account.unsettledPayoutCount > 0,
    staff_role: account.isStaff,
  };
  const blockers = DELETION_BLOCKERS.filter(blocker => isBlockedBy[blocker]);
  return { blockers, balance: account.balance };
}

/** Throws unless nothing blocks the deletion and `forfeitedBalance` equals the balance. */
export function assertDeletable(
  { blockers, balance }: DeletionStatus,
  forfeitedBalance: number,
): void {
  const [firstBlocker] = blockers;
  if (firstBlocker) {
    throw new RequestError('deletion_blocked', {
      text: DELETION_BLOCKER_TEXTS[firstBlocker],
      details: { blockers },
    });
  }
  if (forfeitedBalance !== balance) {
    throw new RequestError('forfeit_unconfirmed', { details: { balance } });
  }
}
