import type { Page } from '@playwright/test';

/** Holds the requests that match `urlPattern` until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string): Promise<() => void> {
  let resumeRequests = (): void => {};
  const resumption = new Promise<void>(resolve => {
    resumeRequests = resolve;
  });
  await page.route(urlPattern, async route => {
    await resumption;
    await route.continue();
  });
  return resumeRequests;
}
