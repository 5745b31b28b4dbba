import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { media, type MediaRow } from './tables';

/**
 * Returns the rows of `mediaIds` by id, locked against the sweep until `tx` ends. Throws
 * `photo_not_found`, with `missingPhotoIds`, for ids that expired or are not `ownerId`'s.
 */
export async function lockOwnedMedia(
  tx: Transaction,
  ownerId: string,
  mediaIds: string[],
): Promise<Map<string, MediaRow>> {
  const rows = await tx
    .select()
    .from(media)
    .where(and(eq(media.ownerId, ownerId), inArray(media.id, mediaIds)))
    .for('key share');

  const mediaById = new Map(rows.map(row => [row.id, row]));
  const missingPhotoIds = mediaIds.filter(id => !mediaById.has(id));
  if (missingPhotoIds.length > 0) {
    throw new RequestError('photo_not_found', { details: { missingPhotoIds } });
  }
  return mediaById;
}
