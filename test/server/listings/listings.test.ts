import { randomUUID } from 'node:crypto';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { listings } from '@gareichi/server/listings/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildListingBody, createListing, uploadTestPhotos } from '../../support/listings';
import { createClient, createMember, updateUserRow } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const { db } = server.context;
const seller = await createMember(server);
const otherMember = await createMember(server);
const guest = createClient(server);

describe('publishing', () => {
  test('shows a guest the photos in the order given', async () => {
    const photoIds = await uploadTestPhotos(seller, 10);
    const { id } = await createListing(seller, { photoIds });

    const listing = await guest.call(listingRoutes.getListing, { params: { id } });

    expect(listing.photos.map(photo => photo.id)).toEqual(photoIds);
    expect(listing).toMatchObject({ status: 'on_sale', coverPhoto: { id: photoIds[0] } });
  });

  test.each(['あ', '🏍️', '𠮷', 'ｶﾞ'])(
    'counts %s as one of the 60 characters of a name',
    async grapheme => {
      const name = grapheme.repeat(60);

      await expect(createListing(seller, { name })).resolves.toMatchObject({ name });
      await expect(createListing(seller, { name: name + grapheme })).rejects.toMatchObject({
        fields: { name: 'Up to 60 characters' },
      });
    },
  );

  test.each([
    [0, 'Add at least one photo'],
    [11, 'Up to 10 photos'],
  ])('rejects %i photos', async (photoCount, message) => {
    const photoIds = await uploadTestPhotos(seller, photoCount);

    await expect(createListing(seller, { photoIds })).rejects.toMatchObject({
      fields: { photoIds: message },
    });
  });

  test.each([299, 10_000_000, 300.5, '12,00'])('rejects the price %s', async price => {
    await expect(createListing(seller, { price })).rejects.toHaveProperty('fields.price');
  });

  test.each(['a\u0000b', 'a\ud800b', '　 '])('rejects the name %j', async name => {
    await expect(createListing(seller, { name })).rejects.toHaveProperty('fields.name');
  });

  test('reads full-width prices and years', async () => {
    const listing = await createListing(seller, {
      price: '１２，０００円',
      yearFrom: '２００８年',
    });

    expect(listing).toMatchObject({ price: 12_000, yearFrom: 2008, yearTo: null });
  });

  test("rejects another member's photo", async () => {
    const photoIds = await uploadTestPhotos(otherMember, 1);

    await expect(createListing(seller, { photoIds })).rejects.toMatchObject({
      body: { code: 'photo_not_found', missingPhotoIds: photoIds },
    });
  });

  test('checks the caller before the body', async () => {
    await expect(createListing(guest, { photoIds: [], price: 0 })).rejects.toMatchObject({
      status: 401,
    });
  });
});

describe('Idempotency-Key', () => {
  test('makes one listing from concurrent repeats', async () => {
    const request = { body: await buildListingBody(seller), idempotencyKey: randomUUID() };

    const results = await Promise.all(
      Array.from({ length: 20 }, () => seller.call(listingRoutes.createListing, request)),
    );

    expect(new Set(results.map(listing => listing.id)).size).toBe(1);
  });

  test('rejects the same key with another body, and names the first listing', async () => {
    const body = await buildListingBody(seller);
    const idempotencyKey = randomUUID();
    const { id } = await seller.call(listingRoutes.createListing, { body, idempotencyKey });

    const repeat = seller.call(listingRoutes.createListing, {
      body: { ...body, price: 500 },
      idempotencyKey,
    });

    await expect(repeat).rejects.toMatchObject({
      body: { code: 'idempotency_key_reused', resourceId: id },
    });
  });
});

describe('editing and deleting', () => {
  test('publishes a draft once it has a photo', async () => {
    const { id } = await createListing(seller, { status: 'draft', photoIds: [] });

    const listing = await seller.call(listingRoutes.updateListing, {
      params: { id },
      body: await buildListingBody(seller),
    });

    expect(listing.status).toBe('on_sale');
  });

  test.each(['reserved', 'sold'] as const)('is rejected once the listing is %s', async status => {
    const body = await buildListingBody(seller);
    const params = { id: (await createListing(seller, body)).id };
    await db.update(listings).set({ status }).where(eq(listings.id, params.id));

    await expect(seller.call(listingRoutes.updateListing, { params, body })).rejects.toMatchObject({
      code: 'listing_locked',
    });
    await expect(seller.call(listingRoutes.deleteListing, { params })).rejects.toMatchObject({
      code: 'listing_locked',
    });
  });

  test('is rejected for anyone but the seller', async () => {
    const params = { id: (await createListing(seller)).id };
    const body = await buildListingBody(otherMember);

    await expect(
      otherMember.call(listingRoutes.updateListing, { params, body }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(otherMember.call(listingRoutes.deleteListing, { params })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('a guest', () => {
  function readAsGuest(id: string) {
    return guest.call(listingRoutes.getListing, { params: { id } });
  }

  test('cannot read a draft', async () => {
    const { id } = await createListing(seller, { status: 'draft' });

    await expect(readAsGuest(id)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot read a deleted listing', async () => {
    const { id } = await createListing(seller);
    await seller.call(listingRoutes.deleteListing, { params: { id } });

    await expect(readAsGuest(id)).rejects.toMatchObject({ status: 404 });
  });

  test("cannot read a suspended member's listing", async () => {
    const member = await createMember(server);
    const { id } = await createListing(member);
    await updateUserRow(server, member.id, { suspended: true });

    await expect(readAsGuest(id)).rejects.toMatchObject({ status: 404 });
  });

  test("receives only the seller's public fields", async () => {
    const listing = await readAsGuest((await createListing(seller)).id);

    expect(Object.keys(listing.seller)).toEqual([
      'id',
      'nickname',
      'type',
      'avatarUrl',
      'ratingGood',
      'ratingBad',
    ]);
  });
});
