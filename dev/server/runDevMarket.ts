import { readFile } from 'node:fs/promises';
import { seedMarket } from '../seed/seedMarket';
import type { TestLogin } from '../seed/seedMembers';
import { openDevDatabase } from './devDatabase';
import { readDevSettings } from './devSettings';
import { type DevServerOptions, startDevServer } from './startDevServer';

export type FrontendDirectories = Pick<
  DevServerOptions,
  'browserAppDirectory' | 'consoleDirectory'
>;

function printSummary(url: string, directories: FrontendDirectories, logins: TestLogin[]): void {
  const lines = [
    '\nGareichi is running. Ctrl-C stops it.\n',
    directories.browserAppDirectory && `  App        ${url}/app/`,
    directories.consoleDirectory && `  Console    ${url}/console/`,
    `  API        ${url}/openapi.json`,
    `  Dev tools  ${url}/dev  (clock, payments, mail and SMS)`,
    '\nTest logins\n',
    ...logins.map(
      ({ role, email, password }) => `  ${role.padEnd(11)}${email.padEnd(24)}${password}`,
    ),
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

/** Starts the dev server on the dev database, seeds it once, and prints how to use it. */
export async function runDevMarket(
  buildFrontends?: () => Promise<FrontendDirectories>,
): Promise<void> {
  const settings = readDevSettings();
  const database = await openDevDatabase(settings.DATABASE_URL);
  const directories = (await buildFrontends?.()) ?? {};
  const server = await startDevServer({
    ...directories,
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    mediaStore: database.mediaStore,
    tokenSecret: database.tokenSecret,
  });

  // Hono accepts no routes after its first request, so these precede the seed.
  let { logins } = database;
  server.app.get('/dev/logins', c => c.json({ items: logins ?? [] }));
  server.app.get('/dev', async c =>
    c.html(await readFile(new URL('devPage.html', import.meta.url), 'utf8')),
  );

  if (!logins) {
    console.log('Seeding the market…');
    logins = await seedMarket(server);
    await database.saveLogins(logins);
  }
  printSummary(server.context.config.publicUrl, directories, logins);
}
