import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/testServer';
import { getActiveScreen, loadApp, type OpenAppOptions } from './appPage';
import { BROWSER_APP_DIRECTORY } from './browserAppDirectory';
import { CONSOLE_DIRECTORY, loadConsole } from './consolePage';

/** Chromium logs every refusal and dropped request. Only a 500 is a defect. */
const EXPECTED_REQUEST_FAILURE = /^Failed to load resource: (?!.*status of 500)/;

type OpenApp = (path: string, options?: OpenAppOptions) => Promise<Page>;

interface ConsoleMonitor {
  watchContext: (context: BrowserContext) => void;
  /** Lets this test pass although errors that match `pattern` are logged. */
  allowError: (pattern: RegExp) => void;
}

interface TestFixtures {
  consoleMonitor: ConsoleMonitor;
  /** Opens the app on `page`. */
  openApp: OpenApp;
  /** Opens the app on another device, with its own storage. */
  openSecondApp: OpenApp;
  /** Opens the console in a new desktop browser, with its own storage. */
  openConsole: OpenApp;
  /** The screen in view on `page`. */
  activeScreen: Locator;
  resetClock: void;
}

interface WorkerFixtures {
  server: TestServer;
  /** Playwright starts a worker for each value, so a test with its own value has an empty market. */
  serverGroup: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverGroup: ['shared', { scope: 'worker', option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer({
        browserAppDirectory: BROWSER_APP_DIRECTORY,
        consoleDirectory: CONSOLE_DIRECTORY,
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  resetClock: [
    async ({ server }, use) => {
      await use();
      server.clock.moveTo(null);
    },
    { auto: true },
  ],

  consoleMonitor: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowedPatterns = [EXPECTED_REQUEST_FAILURE];

      function watchContext(watchedContext: BrowserContext): void {
        watchedContext.on('weberror', event =>
          errors.push(event.error().stack ?? event.error().message),
        );
        watchedContext.on('console', message => {
          if (message.type() === 'error') {
            errors.push(message.text());
          }
        });
      }

      watchContext(context);
      await use({ watchContext, allowError: pattern => allowedPatterns.push(pattern) });
      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'unexpected console errors').toEqual([]);
    },
    { auto: true },
  ],

  async openApp({ page, server }, use) {
    await use(async (path, options) => {
      await loadApp(page, server.url, path, options);
      return page;
    });
  },

  async openConsole({ browser, consoleMonitor, server }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (path, options) => {
      const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
      contexts.push(context);
      consoleMonitor.watchContext(context);
      const page = await context.newPage();
      await loadConsole(page, server.url, path, options);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async openSecondApp({ browser, consoleMonitor, server }, use) {
    const context = await browser.newContext();
    consoleMonitor.watchContext(context);
    const page = await context.newPage();
    await use(async (path, options) => {
      await loadApp(page, server.url, path, options);
      return page;
    });
    await context.close();
  },

  activeScreen: ({ page }, use) => use(getActiveScreen(page)),
});

export { expect };
