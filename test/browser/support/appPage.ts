import type { Language } from '@gareichi/core/i18n/language';
import type { Locator, Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../../app/src/data/storage/storageKeys';
import type { StoredSession } from '../../../app/src/domain/session/sessionStore';
import type { Settings } from '../../../app/src/domain/settings/settings';
import { KEYCHAIN_STORAGE_KEY } from '../../../dev/browser/device/storageKeys';
import type { Member } from '../../support/members';

export interface OpenAppOptions {
  /** Without a member, the app opens as a guest. */
  member?: Pick<Member, 'id' | 'tokens'>;
  /** Defaults to the browser's locale, which is English in tests. */
  language?: Language;
}

/** The screen in view. Covered screens and other tabs stay in the DOM, hidden from roles only. */
export function getActiveScreen(page: Page): Locator {
  return page.locator('[data-testid="screen"]:not([aria-hidden="true"] *)');
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Starts the app at `path`, such as `/proceeds`. Drafts of an earlier start stay on the device. */
export async function loadApp(
  page: Page,
  serverUrl: string,
  path: string,
  { member, language }: OpenAppOptions = {},
): Promise<void> {
  const session: StoredSession | undefined = member && { userId: member.id, ...member.tokens };
  const settings: Settings | undefined = language && { language, theme: 'system' };
  const storedValues: [key: string, value: unknown][] = [
    [KEYCHAIN_STORAGE_KEY, session],
    [STORAGE_KEYS.settings, settings],
    [STORAGE_KEYS.queryCache, undefined],
  ];

  // localStorage is writable only from a page of the same origin.
  await page.goto(`${serverUrl}/health`);
  await page.evaluate(entries => {
    for (const [key, value] of entries) {
      if (value === undefined) {
        localStorage.removeItem(key);
      } else {
        localStorage.setItem(key, JSON.stringify(value));
      }
    }
  }, storedValues);

  await page.goto(`${serverUrl}/app${path}`);
  await getActiveScreen(page).waitFor();
}
