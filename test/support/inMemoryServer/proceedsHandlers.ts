import { randomUUID } from 'node:crypto';
import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { calculatePayoutNet } from '@gareichi/core/money/fees';
import { ESCROW_ORDER_STATUSES } from '@gareichi/core/orders/orderOptions';
import { validatePayoutAmount } from '@gareichi/core/payouts/payoutAmount';
import { getNextPayoutOpening, isPayoutOpen } from '@gareichi/core/payouts/payoutWindow';
import { getExpectedTransferDate } from '@gareichi/core/payouts/transferDates';
import { toMaskedBankAccount } from '@gareichi/server/proceeds/bankAccounts';
import { searchBanks, searchBranches } from '@gareichi/server/proceeds/bankDirectory';
import { implementMemoryRoute, toPage } from './memoryRoute';
import type { MemoryOrder, MemoryState, MemoryUser } from './state';

const TRANSFER_LEAD_DAYS = 0;

export function getBalance(user: MemoryUser): number {
  return user.ledger.reduce((sum, entry) => sum + entry.amount, 0);
}

function listPendingSales({ orders }: MemoryState, seller: MemoryUser): MemoryOrder[] {
  return orders.filter(
    order => order.seller === seller && ESCROW_ORDER_STATUSES.includes(order.status),
  );
}

export const proceedsHandlers = [
  implementMemoryRoute(proceedsRoutes.getProceeds, ({ caller }, state) => {
    const { now } = state;
    const nextOpeningAt = getNextPayoutOpening(now);
    return {
      balance: getBalance(caller),
      pending: listPendingSales(state, caller).reduce((sum, sale) => sum + sale.sellerNet, 0),
      serverTime: now,
      payoutOpen: isPayoutOpen(now),
      nextOpeningAt,
      expectedTransferDate: getExpectedTransferDate(nextOpeningAt ?? now, now, TRANSFER_LEAD_DAYS),
      requiresStaffRelease: caller.suspended,
      bankAccount: caller.bankAccount,
    };
  }),
  implementMemoryRoute(proceedsRoutes.listPendingSales, ({ caller, query }, state) =>
    toPage(listPendingSales(state, caller), query),
  ),
  implementMemoryRoute(proceedsRoutes.listHistory, ({ caller, query }) =>
    toPage(caller.ledger, query),
  ),

  implementMemoryRoute(proceedsRoutes.requestPayout, ({ caller, body: { amount } }, { now }) => {
    if (!isPayoutOpen(now)) {
      throw new RequestError('payout_weekend', {
        details: { nextOpeningAt: getNextPayoutOpening(now) },
      });
    }
    const reasonCode = validatePayoutAmount(amount, getBalance(caller));
    if (reasonCode || !caller.bankAccount) {
      throw new RequestError(reasonCode ?? 'bank_account_required');
    }
    const payout = {
      ...calculatePayoutNet(amount),
      id: randomUUID(),
      referenceNo: String(caller.ledger.length),
      amount,
      status: 'requested',
      isHeld: false,
      failureReason: null,
      bankAccount: caller.bankAccount,
      transferDate: getExpectedTransferDate(now, now, TRANSFER_LEAD_DAYS),
      requestedAt: now,
      paidAt: null,
    } as const;
    caller.ledger.unshift({
      id: payout.id,
      kind: 'payout',
      amount: -amount,
      createdAt: now,
      payout,
    });
    return payout;
  }),

  implementMemoryRoute(bankRoutes.searchBanks, ({ query }) => ({ items: searchBanks(query.q) })),
  implementMemoryRoute(bankRoutes.searchBranches, ({ params, query }) => ({
    items: searchBranches(params.bankCode, query.q),
  })),
  implementMemoryRoute(bankRoutes.saveBankAccount, ({ caller, body }) => {
    caller.bankAccount = toMaskedBankAccount(body);
    return caller.bankAccount;
  }),
];
