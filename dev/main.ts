import path from 'node:path';
import { exitOnSettingsError } from '@gareichi/server/settingsError';
import { buildBrowserApp } from './browser/buildBrowserApp';
import { buildConsole } from './console/buildConsole';
import { type FrontendDirectories, runDevMarket } from './server/runDevMarket';

const browserAppDirectory = path.resolve('.cache/dev/app');
const consoleDirectory = path.resolve('.cache/dev/console');

async function buildFrontends(): Promise<FrontendDirectories> {
  console.log('Building the app and the console…');
  await Promise.all([buildBrowserApp(browserAppDirectory), buildConsole(consoleDirectory)]);
  return { browserAppDirectory, consoleDirectory };
}

await runDevMarket(buildFrontends).catch(exitOnSettingsError);
