import {
  assertDeletable,
  type DeletionStatus,
  getDeletionStatus,
} from '@gareichi/core/accounts/deletionRules';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { eq, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { implementRoute } from '../http/implementRoute';
import { idempotencyKeys } from '../http/tables';
import type { JobDefinition } from '../jobs/jobQueue';
import { eraseListingData } from '../listings/eraseListingData';
import { deleteUnusedMedia } from '../media/deleteUnusedMedia';
import { media } from '../media/tables';
import { notifications } from '../notifications/tables';
import { countUnsettledOrders, eraseOrderPersonalData } from '../orders/memberOrders';
import { closeProceeds, lockProceeds } from '../proceeds/accountClosure';
import { savedSearches } from '../search/tables';
import { deleteTraderData } from '../traders/deleteTraderData';
import { lockActiveUser } from './lockActiveUser';
import { assertRecentSignIn } from './recentSignIn';
import { addresses, blocks, sessions, users } from './tables';

/** The tables whose rows concern only the member in their `userId` column. */
const PRIVATE_TABLES = [sessions, addresses, savedSearches, notifications, idempotencyKeys];

const ERASED_USER = {
  email: null,
  emailVerifiedAt: null,
  releasedEmail: null,
  passwordHash: null,
  phone: null,
  // Past trading partners read this in either language.
  nickname: '退会済み / Deleted',
  avatarMediaId: null,
  traderStatus: 'none',
} as const;

export const deleteMemberMediaJob: JobDefinition<{ userId: string }> = {
  name: 'delete-member-media',
  run: (context, { userId }) => deleteUnusedMedia(context, eq(media.ownerId, userId)),
};

/** Blocks every new row that refers to the member until `tx` ends, and reads what is unsettled. */
async function lockDeletionStatus(tx: Transaction, userId: string): Promise<DeletionStatus> {
  const { isStaff } = await lockActiveUser(tx, userId, 'update');
  // Orders are counted first, because an order that ends meanwhile adds a refund or a balance.
  const orderCounts = await countUnsettledOrders(tx, userId);
  return getDeletionStatus({ ...orderCounts, ...(await lockProceeds(tx, userId)), isStaff });
}

async function erasePersonalData(
  context: ServerContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await closeProceeds(context, tx, userId);
  await eraseOrderPersonalData(tx, userId);
  await eraseListingData(context, tx, userId);
  await deleteTraderData(context, tx, userId);
  for (const table of PRIVATE_TABLES) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await tx
    .update(users)
    .set({ ...ERASED_USER, deletedAt: context.clock.now() })
    .where(eq(users.id, userId));
  await context.jobQueue.enqueueJob(tx, deleteMemberMediaJob, { userId });
}

export const deletionHandlers = [
  implementRoute(profileRoutes.getDeletionStatus, ({ caller }, { db }) =>
    db.transaction(tx => lockDeletionStatus(tx, caller.id)),
  ),

  implementRoute(profileRoutes.deleteAccount, async ({ caller, query }, context) => {
    await context.db.transaction(async tx => {
      assertDeletable(await lockDeletionStatus(tx, caller.id), query.forfeitedBalance);
      assertRecentSignIn(caller);
      await erasePersonalData(context, tx, caller.id);
    });
    return {};
  }),
];
