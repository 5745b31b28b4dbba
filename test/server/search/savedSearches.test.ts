import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { notificationRoutes, type UserNotification } from '@gareichi/core/api/notificationRoutes';
import { type SavedSearch, type SearchQuery, searchRoutes } from '@gareichi/core/api/searchRoutes';
import { MAX_SAVED_SEARCH_COUNT } from '@gareichi/core/errors/reasons/search';
import { blocks } from '@gareichi/server/accounts/tables';
import { savedSearchMatches } from '@gareichi/server/search/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildListingBody, createListing, type ListingBody } from '../../support/listings';
import { createMember, type Member } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';
import { publishListings, removeAllListings } from './searchSupport';

const server = await startSuiteServer();
const { db, jobQueue } = server.context;
const seller = await createMember(server);
let buyer: Member;
beforeEach(async () => {
  buyer = await createMember(server);
});

function saveSearch(query: SearchQuery): Promise<SavedSearch> {
  return buyer.call(searchRoutes.createSavedSearch, { body: { query } });
}

async function readAlerts(): Promise<UserNotification[]> {
  await jobQueue.drainJobs();
  return (await buyer.call(notificationRoutes.listNotifications, {})).items;
}

async function editListing(id: string, fields: Partial<ListingBody>): Promise<void> {
  await jobQueue.drainJobs();
  const body = await buildListingBody(seller, fields);
  await seller.call(listingRoutes.updateListing, { params: { id }, body });
}

describe('saving', () => {
  test('the same query twice keeps one search', async () => {
    const saved = await saveSearch({ q: 'マフラー', priceMax: 20_000 });
    await saveSearch({ priceMax: 20_000, q: ' マフラー ', bikeModel: '' });

    expect((await buyer.call(searchRoutes.listSavedSearches, {})).items).toEqual([saved]);
  });

  test('a search without criteria is refused', async () => {
    await expect(saveSearch({ sort: 'price_asc' })).rejects.toMatchObject({
      code: 'saved_search_empty',
    });
  });

  test('concurrent saves stop at the limit', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: MAX_SAVED_SEARCH_COUNT + 1 }, (_, index) =>
        saveSearch({ q: `part${index}` }),
      ),
    );

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'saved_search_limit' } },
    ]);
  });

  test("another member's search cannot be read, changed or deleted", async () => {
    const params = { id: (await saveSearch({ q: 'タンク' })).id };

    const results = await Promise.allSettled([
      seller.call(searchRoutes.getSavedSearch, { params }),
      seller.call(searchRoutes.updateSavedSearch, { params, body: { notify: false } }),
      seller.call(searchRoutes.deleteSavedSearch, { params }),
    ]);

    expect(results).toMatchObject(Array(3).fill({ reason: { code: 'not_found' } }));
  });
});

describe('an alert', () => {
  test('names the new listing and opens the saved search', async () => {
    const saved = await saveSearch({ q: 'exhaust' });
    await publishListings(server, seller, ['モリワキ製フルエキ', 'ミラー']);

    expect(await readAlerts()).toMatchObject([
      {
        kind: 'saved_search',
        title: 'New for “exhaust”',
        body: '“モリワキ製フルエキ” was listed.',
        target: { type: 'saved_search', savedSearchId: saved.id },
      },
    ]);
  });

  test('applies the exact prices and years', async () => {
    await saveSearch({ priceMax: 10_000, yearFrom: 2008 });
    await publishListings(server, seller, [
      { name: 'matching', price: 10_000, yearTo: 2008 },
      { name: 'too dear', price: 10_001, yearTo: 2008 },
      { name: 'too old', price: 10_000, yearTo: 2007 },
    ]);

    expect(await readAlerts()).toMatchObject([{ body: '“matching” was listed.' }]);
  });

  test('is sent once for each saved search when 500 listings arrive together', async () => {
    await saveSearch({ q: 'キャリパー' });
    await saveSearch({ q: 'brembo' });
    await publishListings(server, seller, Array<string>(500).fill('ブレンボ キャリパー'));

    expect(await readAlerts()).toMatchObject(
      Array(2).fill({ body: '“ブレンボ キャリパー” and 499 more were listed.' }),
    );
  });

  test('is not repeated when the listing is edited', async () => {
    await saveSearch({ q: 'マフラー' });
    await editListing((await createListing(seller)).id, { price: 9000 });

    expect(await readAlerts()).toHaveLength(1);
  });

  test('follows a price cut that makes the listing match', async () => {
    await saveSearch({ q: 'マフラー', priceMax: 10_000 });
    await editListing((await createListing(seller, { price: 12_000 })).id, { price: 9000 });

    expect(await readAlerts()).toHaveLength(1);
  });

  test('waits until a draft is published', async () => {
    await saveSearch({ q: 'マフラー' });
    const { id } = await createListing(seller, { status: 'draft' });
    expect(await readAlerts()).toHaveLength(0);

    await editListing(id, { status: 'on_sale' });

    expect(await readAlerts()).toHaveLength(1);
  });

  test('uses a synonym that staff added after the search was saved', async () => {
    await saveSearch({ q: 'ツッパリテール' });
    const staff = await createMember(server, { isStaff: true });
    await staff.call(searchRoutes.createTerm, {
      body: { canonical: 'ツッパリテール', synonyms: ['エビテール'], reason: 'Slang' },
    });
    await publishListings(server, seller, ['エビテール']);

    expect(await readAlerts()).toHaveLength(1);
  });
});

describe('no alert is sent', () => {
  test('for an edit to a listing that is older than the search', async () => {
    const { id } = await createListing(seller);
    await saveSearch({ q: 'マフラー' });
    await editListing(id, { description: '美品です' });

    expect(await readAlerts()).toEqual([]);
  });

  test("for the member's own listing", async () => {
    await saveSearch({ q: 'マフラー' });
    await createListing(buyer);

    expect(await readAlerts()).toEqual([]);
  });

  test("for a blocked seller's listing", async () => {
    await saveSearch({ q: 'マフラー' });
    await db.insert(blocks).values({ blockerId: buyer.id, blockedId: seller.id });
    await createListing(seller);

    expect(await readAlerts()).toEqual([]);
  });

  test('once notifications are turned off', async () => {
    const { id } = await saveSearch({ q: 'マフラー' });
    await buyer.call(searchRoutes.updateSavedSearch, { params: { id }, body: { notify: false } });
    await createListing(seller);

    expect(await readAlerts()).toEqual([]);
  });

  test('once the search is deleted', async () => {
    const { id } = await saveSearch({ q: 'マフラー' });
    await buyer.call(searchRoutes.deleteSavedSearch, { params: { id } });
    await createListing(seller);

    expect(await readAlerts()).toEqual([]);
  });
});

test('the scheduled task keeps only the matches of listings that can still be edited', async () => {
  await saveSearch({ q: 'スクリーン' });
  await publishListings(server, seller, ['スクリーン']);
  await jobQueue.drainJobs();
  await removeAllListings(server);
  const [listingId] = await publishListings(server, seller, ['スクリーン']);
  await jobQueue.drainJobs();

  await jobQueue.runDueWork(server.context);

  expect(await db.select().from(savedSearchMatches)).toMatchObject([{ listingId }]);
});
