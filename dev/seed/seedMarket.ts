import type { DevServer } from '../server/startDevServer';
import { seedListings } from './seedListings';
import { seedMembers, type TestLogin, toTestLogins } from './seedMembers';

/** Fills an empty database through the product's own API, and returns the test logins. */
export async function seedMarket(server: DevServer): Promise<TestLogin[]> {
  const members = await seedMembers(server);
  await seedListings(server, members);
  return toTestLogins(members);
}
