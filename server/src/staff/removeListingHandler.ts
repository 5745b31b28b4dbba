import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { implementRoute } from '../http/implementRoute';
import { lockListing, removeListing } from '../listings/writeListings';
import { notifyUser } from '../notifications/notifyUser';
import { logStaffAction } from './logStaffAction';

export const removeListingHandler = implementRoute(
  staffRoutes.removeListing,
  async ({ caller, params, body: { reason } }, context) => {
    await context.db.transaction(async tx => {
      const listing = await lockListing(tx, params.id);
      await removeListing(context, tx, listing);
      await logStaffAction(context, tx, {
        staffId: caller.id,
        action: 'remove_listing',
        targetId: listing.id,
        reason,
      });
      await notifyUser(context, tx, {
        userId: listing.sellerId,
        kind: 'account',
        title: { ja: '事務局が商品を削除しました', en: 'Staff removed your listing' },
        body: {
          ja: `「${listing.name}」を削除しました。理由：${reason}`,
          en: `“${listing.name}” was removed. Reason: ${reason}`,
        },
        target: { type: 'my_page' },
        delivery: 'mail',
      });
    });
    return {};
  },
);
