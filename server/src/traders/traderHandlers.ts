import { traderRoutes } from '@gareichi/core/api/traderRoutes';
import { DAY_MS } from '@gareichi/core/calendar/durations';
import { and, eq, ne } from 'drizzle-orm';
import { buildKeywordCondition } from '../database/keywordCondition';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit } from '../http/rateLimit';
import { listingSummaryColumns, toListingSummary } from '../listings/listingSummary';
import { listings } from '../listings/tables';
import { readApplication, readApprovedProfile, submitApplication } from './applications';
import { readDocument, storeDocument } from './documents';
import { traderProfiles } from './tables';

const DOCUMENT_UPLOAD_LIMIT = { name: 'document-upload', maxCount: 30, windowMs: DAY_MS };

export const traderHandlers = [
  implementRoute(traderRoutes.uploadDocument, async ({ caller, file }, context) => {
    await enforceRateLimit(context.db, DOCUMENT_UPLOAD_LIMIT, caller.id);
    return storeDocument(context, caller.id, file);
  }),

  implementRoute(traderRoutes.getDocument, ({ caller, params }, context) =>
    readDocument(context, params.id, caller),
  ),

  implementRoute(traderRoutes.getApplication, ({ caller }, context) =>
    readApplication(context, caller.id),
  ),

  implementRoute(traderRoutes.submitApplication, async ({ caller, body }, context) => {
    await submitApplication(context, caller.id, body);
    return readApplication(context, caller.id);
  }),

  implementRoute(traderRoutes.updateContact, async ({ caller, body }, { db }) => {
    await db.update(traderProfiles).set(body).where(eq(traderProfiles.userId, caller.id));
    return {};
  }),

  implementRoute(traderRoutes.getDisclosure, ({ params }, context) =>
    readApprovedProfile(context, params.id),
  ),

  implementRoute(traderRoutes.listListings, async ({ caller, query }, { db, config }) => {
    const { sequence, partNumber, updatedAt } = listings;
    const page = await fetchPage(
      db.select({ ...listingSummaryColumns, sequence, partNumber, updatedAt }).from(listings),
      {
        where: and(
          eq(listings.sellerId, caller.id),
          query.status ? eq(listings.status, query.status) : ne(listings.status, 'removed'),
          buildKeywordCondition([listings.name, listings.bikeModel, partNumber], query.q),
        ),
        sequenceColumn: sequence,
        page: query,
      },
    );
    return mapPage(page, row => ({ ...row, ...toListingSummary(config, row) }));
  }),
];
