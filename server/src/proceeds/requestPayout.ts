import { RequestError } from '@gareichi/core/errors/requestError';
import { calculatePayoutNet } from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import { validatePayoutAmount } from '@gareichi/core/payouts/payoutAmount';
import { getNextPayoutOpening, isPayoutOpen } from '@gareichi/core/payouts/payoutWindow';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { type NewNotification, notifyUser } from '../notifications/notifyUser';
import { findBankAccount } from './bankAccounts';
import { lockBalance } from './ledger';
import { balanceEntries, payouts } from './tables';

/** Arrives before the batch, so a member whose account was compromised can have the payout held. */
function createRequestedNotification(userId: string, amount: number): NewNotification {
  return {
    userId,
    kind: 'payout',
    title: { ja: '振込申請を受け付けました', en: 'We received your payout request' },
    body: {
      ja: `売上金${formatYen(amount)}の振込申請を受け付けました。お心当たりがない場合は、すぐに事務局へご連絡ください。`,
      en: `You requested a payout of ${formatYen(amount)}. If this was not you, contact us at once.`,
    },
    target: { type: 'proceeds' },
    delivery: 'mail_or_sms',
  };
}

/** Records a payout and debits its amount, or throws the reason that it is refused. */
export async function requestPayout(
  context: ServerContext,
  tx: Transaction,
  { payoutId, userId, amount }: { payoutId: string; userId: string; amount: number },
): Promise<void> {
  // The clock is read once, so that the instant that is judged is the one that is stored.
  const requestedAt = context.clock.now();
  if (!isPayoutOpen(requestedAt)) {
    throw new RequestError('payout_weekend', {
      details: { nextOpeningAt: getNextPayoutOpening(requestedAt) },
    });
  }

  const reasonCode = validatePayoutAmount(amount, await lockBalance(tx, userId));
  if (reasonCode) {
    throw new RequestError(reasonCode);
  }
  const bankAccount = await findBankAccount(tx, userId);
  if (!bankAccount) {
    throw new RequestError('bank_account_required');
  }

  const { fee, net } = calculatePayoutNet(amount);
  await tx.insert(payouts).values({
    ...bankAccount,
    id: payoutId,
    userId,
    amount,
    fee,
    status: 'requested',
    requestedAt,
  });
  const entry = { userId, payoutId, createdAt: requestedAt };
  await tx.insert(balanceEntries).values([
    { ...entry, kind: 'payout', amount: -net },
    { ...entry, kind: 'payout_fee', amount: -fee },
  ]);
  await notifyUser(context, tx, createRequestedNotification(userId, amount));
}
