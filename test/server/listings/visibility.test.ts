import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { type OwnListingFilter, sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { getListingSharePath } from '@gareichi/core/listings/listingSharePath';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildListingBody, createListing } from '../../support/listings';
import { createClient, createMember, type Member, updateUserRow } from '../../support/members';
import { createTrade } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const guest = createClient(server);
const viewer = await createMember(server);

const HIDING_ACTIONS: Record<string, (seller: Member, id: string) => Promise<unknown>> = {
  'a draft': async (seller, id) =>
    seller.call(listingRoutes.updateListing, {
      params: { id },
      body: await buildListingBody(seller, { status: 'draft' }),
    }),
  'a removed listing': (seller, id) => seller.call(listingRoutes.deleteListing, { params: { id } }),
  "a suspended member's listing": seller => updateUserRow(server, seller.id, { suspended: true }),
};

function fetchSharePage(listingId: string): Promise<Response> {
  return fetch(server.url + getListingSharePath(listingId));
}

describe.each(Object.entries(HIDING_ACTIONS))('%s', (_description, hideListing) => {
  let seller: Member;
  let params: { id: string };

  beforeAll(async () => {
    seller = await createMember(server);
    params = { id: (await createListing(seller)).id };
    await viewer.call(likeRoutes.likeListing, { params });
    await hideListing(seller, params.id);
  });

  test("is absent from the seller's page", async () => {
    const page = await guest.call(sellerRoutes.listSellerListings, { params: { id: seller.id } });

    expect(page.items).toEqual([]);
  });

  test('is not counted as on sale', async () => {
    const profile = await guest.call(sellerRoutes.getSeller, { params: { id: seller.id } });

    expect(profile.onSaleCount).toBe(0);
  });

  test("is absent from a member's likes", async () => {
    expect((await viewer.call(likeRoutes.listLikedListings)).items).toEqual([]);
  });

  test('has no share page', async () => {
    expect((await fetchSharePage(params.id)).status).toBe(404);
  });

  test('has no readable comments', async () => {
    await expect(guest.call(commentRoutes.listComments, { params })).rejects.toMatchObject({
      code: 'listing_not_found',
    });
  });

  test('takes no comments', async () => {
    await expect(
      viewer.call(commentRoutes.createComment, { params, body: { body: 'Hello' } }),
    ).rejects.toMatchObject({ code: 'listing_not_found' });
  });
});

describe("a member's profile", () => {
  test('has only public fields', async () => {
    const profile = await guest.call(sellerRoutes.getSeller, { params: { id: viewer.id } });

    expect(Object.keys(profile).sort()).toEqual([
      'avatarUrl',
      'createdAt',
      'id',
      'isBlocked',
      'nickname',
      'onSaleCount',
      'ratingBad',
      'ratingGood',
      'type',
    ]);
  });
});

describe("a member's own listings", () => {
  let seller: Member;

  beforeAll(async () => {
    seller = await createMember(server);
    await createListing(seller, { name: 'draft', status: 'draft' });
    await createListing(seller, { name: 'on sale' });
    await createTrade(server, 'awaiting_payment', {
      seller,
      buyer: viewer,
      listing: { name: 'reserved' },
    });
    await createTrade(server, 'paid', { seller, buyer: viewer, listing: { name: 'sold' } });
  });

  test.each<[OwnListingFilter, string[]]>([
    ['draft', ['draft']],
    ['on_sale', ['on sale']],
    ['sold', ['sold', 'reserved']],
  ])('with the status %s are %j', async (status, expectedNames) => {
    const { items } = await seller.call(sellerRoutes.listOwnListings, { query: { status } });

    expect(items.map(listing => listing.name)).toEqual(expectedNames);
  });
});

describe('the share page', () => {
  test('has preview tags', async () => {
    const { id, coverPhoto } = await createListing(viewer, { name: 'Z1 タンク' });

    const page = await (await fetchSharePage(id)).text();

    expect(page).toContain('<meta property="og:title" content="Z1 タンク" />');
    expect(page).toContain(`<meta property="og:image" content="${coverPhoto?.url}" />`);
  });

  test('links into the app', async () => {
    const { id } = await createListing(viewer);

    expect(await (await fetchSharePage(id)).text()).toContain(`href="gareichi://listings/${id}"`);
  });

  test("escapes the seller's text", async () => {
    const { id } = await createListing(viewer, { name: '17" <b>', description: '<b>' });

    const page = await (await fetchSharePage(id)).text();

    expect(page).toContain('content="17&quot; &lt;b&gt;"');
    expect(page).not.toContain('<b>');
  });

  test('answers 404 to a malformed id', async () => {
    expect((await fetchSharePage('123')).status).toBe(404);
  });
});

test("a suspended staff member cannot read a member's draft", async () => {
  const suspendedStaff = await createMember(server, { isStaff: true, suspended: true });
  const { id } = await createListing(viewer, { status: 'draft' });

  const request = suspendedStaff.call(listingRoutes.getListing, { params: { id } });

  await expect(request).rejects.toMatchObject({ code: 'listing_not_found' });
});
