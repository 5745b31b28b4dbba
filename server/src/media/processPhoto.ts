import { RequestError } from '@gareichi/core/errors/requestError';
import {
  MAX_PHOTO_MEGAPIXELS,
  PHOTO_LONG_EDGE_PX,
  PHOTO_MIME_TYPES,
} from '@gareichi/core/media/photoLimits';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { PhotoVariant } from './photoUrls';

const THUMBNAIL_EDGE_PX = 480;
const THUMBHASH_EDGE_PX = 32;

// Every upload is a different image, so the libvips operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedPhoto extends Record<PhotoVariant, Buffer> {
  thumbhash: string;
}

function rejectCorruptPhoto(): never {
  throw new RequestError('photo_corrupt');
}

/** Reads only the file's header, so an oversized photo is rejected before it is decoded. */
async function assertAcceptablePhoto(bytes: Uint8Array): Promise<void> {
  const fileType = await fileTypeFromBuffer(bytes).catch(rejectCorruptPhoto);
  if (!fileType || !PHOTO_MIME_TYPES.includes(fileType.mime)) {
    throw new RequestError('photo_unsupported');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectCorruptPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new RequestError('photo_too_many_pixels');
  }
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Re-encodes `bytes` as upright sRGB JPEGs. Encoding from raw pixels leaves no metadata. */
export async function processPhoto(bytes: Uint8Array): Promise<ProcessedPhoto> {
  await assertAcceptablePhoto(bytes);
  // Some phones write JPEGs that decode correctly but raise warnings, which sharp rejects by default.
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptPhoto);

  const { width, height, channels } = info;
  const image = sharp(data, { raw: { width, height, channels } });
  const thumbnailEdge = Math.min(THUMBNAIL_EDGE_PX, width, height);
  const [full, thumbnail, thumbhash] = await Promise.all([
    image.clone().jpeg({ quality: 82 }).toBuffer(),
    image.clone().resize(thumbnailEdge, thumbnailEdge).jpeg({ quality: 78 }).toBuffer(),
    createThumbhash(image.clone()),
  ]);
  return { full, thumbnail, thumbhash };
}
