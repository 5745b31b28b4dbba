import { mobilePhoneSchema } from '@gareichi/core/accounts/phoneNumbers';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { idSchema } from '@gareichi/core/validation/fieldSchemas';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { REINSTATED_NOTICE, SUSPENDED_NOTICE } from '../accounts/accountNotices';
import { lockUser } from '../accounts/lockActiveUser';
import { users } from '../accounts/tables';
import { toCurrentUser } from '../accounts/userMappers';
import type { Transaction } from '../database/connection';
import { buildKeywordCondition } from '../database/keywordCondition';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { notifyUser } from '../notifications/notifyUser';
import { cancelUnpaidPurchases } from '../orders/memberOrders';
import { revokePayoutReleases } from '../proceeds/payoutActions';
import { traderProfiles } from '../traders/tables';
import { logStaffAction } from './logStaffAction';

function buildMemberCondition(queryText: string): SQL | undefined {
  const userId = idSchema.safeParse(queryText).data;
  if (userId) {
    return eq(users.id, userId);
  }
  const phone = mobilePhoneSchema.safeParse(queryText).data;
  if (phone) {
    return eq(users.phone, phone);
  }
  return buildKeywordCondition(
    [users.nickname, users.email, traderProfiles.businessName],
    queryText,
  );
}

async function setSuspended(tx: Transaction, userId: string, suspended: boolean): Promise<void> {
  const user = await lockUser(tx, userId);
  if (!user) {
    throw new RequestError('not_found');
  }
  if (user.suspended === suspended) {
    throw new RequestError('suspension_unchanged');
  }
  await tx.update(users).set({ suspended }).where(eq(users.id, userId));
}

export const memberHandlers = [
  implementRoute(staffRoutes.listMembers, async ({ query }, { db, config }) => {
    const page = await fetchPage(
      db
        .select({ ...getTableColumns(users), businessName: traderProfiles.businessName })
        .from(users)
        .leftJoin(traderProfiles, eq(traderProfiles.userId, users.id)),
      {
        where: and(
          isNull(users.deletedAt),
          query.status && eq(users.suspended, query.status === 'suspended'),
          buildMemberCondition(query.q),
        ),
        sequenceColumn: users.sequence,
        page: query,
      },
    );
    return mapPage(page, row => ({
      ...toCurrentUser(config, row),
      businessName: row.businessName,
    }));
  }),

  implementRoute(staffRoutes.suspendMember, async ({ caller, params, body }, context) => {
    if (params.id === caller.id) {
      throw new RequestError('cannot_suspend_self');
    }
    await context.db.transaction(async tx => {
      await setSuspended(tx, params.id, true);
      await cancelUnpaidPurchases(context, tx, params.id);
      await revokePayoutReleases(tx, params.id);
      await logStaffAction(context, tx, {
        ...body,
        staffId: caller.id,
        action: 'suspend_member',
        targetId: params.id,
      });
      await notifyUser(context, tx, { ...SUSPENDED_NOTICE, userId: params.id });
    });
    return {};
  }),

  implementRoute(staffRoutes.reinstateMember, async ({ caller, params, body }, context) => {
    await context.db.transaction(async tx => {
      await setSuspended(tx, params.id, false);
      await logStaffAction(context, tx, {
        ...body,
        staffId: caller.id,
        action: 'reinstate_member',
        targetId: params.id,
      });
      await notifyUser(context, tx, { ...REINSTATED_NOTICE, userId: params.id });
    });
    return {};
  }),
];
