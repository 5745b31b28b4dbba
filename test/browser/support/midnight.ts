import { addMilliseconds } from '@gareichi/core/calendar/durations';
import type { Page } from '@playwright/test';
import type { TestServer } from '../../support/testServer';

// Well under the polling interval, so that only the midnight timer can cause a change.
const TIME_BEFORE_MIDNIGHT_MS = 15_000;

/**
 * Makes the page's first read of its proceeds happen just before `midnight`. Returns a function that
 * advances the server and the page, whose clock must be installed, to that midnight.
 */
export async function prepareMidnight(
  server: TestServer,
  page: Page,
  midnight: string,
): Promise<() => Promise<void>> {
  await page.route(
    `${server.url}/proceeds`,
    route => {
      server.clock.moveTo(addMilliseconds(new Date(midnight), -TIME_BEFORE_MIDNIGHT_MS));
      return route.continue();
    },
    { times: 1 },
  );
  return async () => {
    server.clock.moveTo(new Date(midnight));
    await page.clock.fastForward(TIME_BEFORE_MIDNIGHT_MS);
  };
}
