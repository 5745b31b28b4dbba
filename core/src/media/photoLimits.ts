export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** Decoding buffers whole rows, so its memory grows with the width even if the area is small. */
export const MAX_PHOTO_EDGE_PX = 16_384;
export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
