import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { LocalizedText } from '@gareichi/core/i18n/language';
import { CATEGORY_LABELS } from '@gareichi/core/listings/listingOptions';
import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { insertRows } from '../../database/insertRows';
import type { JobDefinition, ScheduledTask } from '../../jobs/jobQueue';
import { listings } from '../../listings/tables';
import { notifications } from '../../notifications/tables';
import { lockDictionaryIndex } from '../dictionary/currentDictionary';
import { indexListings } from '../indexListings';
import { buildMatchCondition, buildSellerCondition } from '../matching/compileSearch';
import { savedSearches, savedSearchMatches, searchDocuments } from '../tables';
import { recompileSavedSearches } from './compileSavedSearches';

type Alert = {
  savedSearchId: string;
  userId: string;
  query: SearchQuery;
  matchCount: number;
  listingName: string;
};

/** Records the matches of `listingIds` that are new, and returns them grouped by saved search. */
async function recordNewMatches(tx: Transaction, listingIds: string[]): Promise<Alert[]> {
  // "offset 0" makes each listing look its candidates up in the anchor index.
  const result = await tx.execute<Alert>(sql`
    with new_matches as (
      insert into ${savedSearchMatches} (listing_id, saved_search_id)
      select ${listings.id}, ${savedSearches.id}
      from ${listings}
      join ${searchDocuments} on ${searchDocuments.listingId} = ${listings.id}
      cross join unnest(tsvector_to_array(${searchDocuments.tokens})) token
      cross join lateral (
        select * from ${savedSearches} where ${savedSearches.anchorTokens} @> array[token] offset 0
      ) ${savedSearches}
      where ${inArray(listings.id, listingIds)} and ${listings.status} = 'on_sale'
        and ${savedSearches.notify}
        and ${savedSearches.userId} <> ${listings.sellerId}
        and ${savedSearches.createdAt} <= ${listings.publishedAt}
        and ${buildMatchCondition(searchDocuments, savedSearches)}
        and ${buildSellerCondition(savedSearches.userId)}
      order by 1, 2
      on conflict do nothing
      returning listing_id, saved_search_id
    )
    select ${savedSearches.id} as "savedSearchId", ${savedSearches.userId} as "userId",
      ${savedSearches.query}, "matchCount", "listingName"
    from (
      select saved_search_id, count(*)::integer as "matchCount",
        min(${listings.name} collate "C") as "listingName"
      from new_matches join ${listings} on ${listings.id} = new_matches.listing_id
      where ${inArray(listings.id, listingIds)}
      group by saved_search_id
    ) totals
    join ${savedSearches} on ${savedSearches.id} = totals.saved_search_id`);
  return result.rows;
}

function buildTitle({ q, bikeModel, category }: SearchQuery): LocalizedText {
  const typedName = q ?? bikeModel;
  const name = typedName ? { ja: typedName, en: typedName } : category && CATEGORY_LABELS[category];
  return name
    ? { ja: `「${name.ja}」に新着があります`, en: `New for “${name.en}”` }
    : { ja: '保存した検索条件に新着があります', en: 'New for your saved search' };
}

function buildBody({ listingName, matchCount }: Alert): LocalizedText {
  const otherCount = matchCount - 1;
  return otherCount === 0
    ? { ja: `「${listingName}」が出品されました。`, en: `“${listingName}” was listed.` }
    : {
        ja: `「${listingName}」ほか${otherCount}件が出品されました。`,
        en: `“${listingName}” and ${otherCount} more were listed.`,
      };
}

interface AlertPayload {
  listingIds: string[];
  /** The version with which the listings were indexed. */
  dictionaryVersion: number;
}

export const savedSearchAlertJob: JobDefinition<AlertPayload> = {
  name: 'send_saved_search_alerts',
  run: ({ db, clock }, { listingIds, dictionaryVersion }) =>
    db.transaction(async tx => {
      // Documents and saved searches agree only if one dictionary produced both.
      const index = await lockDictionaryIndex(tx);
      if (index.dictionary.version !== dictionaryVersion) {
        await indexListings(tx, listingIds);
      }
      await recompileSavedSearches(tx, index);

      const alerts = await recordNewMatches(tx, listingIds);
      const createdAt = clock.now();
      const rows = alerts.map(alert => ({
        userId: alert.userId,
        kind: 'saved_search' as const,
        title: buildTitle(alert.query),
        body: buildBody(alert),
        target: { type: 'saved_search' as const, savedSearchId: alert.savedSearchId },
        createdAt,
      }));
      await insertRows(tx, notifications, rows);
    }),
};

/**
 * Once `tx` commits, sends one notification for each saved search that some of `listingIds` newly
 * match. Call it after `indexListings`. Listings that are not on sale by then are skipped.
 */
export async function enqueueSavedSearchAlerts(
  { jobQueue }: ServerContext,
  tx: Transaction,
  listingIds: string[],
): Promise<void> {
  if (listingIds.length === 0) {
    return;
  }
  const { version } = (await lockDictionaryIndex(tx)).dictionary;
  await jobQueue.enqueueJob(tx, savedSearchAlertJob, { listingIds, dictionaryVersion: version });
}

export const deleteObsoleteMatchesTask: ScheduledTask = {
  name: 'delete_obsolete_saved_search_matches',
  cron: '40 18 * * *',
  async run({ db }) {
    const isGone = and(
      eq(listings.id, savedSearchMatches.listingId),
      inArray(listings.status, ['sold', 'removed']),
    );
    await db
      .delete(savedSearchMatches)
      .where(exists(db.select({ id: listings.id }).from(listings).where(isGone)));
  },
};
