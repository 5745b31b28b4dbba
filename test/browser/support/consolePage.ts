import path from 'node:path';
import type { Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../../console/src/storageKeys';
import type { OpenAppOptions } from './appPage';

export const CONSOLE_DIRECTORY = path.resolve(import.meta.dirname, '../../../.cache/test-console');

/** Opens the console at `pagePath`, such as `/staff/members`. */
export async function loadConsole(
  page: Page,
  serverUrl: string,
  pagePath: string,
  { member, language = 'en' }: OpenAppOptions = {},
): Promise<void> {
  const storedValues = {
    [STORAGE_KEYS.language]: language,
    ...(member && { [STORAGE_KEYS.tokens]: JSON.stringify(member.tokens) }),
  };
  // localStorage is writable only from a page of the same origin.
  await page.goto(`${serverUrl}/health`);
  await page.evaluate(values => void Object.assign(localStorage, values), storedValues);

  await page.goto(`${serverUrl}/console${pagePath}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
}
