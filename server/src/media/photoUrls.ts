import type { Photo } from '@gareichi/core/api/mediaRoutes';
import type { ServerConfig } from '../context';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The id's prefix spreads the files over 256 directories. */
export function getPhotoKey(mediaId: string, variant: PhotoVariant): string {
  return `photos/${mediaId.slice(0, 2)}/${mediaId}-${variant}.jpg`;
}

export function getPhotoUrl(config: ServerConfig, mediaId: string, variant: PhotoVariant): string {
  return `${config.publicUrl}/media/${mediaId}/${variant}.jpg`;
}

export function toPhoto(
  config: ServerConfig,
  { id, thumbhash }: { id: string; thumbhash: string },
): Photo {
  return {
    id,
    url: getPhotoUrl(config, id, 'full'),
    thumbnailUrl: getPhotoUrl(config, id, 'thumbnail'),
    thumbhash,
  };
}

/** Reads the cover columns that listings and orders share. */
export function toCoverPhoto(
  config: ServerConfig,
  row: { coverMediaId: string | null; coverThumbhash: string | null },
): Photo | null {
  const { coverMediaId: id, coverThumbhash: thumbhash } = row;
  return id && thumbhash ? toPhoto(config, { id, thumbhash }) : null;
}
