import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@gareichi/core/api/routeContract';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { listingInputSchema } from '@gareichi/core/listings/listingInput';
import { listings } from '@gareichi/server/listings/tables';
import { insertListings } from '@gareichi/server/listings/writeListings';
import { buildListingBody, type ListingBody, uploadTestPhotos } from '../../support/listings';
import type { Member } from '../../support/members';
import type { TestServer } from '../../support/testServer';

export type SearchParameters = RouteInput<typeof searchRoutes.searchListings>['query'];

const photoIdsBySeller = new WeakMap<Member, string[]>();

/** Publishes listings in one transaction, as an import does. A string is a listing's name. */
export async function publishListings(
  { context }: TestServer,
  seller: Member,
  items: (string | Partial<ListingBody>)[],
): Promise<string[]> {
  const photoIds = photoIdsBySeller.get(seller) ?? (await uploadTestPhotos(seller, 1));
  photoIdsBySeller.set(seller, photoIds);
  const newListings = await Promise.all(
    items.map(async item => {
      const fields = typeof item === 'string' ? { name: item } : item;
      const body = await buildListingBody(seller, { ...fields, photoIds });
      return { ...listingInputSchema.parse(body), id: randomUUID() };
    }),
  );
  await context.db.transaction(tx => insertListings(context, tx, seller.id, newListings));
  return newListings.map(listing => listing.id);
}

export async function removeAllListings({ context }: TestServer): Promise<void> {
  await context.db.update(listings).set({ status: 'removed' });
}

export async function searchNames(viewer: ApiClient, query: SearchParameters): Promise<string[]> {
  const page = await viewer.call(searchRoutes.searchListings, { query });
  return page.items.map(item => item.name);
}
