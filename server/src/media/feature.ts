import { mediaRoutes } from '@gareichi/core/api/mediaRoutes';
import { HOUR_MS } from '@gareichi/core/calendar/durations';
import { idSchema } from '@gareichi/core/validation/fieldSchemas';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit } from '../http/rateLimit';
import { deleteUnusedMediaTask } from './deleteUnusedMedia';
import { getPhotoKey, PHOTO_VARIANTS, toPhoto } from './photoUrls';
import { storePhoto } from './storePhoto';

const UPLOAD_LIMITS = {
  private: { name: 'upload', maxCount: 1000, windowMs: HOUR_MS },
  // Two full imports, of 500 rows with 10 photos each, and their retries.
  trader: { name: 'upload', maxCount: 12_000, windowMs: HOUR_MS },
};

export const mediaFeature: Feature = {
  routes: [
    implementRoute(mediaRoutes.uploadPhoto, async ({ caller, file }, context) => {
      await enforceRateLimit(context.db, UPLOAD_LIMITS[caller.type], caller.id);
      const row = await storePhoto(context, caller.id, file.path);
      return toPhoto(context.config, row);
    }),
  ],
  scheduledTasks: [deleteUnusedMediaTask],
  mountHandlers(app, { mediaStore }) {
    for (const variant of PHOTO_VARIANTS) {
      app.get(`/media/:id/${variant}.jpg`, async c => {
        const mediaId = idSchema.safeParse(c.req.param('id')).data;
        const bytes = mediaId && (await mediaStore.readFile(getPhotoKey(mediaId, variant)));
        if (!bytes) {
          return c.notFound();
        }
        return c.body(bytes, 200, {
          'Content-Type': 'image/jpeg',
          'Cache-Control': 'public, max-age=31536000, immutable',
          // Link previews embed photos in other sites' pages.
          'Cross-Origin-Resource-Policy': 'cross-origin',
        });
      });
    }
  },
};
