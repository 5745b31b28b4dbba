import { bannerRoutes } from '@gareichi/core/api/bannerRoutes';
import type { PageQuery } from '@gareichi/core/api/pagination';
import { RequestError } from '@gareichi/core/errors/requestError';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { lockOwnedMedia } from '../media/ownedMedia';
import { toPhoto } from '../media/photoUrls';
import { media } from '../media/tables';
import { logStaffAction } from '../staff/logStaffAction';
import { type BannerRow, banners } from './tables';

async function listBanners({ db, config }: ServerContext, where: SQL | undefined, page: PageQuery) {
  const rows = await fetchPage(
    db
      .select({ ...getTableColumns(banners), photo: media })
      .from(banners)
      .leftJoin(media, eq(media.id, banners.photoId)),
    { where, sequenceColumn: banners.sequence, page },
  );
  return mapPage(rows, row => ({ ...row, photo: row.photo && toPhoto(config, row.photo) }));
}

async function readBanner(context: ServerContext, bannerId: string) {
  const [banner] = (await listBanners(context, eq(banners.id, bannerId), { limit: 1 })).items;
  if (!banner) {
    throw new RequestError('not_found');
  }
  return banner;
}

async function lockBanner(tx: Transaction, bannerId: string): Promise<BannerRow> {
  const [banner] = await tx.select().from(banners).where(eq(banners.id, bannerId)).for('update');
  if (!banner) {
    throw new RequestError('not_found');
  }
  return banner;
}

export const adsFeature: Feature = {
  routes: [
    implementRoute(bannerRoutes.listActiveBanners, ({ query }, context) =>
      listBanners(context, eq(banners.isActive, true), query),
    ),

    implementRoute(bannerRoutes.listBanners, ({ query }, context) =>
      listBanners(context, undefined, query),
    ),

    implementRoute(bannerRoutes.createBanner, async ({ caller, body }, context) => {
      const { reason, ...fields } = body;
      const bannerId = await context.db.transaction(async tx => {
        if (fields.photoId) {
          await lockOwnedMedia(tx, caller.id, [fields.photoId]);
        }
        const { id } = getOnlyRow(
          await tx
            .insert(banners)
            .values({ ...fields, createdAt: context.clock.now() })
            .returning(),
        );
        await logStaffAction(context, tx, {
          staffId: caller.id,
          action: 'create_banner',
          targetId: id,
          reason,
        });
        return id;
      });
      return readBanner(context, bannerId);
    }),

    implementRoute(bannerRoutes.updateBanner, async ({ caller, params, body }, context) => {
      const { reason, ...fields } = body;
      await context.db.transaction(async tx => {
        const { id, photoId } = await lockBanner(tx, params.id);
        // The current photo may be another staff member's upload.
        if (fields.photoId && fields.photoId !== photoId) {
          await lockOwnedMedia(tx, caller.id, [fields.photoId]);
        }
        await tx.update(banners).set(fields).where(eq(banners.id, id));
        await logStaffAction(context, tx, {
          staffId: caller.id,
          action: 'update_banner',
          targetId: id,
          reason,
        });
      });
      return readBanner(context, params.id);
    }),

    implementRoute(bannerRoutes.deleteBanner, async ({ caller, params, body }, context) => {
      await context.db.transaction(async tx => {
        const { id } = await lockBanner(tx, params.id);
        await tx.delete(banners).where(eq(banners.id, id));
        await logStaffAction(context, tx, {
          staffId: caller.id,
          action: 'delete_banner',
          targetId: id,
          reason: body.reason,
        });
      });
      return {};
    }),
  ],
};
