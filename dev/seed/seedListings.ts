import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import { addMilliseconds, MINUTE_MS } from '@gareichi/core/calendar/durations';
import pLimit from 'p-limit';
import { type Member, uploadPhoto } from '../server/memberClients';
import type { DevServer } from '../server/startDevServer';
import { CATALOG, type CatalogEntry } from './catalog/catalog';
import { renderPartPhoto, VIEW_COUNT } from './illustrations/renderPartPhoto';
import type { SeedMembers } from './seedMembers';

const PUBLISH_INTERVAL_MS = 170 * MINUTE_MS;
// Rendering takes most of the seed's time, so only the newest listings get every view.
const MULTI_VIEW_LISTING_COUNT = 8;
const RENDER_CONCURRENCY = 6;

export interface SeedListing {
  listing: Listing;
  seller: Member;
}

function chooseSeller(
  { restorer, trader, tourer, member }: SeedMembers,
  catalogIndex: number,
): Member {
  return [restorer, trader, tourer][catalogIndex % 4] ?? member;
}

async function uploadViews(
  seller: Member,
  entry: CatalogEntry,
  viewCount: number,
): Promise<string[]> {
  const photoIds = [];
  for (let viewIndex = 0; viewIndex < viewCount; viewIndex++) {
    const photo = await uploadPhoto(
      seller,
      await renderPartPhoto({ ...entry.illustration, viewIndex }),
    );
    photoIds.push(photo.id);
  }
  return photoIds;
}

/** Publishes the catalogue over the past eight days, and returns it oldest first. */
export async function seedListings(
  server: DevServer,
  members: SeedMembers,
): Promise<SeedListing[]> {
  const preparedListings = await pLimit(RENDER_CONCURRENCY).map(
    CATALOG,
    async (entry, catalogIndex) => {
      const seller = chooseSeller(members, catalogIndex);
      const photoIds = await uploadViews(
        seller,
        entry,
        catalogIndex < MULTI_VIEW_LISTING_COUNT ? VIEW_COUNT : 1,
      );
      return {
        seller,
        body: { ...entry, photoIds },
        ageMs: (catalogIndex + 1) * PUBLISH_INTERVAL_MS,
      };
    },
  );

  const seededListings = [];
  for (const { seller, body, ageMs } of preparedListings.toReversed()) {
    server.clock.moveTo(addMilliseconds(new Date(), -ageMs));
    seededListings.push({
      seller,
      listing: await seller.call(listingRoutes.createListing, { body }),
    });
  }
  server.clock.moveTo(null);
  return seededListings;
}
