import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../media/photoLimits';
import { defineRoute } from './routeContract';

export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  /** A base64 ThumbHash to show while the photo loads. */
  thumbhash: z.string(),
});
export type Photo = z.output<typeof photoSchema>;

export const mediaRoutes = {
  uploadPhoto: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP photo',
    access: 'active_member',
    upload: { maxBytes: MAX_PHOTO_BYTES, tooLargeCode: 'photo_too_large' },
    status: 201,
    response: photoSchema,
  }),
};
