import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { and, eq, inArray, lt, notExists, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { banners } from '../ads/tables';
import type { ServerContext } from '../context';
import type { ScheduledTask } from '../jobs/jobQueue';
import { photos } from '../listings/tables';
import { orders } from '../orders/tables';
import { getPhotoKey, PHOTO_VARIANTS } from './photoUrls';
import { media } from './tables';

const UNUSED_MEDIA_LIFETIME_MS = 7 * DAY_MS;

/** Every column whose reference keeps a media row alive. Each also has a foreign key. */
const MEDIA_REFERENCES = [
  banners.photoId,
  photos.mediaId,
  orders.coverMediaId,
  users.avatarMediaId,
];

/** Deletes the media rows that match `condition` and that nothing refers to, and their files. */
export async function deleteUnusedMedia(
  { db, mediaStore }: ServerContext,
  condition: SQL,
): Promise<void> {
  const isUnused = MEDIA_REFERENCES.map(column =>
    notExists(db.select({ column }).from(column.table).where(eq(column, media.id))),
  );
  const unusedIds = db
    .select({ id: media.id })
    .from(media)
    .where(and(condition, ...isUnused))
    .for('update', { skipLocked: true });
  const deletedRows = await db
    .delete(media)
    .where(inArray(media.id, unusedIds))
    .returning({ id: media.id });

  for (const { id } of deletedRows) {
    await Promise.all(
      PHOTO_VARIANTS.map(variant => mediaStore.deleteFile(getPhotoKey(id, variant))),
    );
  }
}

export const deleteUnusedMediaTask: ScheduledTask = {
  name: 'delete-unused-media',
  // 04:00 in Japan.
  cron: '0 19 * * *',
  run: context =>
    deleteUnusedMedia(
      context,
      lt(media.createdAt, addMilliseconds(context.clock.now(), -UNUSED_MEDIA_LIFETIME_MS)),
    ),
};
