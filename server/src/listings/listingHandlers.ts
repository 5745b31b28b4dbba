import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { lockActiveUser } from '../accounts/lockActiveUser';
import type { Transaction } from '../database/connection';
import { claimIdempotencyKey } from '../http/idempotency';
import { implementRoute } from '../http/implementRoute';
import { readListing } from './readListing';
import type { ListingRow } from './tables';
import { insertListings, lockListing, removeListing, replaceListing } from './writeListings';

async function lockOwnListing(
  tx: Transaction,
  listingId: string,
  sellerId: string,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId);
  if (listing.sellerId !== sellerId) {
    throw new RequestError('forbidden');
  }
  return listing;
}

export const listingHandlers = [
  implementRoute(listingRoutes.createListing, async ({ caller, body, idempotencyKey }, context) => {
    const listingId = await context.db.transaction(async tx => {
      await lockActiveUser(tx, caller.id, 'key share');
      const { resourceId, isReplay } = await claimIdempotencyKey(tx, {
        userId: caller.id,
        scope: 'listing',
        key: idempotencyKey,
        body,
      });
      if (!isReplay) {
        await insertListings(context, tx, caller.id, [{ ...body, id: resourceId }]);
      }
      return resourceId;
    });
    return readListing(context, listingId, caller);
  }),

  implementRoute(listingRoutes.getListing, ({ caller, params }, context) =>
    readListing(context, params.id, caller),
  ),

  implementRoute(listingRoutes.updateListing, async ({ caller, params, body }, context) => {
    await context.db.transaction(async tx => {
      await replaceListing(context, tx, await lockOwnListing(tx, params.id, caller.id), body);
    });
    return readListing(context, params.id, caller);
  }),

  implementRoute(listingRoutes.deleteListing, async ({ caller, params }, context) => {
    await context.db.transaction(async tx => {
      await removeListing(context, tx, await lockOwnListing(tx, params.id, caller.id));
    });
    return {};
  }),
];
