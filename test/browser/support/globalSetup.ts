import { buildBrowserApp } from '../../../dev/browser/buildBrowserApp';
import { BROWSER_APP_DIRECTORY } from './browserAppDirectory';

export default async function buildTestedApps(): Promise<void> {
  await buildBrowserApp(BROWSER_APP_DIRECTORY);
}
