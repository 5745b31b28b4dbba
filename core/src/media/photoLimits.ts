export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
