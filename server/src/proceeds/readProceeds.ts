import type { PageQuery } from '@gareichi/core/api/pagination';
import type { proceedsRoutes, saleSchema } from '@gareichi/core/api/proceedsRoutes';
import { ESCROW_ORDER_STATUSES } from '@gareichi/core/orders/orderOptions';
import { getNextPayoutOpening, isPayoutOpen } from '@gareichi/core/payouts/payoutWindow';
import { getExpectedTransferDate } from '@gareichi/core/payouts/transferDates';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../accounts/authorization';
import type { ServerConfig, ServerContext } from '../context';
import { fetchPage, mapPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import { toCoverPhoto } from '../media/photoUrls';
import { type OrderRow, orders } from '../orders/tables';
import { sumYen } from './aggregates';
import { findBankAccount, toMaskedBankAccount } from './bankAccounts';
import { readBalance, SNAPSHOT_TRANSACTION } from './ledger';
import { readPayouts } from './readPayouts';
import { balanceEntries } from './tables';

type ResponseOf<Name extends keyof typeof proceedsRoutes> = z.input<
  (typeof proceedsRoutes)[Name]['response']
>;

function isPendingSaleOf(sellerId: string): SQL | undefined {
  return and(eq(orders.sellerId, sellerId), inArray(orders.status, ESCROW_ORDER_STATUSES));
}

function toSale(config: ServerConfig, order: OrderRow): z.input<typeof saleSchema> {
  return { ...order, coverPhoto: toCoverPhoto(config, order) };
}

export async function readProceeds(
  { db, clock, config }: ServerContext,
  caller: Caller,
): Promise<ResponseOf<'getProceeds'>> {
  // In one snapshot, an order that completes meanwhile is counted exactly once.
  const { balance, pending, bankAccount } = await db.transaction(async tx => {
    const pendingRows = await tx
      .select({ total: sumYen(orders.sellerNet) })
      .from(orders)
      .where(isPendingSaleOf(caller.id));
    return {
      pending: getOnlyRow(pendingRows).total,
      balance: await readBalance(tx, caller.id),
      bankAccount: await findBankAccount(tx, caller.id),
    };
  }, SNAPSHOT_TRANSACTION);

  const serverTime = clock.now();
  const nextOpeningAt = getNextPayoutOpening(serverTime);
  const { leadDays } = config.operatorBank;
  const transferDate = getExpectedTransferDate(nextOpeningAt ?? serverTime, serverTime, leadDays);
  return {
    balance,
    pending,
    serverTime,
    payoutOpen: isPayoutOpen(serverTime),
    nextOpeningAt,
    expectedTransferDate: caller.suspended ? null : transferDate,
    bankAccount: bankAccount ? toMaskedBankAccount(bankAccount) : null,
  };
}

export async function listPendingSales(
  { db, config }: ServerContext,
  sellerId: string,
  page: PageQuery,
): Promise<ResponseOf<'listPendingSales'>> {
  const orderPage = await fetchPage(db.select().from(orders), {
    where: isPendingSaleOf(sellerId),
    sequenceColumn: orders.sequence,
    page,
  });
  return mapPage(orderPage, order => toSale(config, order));
}

/** A payout and its fee are two ledger entries but one row of the history. */
export async function listHistory(
  context: ServerContext,
  userId: string,
  page: PageQuery,
): Promise<ResponseOf<'listHistory'>> {
  const entryPage = await fetchPage(
    context.db
      .select({ sequence: balanceEntries.sequence, entry: balanceEntries, order: orders })
      .from(balanceEntries)
      .leftJoin(orders, eq(orders.id, balanceEntries.orderId)),
    {
      where: and(
        eq(balanceEntries.userId, userId),
        inArray(balanceEntries.kind, ['sale', 'payout', 'reversal']),
      ),
      sequenceColumn: balanceEntries.sequence,
      page,
    },
  );
  const payouts = await readPayouts(
    context,
    entryPage.items.flatMap(({ entry }) => entry.payoutId ?? []),
  );

  return mapPage(entryPage, ({ entry, order }) => {
    if (order) {
      return { ...entry, kind: 'sale', sale: toSale(context.config, order) };
    }
    const payout = getOnlyRow(payouts.filter(({ id }) => id === entry.payoutId));
    return entry.kind === 'reversal'
      ? { ...entry, kind: 'reversal', payout }
      : { ...entry, kind: 'payout', amount: -payout.amount, payout };
  });
}
