import { RequestError } from '@gareichi/core/errors/requestError';
import {
  MAX_PHOTO_EDGE_PX,
  MAX_PHOTO_MEGAPIXELS,
  PHOTO_LONG_EDGE_PX,
  PHOTO_MIME_TYPES,
} from '@gareichi/core/media/photoLimits';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { PhotoVariant } from './photoUrls';

const THUMBNAIL_EDGE_PX = 480;
const THUMBHASH_EDGE_PX = 32;

// Every upload is a different image, so the libvips operation cache would only hold memory.
sharp.cache(false);

// Decoding a progressive 50-megapixel photo takes up to 400 MB, so large photos run one at a time.
// Photos that the app has resized have their own queue, and so never wait for large ones. Together
// the queues leave one of libuv's four threads free for files, tokens and compression.
const limitLargePhotos = pLimit(1);
const limitResizedPhotos = pLimit(2);

/** The path of a file, or its contents. */
export type PhotoSource = string | Uint8Array;

export interface ProcessedPhoto extends Record<PhotoVariant, Buffer> {
  thumbhash: string;
}

function rejectCorruptPhoto(): never {
  throw new RequestError('photo_corrupt');
}

/** Reads only the file's header, so an oversized photo is rejected before it is decoded. */
async function validatePhoto(source: PhotoSource): Promise<{ pixelCount: number }> {
  const detection =
    typeof source === 'string' ? fileTypeFromFile(source) : fileTypeFromBuffer(source);
  const fileType = await detection.catch(rejectCorruptPhoto);
  if (!fileType || !PHOTO_MIME_TYPES.includes(fileType.mime)) {
    throw new RequestError('photo_unsupported');
  }
  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(rejectCorruptPhoto);
  const pixelCount = width * height;
  if (pixelCount > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new RequestError('photo_too_many_pixels');
  }
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new RequestError('photo_edge_too_long');
  }
  return { pixelCount };
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_EDGE_PX, THUMBHASH_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function encodeVariants(source: PhotoSource): Promise<ProcessedPhoto> {
  // Some phones write JPEGs that decode correctly but raise warnings, which sharp rejects by default.
  const { data, info } = await sharp(source, { failOn: 'error' })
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

/** Re-encodes `source` as upright sRGB JPEGs. Encoding from raw pixels leaves no metadata. */
export async function processPhoto(source: PhotoSource): Promise<ProcessedPhoto> {
  const { pixelCount } = await validatePhoto(source);
  const limit = pixelCount > PHOTO_LONG_EDGE_PX ** 2 ? limitLargePhotos : limitResizedPhotos;
  return limit(encodeVariants, source);
}
