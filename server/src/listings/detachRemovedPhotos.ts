import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { and, eq, inArray, isNotNull, lt, notExists } from 'drizzle-orm';
import type { ScheduledTask } from '../jobs/jobQueue';
import { listings, photos, reports } from './tables';

/** Leaves staff time to review a removal, and the seller time to publish a copy. */
const REMOVED_PHOTO_RETENTION_MS = 7 * DAY_MS;

/** Lets `deleteUnusedMediaTask` delete the photos of removed listings that have no open report. */
export const detachRemovedPhotosTask: ScheduledTask = {
  name: 'detach-removed-photos',
  // 03:50 in Japan.
  cron: '50 18 * * *',
  async run({ db, clock }) {
    const openReports = db
      .select({ id: reports.id })
      .from(reports)
      .where(and(eq(reports.listingId, listings.id), eq(reports.status, 'open')));
    const isExpired = and(
      eq(listings.status, 'removed'),
      isNotNull(listings.coverMediaId),
      lt(listings.updatedAt, addMilliseconds(clock.now(), -REMOVED_PHOTO_RETENTION_MS)),
      notExists(openReports),
    );
    const expiredListings = db
      .$with('expired_listings')
      .as(
        db
          .update(listings)
          .set({ coverMediaId: null, coverThumbhash: null })
          .where(isExpired)
          .returning({ id: listings.id }),
      );
    await db
      .with(expiredListings)
      .delete(photos)
      .where(inArray(photos.listingId, db.select().from(expiredListings)));
  },
};
