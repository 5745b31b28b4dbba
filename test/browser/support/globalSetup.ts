import { buildBrowserApp } from '../../../dev/browser/buildBrowserApp';
import { buildConsole } from '../../../dev/console/buildConsole';
import { BROWSER_APP_DIRECTORY } from './browserAppDirectory';
import { CONSOLE_DIRECTORY } from './consolePage';

export default async function buildTestedApps(): Promise<void> {
  await buildBrowserApp(BROWSER_APP_DIRECTORY);
  await buildConsole(CONSOLE_DIRECTORY);
}
