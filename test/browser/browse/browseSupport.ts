import { randomInt } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { createListing, uploadTestPhotos, type ListingBody } from '../../support/listings';
import { createMember } from '../../support/members';
import type { TestServer } from '../../support/testServer';

/** A keyword that no other test's listing has. A worker's tests share one database. */
export function createUniqueKeyword(): string {
  return `lot${randomInt(10_000_000, 100_000_000)}`;
}

/** Publishes `listings` in order, as one new seller, and returns a keyword that finds only them. */
export async function publishListings(
  server: TestServer,
  listings: Partial<ListingBody>[],
): Promise<string> {
  const keyword = createUniqueKeyword();
  const seller = await createMember(server);
  const photoIds = await uploadTestPhotos(seller, 1);
  for (const listing of listings) {
    await createListing(seller, { description: keyword, photoIds, ...listing });
  }
  return keyword;
}

export function getListingCards(page: Page): Locator {
  return page.getByRole('button', { name: /^¥/ });
}

export async function submitKeywords(page: Page, keywords: string): Promise<void> {
  await page.getByRole('searchbox').fill(keywords);
  await page.getByRole('searchbox').press('Enter');
}
