import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { DAY_MS } from '@gareichi/core/calendar/durations';
import { describe, expect, test } from 'vitest';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { advanceClock } from '../../support/orderChecks';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const seller = await createMember(server);

/** Removes `listing`, and resolves to the HTTP status of its photo `dayCount` days later. */
async function getPhotoStatusAfterRemoval(listing: Listing, dayCount: number): Promise<number> {
  await seller.call(listingRoutes.deleteListing, { params: { id: listing.id } });
  await advanceClock(server, dayCount * DAY_MS);
  return (await fetch(String(listing.coverPhoto?.url), { method: 'HEAD' })).status;
}

describe("a removed listing's photo", () => {
  test('is kept for a week', async () => {
    expect(await getPhotoStatusAfterRemoval(await createListing(seller), 6)).toBe(200);
  });

  test('is deleted after a week', async () => {
    expect(await getPhotoStatusAfterRemoval(await createListing(seller), 8)).toBe(404);
  });

  test('is kept while another listing uses it', async () => {
    const listing = await createListing(seller);
    await createListing(seller, { photoIds: listing.photos.map(photo => photo.id) });

    expect(await getPhotoStatusAfterRemoval(listing, 8)).toBe(200);
  });

  test('is kept while a report about the listing is open', async () => {
    const listing = await createListing(seller);
    const reporter = await createMember(server);
    await reporter.call(reportRoutes.createReport, {
      body: { targetType: 'listing', targetId: listing.id, reason: 'stolen' },
    });

    expect(await getPhotoStatusAfterRemoval(listing, 8)).toBe(200);
  });
});
