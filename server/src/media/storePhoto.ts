import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { getPhotoKey, PHOTO_VARIANTS } from './photoUrls';
import { type PhotoSource, processPhoto } from './processPhoto';
import { media, type MediaRow } from './tables';

export async function storePhoto(
  { db, clock, mediaStore }: Pick<ServerContext, 'db' | 'clock' | 'mediaStore'>,
  ownerId: string,
  source: PhotoSource,
): Promise<MediaRow> {
  const photo = await processPhoto(source);
  // The row precedes its files, so the sweep also finds the files of an interrupted upload.
  const row = getOnlyRow(
    await db
      .insert(media)
      .values({ ownerId, thumbhash: photo.thumbhash, createdAt: clock.now() })
      .returning(),
  );
  await Promise.all(
    PHOTO_VARIANTS.map(variant =>
      mediaStore.writeFile(getPhotoKey(row.id, variant), photo[variant]),
    ),
  );
  return row;
}
