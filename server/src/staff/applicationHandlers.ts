import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { fetchPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { type NewNotification, notifyUser } from '../notifications/notifyUser';
import { readApplication } from '../traders/applications';
import { traderProfiles } from '../traders/tables';
import { assertNoConflictOfInterest } from './conflictOfInterest';
import { logStaffAction } from './logStaffAction';

interface Review {
  staffId: string;
  userId: string;
  isApproved: boolean;
  reason: string;
}

function describeReview({ isApproved, reason }: Review): Pick<NewNotification, 'title' | 'body'> {
  if (isApproved) {
    return {
      title: { ja: '業者登録が承認されました', en: 'Your trader application is approved' },
      body: {
        ja: '管理画面から、CSVでの一括出品をご利用いただけます。',
        en: 'You can now list in bulk from the web console.',
      },
    };
  }
  return {
    title: { ja: '業者登録を承認できませんでした', en: 'Your trader application was not approved' },
    body: {
      ja: `管理画面から内容を修正して再申請できます。理由：${reason}`,
      en: `You can correct it and apply again in the web console. Reason: ${reason}`,
    },
  };
}

async function reviewApplication(context: ServerContext, review: Review): Promise<void> {
  const { staffId, userId, isApproved, reason } = review;
  assertNoConflictOfInterest(staffId, [userId]);
  await context.db.transaction(async tx => {
    const { rowCount } = await tx
      .update(users)
      .set({ traderStatus: isApproved ? 'approved' : 'rejected' })
      .where(and(eq(users.id, userId), eq(users.traderStatus, 'pending')));
    if (rowCount === 0) {
      throw new RequestError('application_not_pending');
    }
    await tx
      .update(traderProfiles)
      .set({ reviewedAt: context.clock.now(), rejectionReason: isApproved ? null : reason })
      .where(eq(traderProfiles.userId, userId));

    const action = isApproved ? 'approve_trader' : 'reject_trader';
    await logStaffAction(context, tx, { staffId, action, targetId: userId, reason });
    await notifyUser(context, tx, {
      ...describeReview(review),
      userId,
      kind: 'account',
      target: { type: 'my_page' },
      delivery: 'mail',
    });
  });
}

export const applicationHandlers = [
  implementRoute(staffRoutes.listApplications, ({ query }, { db }) =>
    fetchPage(
      db
        .select({ ...getTableColumns(traderProfiles), id: users.id, status: users.traderStatus })
        .from(traderProfiles)
        .innerJoin(users, eq(users.id, traderProfiles.userId)),
      {
        where: query.status && eq(users.traderStatus, query.status),
        sequenceColumn: traderProfiles.sequence,
        page: query,
      },
    ),
  ),

  implementRoute(staffRoutes.getApplication, ({ params }, context) =>
    readApplication(context, params.id),
  ),

  implementRoute(staffRoutes.approveApplication, async ({ caller, params, body }, context) => {
    await reviewApplication(context, {
      ...body,
      staffId: caller.id,
      userId: params.id,
      isApproved: true,
    });
    return {};
  }),

  implementRoute(staffRoutes.rejectApplication, async ({ caller, params, body }, context) => {
    await reviewApplication(context, {
      ...body,
      staffId: caller.id,
      userId: params.id,
      isApproved: false,
    });
    return {};
  }),
];
