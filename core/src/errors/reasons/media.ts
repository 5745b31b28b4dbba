import {
  MAX_PHOTO_EDGE_PX,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '../../media/photoLimits';
import type { ReasonTable } from '../reasonDefinition';

export const mediaReasons = {
  photo_too_large: {
    status: 413,
    ja: `写真は${MAX_PHOTO_MEGABYTES}MB以下にしてください`,
    en: `A photo can be up to ${MAX_PHOTO_MEGABYTES} MB`,
  },
  photo_too_many_pixels: {
    status: 413,
    ja: `写真は${MAX_PHOTO_MEGAPIXELS}メガピクセル以下にしてください`,
    en: `A photo can be up to ${MAX_PHOTO_MEGAPIXELS} megapixels`,
  },
  photo_edge_too_long: {
    status: 413,
    ja: `写真の長辺は${MAX_PHOTO_EDGE_PX}ピクセル以下にしてください`,
    en: `A photo can be up to ${MAX_PHOTO_EDGE_PX} pixels on its long side`,
  },
  photo_unsupported: {
    status: 415,
    ja: 'JPEG・PNG・WebP形式の写真を選んでください',
    en: 'Choose a JPEG, PNG or WebP photo',
  },
  photo_corrupt: {
    status: 415,
    ja: '写真のデータが壊れているため読み込めません',
    en: 'This photo is damaged and cannot be read',
  },
  photo_not_found: {
    status: 422,
    ja: '写真が見つかりません。もう一度アップロードしてください',
    en: 'A photo is missing. Please upload it again',
  },
} as const satisfies ReasonTable;
