import { RequestError } from '@gareichi/core/errors/requestError';
import { formatYen } from '@gareichi/core/money/formatYen';
import {
  PAYOUT_FAILURE_ADVICE,
  PAYOUT_FAILURE_LABELS,
  type PayoutFailureReason,
} from '@gareichi/core/payouts/payoutOptions';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Caller } from '../accounts/authorization';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { notifyUser } from '../notifications/notifyUser';
import { assertNoConflictOfInterest } from '../staff/conflictOfInterest';
import { logStaffAction } from '../staff/logStaffAction';
import { withBatchLock } from './batchLock';
import { balanceEntries, type PayoutRow, payouts } from './tables';

async function getPayoutRow(
  tx: Transaction,
  payoutId: string,
): Promise<PayoutRow & { isMemberSuspended: boolean }> {
  const [payout] = await tx
    .select({ ...getTableColumns(payouts), isMemberSuspended: users.suspended })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.userId))
    .where(eq(payouts.id, payoutId));
  if (!payout) {
    throw new RequestError('not_found');
  }
  return payout;
}

/** Keeps a payout out of the batch, or lets it in even while its member is suspended. */
export function setPayoutHold(
  context: ServerContext,
  staff: Caller,
  { payoutId, isHeld, reason }: { payoutId: string; isHeld: boolean; reason: string },
): Promise<void> {
  return withBatchLock(context, async tx => {
    const payout = await getPayoutRow(tx, payoutId);
    assertNoConflictOfInterest(staff.id, [payout.userId]);
    if (payout.status !== 'requested') {
      throw new RequestError('payout_already_batched');
    }

    await tx
      .update(payouts)
      .set({
        holdReason: isHeld ? reason : null,
        isReleasedWhileSuspended: !isHeld && payout.isMemberSuspended,
      })
      .where(eq(payouts.id, payoutId));
    await logStaffAction(context, tx, {
      staffId: staff.id,
      action: isHeld ? 'hold_payout' : 'release_payout',
      targetId: payoutId,
      reason,
    });
  });
}

/** A release applies to one suspension, so a new suspension holds the member's payouts again. */
export async function revokePayoutReleases(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(payouts)
    .set({ isReleasedWhileSuspended: false })
    .where(and(eq(payouts.userId, userId), eq(payouts.status, 'requested')));
}

/** Returns the amount and the fee of a processing or paid payout to the member's balance. */
export function failPayout(
  context: ServerContext,
  staff: Caller,
  failure: { payoutId: string; failureReason: PayoutFailureReason; note: string },
): Promise<void> {
  const { payoutId, failureReason, note } = failure;
  return withBatchLock(context, async tx => {
    const { status, userId, amount } = await getPayoutRow(tx, payoutId);
    assertNoConflictOfInterest(staff.id, [userId]);
    if (status === 'requested') {
      throw new RequestError('payout_not_batched');
    }
    if (status === 'failed') {
      throw new RequestError('payout_already_failed');
    }

    await tx
      .update(payouts)
      .set({ status: 'failed', failureReason, paidAt: null })
      .where(eq(payouts.id, payoutId));
    await tx
      .insert(balanceEntries)
      .values({ userId, payoutId, kind: 'reversal', amount, createdAt: context.clock.now() });

    const advice = PAYOUT_FAILURE_ADVICE[failureReason];
    await notifyUser(context, tx, {
      userId,
      kind: 'payout',
      title: { ja: '振込ができませんでした', en: 'Your payout could not be transferred' },
      body: {
        ja: `${advice.ja}振込手数料を含む${formatYen(amount)}は売上金に戻しました。`,
        en: `${advice.en} ${formatYen(amount)}, including the fee, is back in your balance.`,
      },
      target: { type: 'proceeds' },
      delivery: 'mail_or_sms',
    });
    await logStaffAction(context, tx, {
      staffId: staff.id,
      action: 'fail_payout',
      targetId: payoutId,
      reason: `${PAYOUT_FAILURE_LABELS[failureReason][staff.language]}\n${note}`.trim(),
    });
  });
}
