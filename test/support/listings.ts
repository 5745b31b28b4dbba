import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { listingInputSchema } from '@gareichi/core/listings/listingInput';
import sharp, { type Sharp } from 'sharp';
import type { z } from 'zod';
import { uploadPhoto } from '../../dev/server/memberClients';

export type ListingBody = z.input<typeof listingInputSchema>;

export function createSolidImage(width = 64, height = 48, background = 'steelblue'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadTestPhotos(member: ApiClient, photoCount: number): Promise<string[]> {
  const jpeg = await createSolidImage().jpeg().toBuffer();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => uploadPhoto(member, jpeg)),
  );
  return photos.map(photo => photo.id);
}

/** Builds a valid body. It uploads one photo as `seller` unless `overrides` has `photoIds`. */
export async function buildListingBody(
  seller: ApiClient,
  overrides: Partial<ListingBody> = {},
): Promise<ListingBody> {
  return {
    name: 'マフラー',
    categoryId: 'exhaust',
    condition: 'good',
    price: 12_000,
    shippingPayer: 'seller',
    shipFrom: '東京都',
    daysToShip: '1-2',
    ...overrides,
    photoIds: overrides.photoIds ?? (await uploadTestPhotos(seller, 1)),
  };
}

export async function createListing(
  seller: ApiClient,
  overrides?: Partial<ListingBody>,
): Promise<Listing> {
  return seller.call(listingRoutes.createListing, {
    body: await buildListingBody(seller, overrides),
  });
}
