import { reportRoutes, type ReportTarget } from '@gareichi/core/api/reportRoutes';
import { HOUR_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getExistingUser } from '../accounts/getExistingUser';
import { users } from '../accounts/tables';
import type { QueryRunner } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { assertNoConflictOfInterest } from '../staff/conflictOfInterest';
import { logStaffAction } from '../staff/logStaffAction';
import { getComment } from './commentHandlers';
import { listingSummaryColumns, toListingSummary } from './listingSummary';
import { getPublicListing } from './publicListings';
import { listings, type ReportRow, reports } from './tables';

const REPORT_LIMIT: RateLimit = { name: 'report', maxCount: 20, windowMs: HOUR_MS };

const reporters = alias(users, 'reporters');

/** Throws if the target does not exist or is not public. */
async function resolveTarget(
  db: QueryRunner,
  { targetType, targetId }: ReportTarget,
): Promise<Pick<ReportRow, 'reportedMemberId' | 'listingId' | 'commentBody'>> {
  switch (targetType) {
    case 'listing': {
      const listing = await getPublicListing(db, targetId);
      return { reportedMemberId: listing.sellerId, listingId: listing.id, commentBody: null };
    }
    case 'comment': {
      const { userId, listingId, body } = await getComment(db, targetId);
      return { reportedMemberId: userId, listingId, commentBody: body };
    }
    case 'member': {
      const member = await getExistingUser(db, targetId);
      return { reportedMemberId: member.id, listingId: null, commentBody: null };
    }
  }
}

export const reportHandlers = [
  implementRoute(reportRoutes.createReport, async ({ caller, body }, { db, clock }) => {
    await enforceRateLimit(db, REPORT_LIMIT, caller.id);
    const target = await resolveTarget(db, body);
    await db
      .insert(reports)
      .values({ ...body, ...target, reporterId: caller.id, createdAt: clock.now() })
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.targetId],
        targetWhere: sql`${reports.status} = 'open'`,
        set: { reason: body.reason, detail: body.detail },
      });
    return {};
  }),

  implementRoute(reportRoutes.listReports, async ({ query }, { db, config }) => {
    const page = await fetchPage(
      db
        .select({
          ...getTableColumns(reports),
          reporter: { id: reporters.id, nickname: reporters.nickname },
          reportedMember: { id: users.id, nickname: users.nickname },
          listing: listingSummaryColumns,
        })
        .from(reports)
        .innerJoin(reporters, eq(reporters.id, reports.reporterId))
        .innerJoin(users, eq(users.id, reports.reportedMemberId))
        .leftJoin(listings, eq(listings.id, reports.listingId)),
      {
        where: query.status && eq(reports.status, query.status),
        sequenceColumn: reports.sequence,
        page: query,
      },
    );
    return mapPage(page, row => ({
      ...row,
      listing: row.listing && toListingSummary(config, row.listing),
    }));
  }),

  implementRoute(reportRoutes.closeReport, async ({ caller, params, body }, context) => {
    await context.db.transaction(async tx => {
      const [report] = await tx
        .select()
        .from(reports)
        .where(eq(reports.id, params.id))
        .for('update');
      if (!report) {
        throw new RequestError('not_found');
      }
      assertNoConflictOfInterest(caller.id, [report.reportedMemberId]);
      if (report.status === 'closed') {
        throw new RequestError('report_closed');
      }
      await tx.update(reports).set({ status: 'closed' }).where(eq(reports.id, report.id));
      await logStaffAction(context, tx, {
        staffId: caller.id,
        action: 'close_report',
        targetId: report.id,
        reason: body.reason,
      });
    });
    return {};
  }),
];
