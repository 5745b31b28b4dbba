import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { ListingStatus } from '@gareichi/core/listings/listingOptions';
import { blocks } from '@gareichi/server/accounts/tables';
import { listings } from '@gareichi/server/listings/tables';
import { SAMPLE_SIZE, WINDOW_SIZE } from '@gareichi/server/search/searchStatements';
import { inArray } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildListingBody, createListing, type ListingBody } from '../../support/listings';
import { createClient, createMember, updateUserRow } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';
import {
  publishListings,
  removeAllListings,
  searchNames,
  type SearchParameters,
} from './searchSupport';

const server = await startSuiteServer();
const { db } = server.context;
const seller = await createMember(server);
const guest = createClient(server);

async function setStatus(listingIds: string[], status: ListingStatus): Promise<void> {
  await db.update(listings).set({ status }).where(inArray(listings.id, listingIds));
}

async function readPages(query: SearchParameters, maxPageCount = Infinity): Promise<string[]> {
  const listingIds: string[] = [];
  let cursor: string | null | undefined;
  for (let pageCount = 0; cursor !== null && pageCount < maxPageCount; pageCount += 1) {
    const page = await guest.call(searchRoutes.searchListings, { query: { ...query, cursor } });
    listingIds.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  }
  return listingIds;
}

describe('filters', () => {
  beforeEach(() => removeAllListings(server));

  test.each<[SearchParameters, Partial<ListingBody>, Partial<ListingBody>]>([
    [{ category: 'tyres_wheels' }, { categoryId: 'tyres_wheels' }, { categoryId: 'tools' }],
    [{ condition: 'like_new' }, { condition: 'like_new' }, { condition: 'new' }],
    [{ shippingIncluded: true }, { shippingPayer: 'seller' }, { shippingPayer: 'buyer' }],
    [{ priceMin: 5000 }, { price: 5000 }, { price: 4999 }],
    [{ priceMax: '５，０００円' }, { price: 5000 }, { price: 5001 }],
    [{ priceMin: 301, priceMax: 99_999_999_999 }, { price: 9_999_999 }, { price: 300 }],
    [{ bikeMaker: 'Honda' }, { bikeMaker: 'ホンダ' }, { bikeMaker: 'Yamaha' }],
    [{ bikeMaker: 'Honda' }, { bikeMaker: 'universal' }, { description: 'Honda' }],
    [{ bikeMaker: 'universal' }, { bikeMaker: 'universal' }, { bikeMaker: 'Honda' }],
    [{ bikeModel: 'CB400 SUPER FOUR' }, { bikeModel: 'cb400sf' }, { bikeModel: 'CB400SS' }],
    [{ bikeModel: 'KATANA' }, { bikeModel: 'KATANA' }, { bikeModel: 'GSX400S KATANA' }],
    [{ bikeModel: 'べんりぃcl50' }, { bikeModel: 'ベンリィ CL50' }, { bikeModel: 'CL250' }],
    [
      { yearFrom: 2007, yearTo: 2009 },
      { yearFrom: 1999, yearTo: 2007 },
      { yearFrom: 1999, yearTo: 2006 },
    ],
    [{ yearFrom: 2007, yearTo: 2008 }, { yearFrom: 2008 }, { yearFrom: 2009 }],
    [{ yearFrom: 2020 }, { yearFrom: 2008 }, {}],
    [{ yearTo: 1960 }, { bikeMaker: 'universal' }, { yearFrom: 1961, yearTo: 1970 }],
  ])('%j finds %j but not %j', async (query, matchingFields, otherFields) => {
    await publishListings(server, seller, [
      { name: 'matching', ...matchingFields },
      { name: 'other', ...otherFields },
    ]);

    expect(await searchNames(guest, query)).toEqual(['matching']);
  });

  test('empty values do not filter', async () => {
    await publishListings(server, seller, [{ name: 'タンク', shippingPayer: 'buyer' }]);
    const query = { q: ' ', bikeModel: '', priceMax: '', yearFrom: '', shippingIncluded: false };

    expect(await searchNames(guest, query)).toEqual(['タンク']);
  });

  test('a highest price below every price finds nothing', async () => {
    await publishListings(server, seller, [{ price: 300 }]);

    expect(await searchNames(guest, { priceMax: 0 })).toEqual([]);
  });

  test('a reversed price range names the field', async () => {
    await expect(searchNames(guest, { priceMin: 2000, priceMax: 1000 })).rejects.toMatchObject({
      fields: { priceMax: 'The highest price cannot be below the lowest' },
    });
  });
});

describe.each([
  ['the feed', {}],
  ['a search', { q: 'タンク' }],
])('%s', (_, query) => {
  beforeEach(() => removeAllListings(server));

  test.each(['draft', 'removed'] as const)('omits a listing that became %s', async status => {
    await setStatus(await publishListings(server, seller, ['タンク']), status);

    expect(await searchNames(seller, query)).toEqual([]);
  });

  test('shows a sale at once', async () => {
    await setStatus(await publishListings(server, seller, ['タンク']), 'sold');

    const page = await guest.call(searchRoutes.searchListings, { query });

    expect(page.items).toMatchObject([{ status: 'sold' }]);
  });

  test('omits a reserved listing with onSaleOnly', async () => {
    await setStatus(await publishListings(server, seller, ['赤いタンク']), 'reserved');
    await publishListings(server, seller, ['青いタンク']);

    expect(await searchNames(guest, { ...query, onSaleOnly: true })).toEqual(['青いタンク']);
  });

  test("omits a suspended seller's listing", async () => {
    const suspendedSeller = await createMember(server);
    await publishListings(server, suspendedSeller, ['タンク']);
    await updateUserRow(server, suspendedSeller.id, { suspended: true });

    expect(await searchNames(guest, query)).toEqual([]);
  });

  test("omits a blocked seller's listing only for the member who blocked them", async () => {
    const viewer = await createMember(server);
    await publishListings(server, seller, ['タンク']);
    await db.insert(blocks).values({ blockerId: viewer.id, blockedId: seller.id });

    expect(await searchNames(viewer, query)).toEqual([]);
    expect(await searchNames(guest, query)).toEqual(['タンク']);
  });
});

describe('edits', () => {
  beforeEach(() => removeAllListings(server));

  test('replace the indexed text', async () => {
    const { id } = await createListing(seller, { name: 'タンク' });
    const body = await buildListingBody(seller, { name: 'シート' });
    await seller.call(listingRoutes.updateListing, { params: { id }, body });

    expect(await searchNames(guest, { q: 'タンク' })).toEqual([]);
    expect(await searchNames(guest, { q: 'シート' })).toEqual(['シート']);
  });

  test('put a draft at the top of the feed when it is published', async () => {
    const { id } = await createListing(seller, { name: 'drafted first', status: 'draft' });
    await createListing(seller, { name: 'published first' });
    const body = await buildListingBody(seller, { name: 'drafted first' });
    await seller.call(listingRoutes.updateListing, { params: { id }, body });

    expect(await searchNames(guest, {})).toEqual(['drafted first', 'published first']);
  });
});

describe('paging', () => {
  const prices = [500, 900, 500, 300, 500];
  let listingIds: string[];
  beforeEach(async () => {
    await removeAllListings(server);
    listingIds = await publishListings(
      server,
      seller,
      prices.map(price => ({ price })),
    );
  });

  describe.each<SearchParameters>([{}, { q: 'マフラー' }, { category: 'exhaust' }])(
    'with %j',
    query => {
      test.each([
        ['newest', [4, 3, 2, 1, 0]],
        ['price_asc', [3, 0, 2, 4, 1]],
        ['price_desc', [1, 4, 2, 0, 3]],
      ] as const)('%s returns each listing once, through ties', async (sort, expectedOrder) => {
        expect(await readPages({ ...query, sort, limit: 2 })).toEqual(
          expectedOrder.map(index => listingIds[index]),
        );
      });
    },
  );

  test('a listing published between pages shifts nothing', async () => {
    const firstPage = await guest.call(searchRoutes.searchListings, { query: { limit: 3 } });
    await publishListings(server, seller, ['マフラー']);

    const secondPage = await guest.call(searchRoutes.searchListings, {
      query: { cursor: firstPage.nextCursor ?? '' },
    });

    expect(secondPage.items.map(item => item.id)).toEqual([listingIds[1], listingIds[0]]);
  });

  test("another sort's cursor is refused", async () => {
    const { nextCursor } = await guest.call(searchRoutes.searchListings, { query: { limit: 1 } });

    await expect(
      searchNames(guest, { sort: 'price_asc', cursor: nextCursor ?? '' }),
    ).rejects.toMatchObject({
      code: 'invalid_cursor',
    });
  });
});

describe('matches beyond the scanned window and more numerous than the sample', () => {
  // Each test searches for the group that its sort puts after the other two.
  const prices = Array.from({ length: SAMPLE_SIZE + 50 }, (_, index) => 300 + ((index * 37) % 700));
  let cheapIds: string[];
  let dearIds: string[];
  const sortByPrice = (ids: string[]) =>
    prices
      .map((price, index) => ({ price, id: ids[index] }))
      .sort((first, second) => first.price - second.price)
      .map(({ id }) => id);

  beforeAll(async () => {
    cheapIds = await publishListings(
      server,
      seller,
      prices.map(price => ({ name: 'ボルト', price })),
    );
    dearIds = await publishListings(
      server,
      seller,
      prices.map(price => ({ name: 'エンジン', price: price * 100 })),
    );
    const otherListings = Array.from({ length: WINDOW_SIZE - SAMPLE_SIZE }, () => ({
      price: 5000,
    }));
    await publishListings(server, seller, otherListings);
  });

  test('come newest first', async () => {
    expect(await readPages({ q: 'ボルト' }, 2)).toEqual(cheapIds.toReversed().slice(0, 48));
  });

  test('come cheapest first', async () => {
    expect(await readPages({ q: 'エンジン', sort: 'price_asc' }, 2)).toEqual(
      sortByPrice(dearIds).slice(0, 48),
    );
  });

  test('come dearest first', async () => {
    expect(await readPages({ q: 'ボルト', sort: 'price_desc' }, 2)).toEqual(
      sortByPrice(cheapIds).reverse().slice(0, 48),
    );
  });
});
