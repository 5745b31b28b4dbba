import { once } from 'node:events';
import { glob, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { users } from '@gareichi/server/accounts/tables';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createClient, signUpMember } from '../../../dev/server/memberClients';
import { createDeployment, type Deployment } from '../../support/deployment';
import { listenOnLoopback } from '../../support/listenOnLoopback';
import { createListing } from '../../support/listings';
import { buildRelease, REPOSITORY_DIRECTORY, runCommand } from '../../support/release';
import { waitUntil } from '../../support/waitUntil';

const release = await buildRelease(['server', 'console']);
const deployment = await createDeployment();
afterAll(async () => {
  await deployment[Symbol.asyncDispose]();
  await release[Symbol.asyncDispose]();
});

// Two servers start together on the empty database. The first has its settings only in .env.
const envFilePath = path.join(release.directory, '.env');
const envLines = Object.entries(deployment.environment).map(([name, value]) => `${name}=${value}`);
await writeFile(envFilePath, envLines.join('\n'));
const npmServer = deployment.startProcess({
  command: ['npm', 'start', '--silent', '--no-update-notifier'],
  environment: {},
  workingDirectory: release.directory,
});
const nodeServer = release.startServer(deployment);
const [npmServerUrl, url] = await Promise.all([
  npmServer.waitUntilListening(),
  nodeServer.waitUntilListening(),
]);
await rm(envFilePath);
const initialUserCount = await deployment.db.$count(users);

function waitForMail({ smtp }: Deployment, email: string): Promise<string> {
  return waitUntil('the mail arrives', () => smtp.receivedMails.find(mail => mail.includes(email)));
}

/** Runs the manual's shell block that starts with `command`. */
async function runDocumentedCommands(command: string, { environment }: Deployment): Promise<void> {
  const manual = await readFile(`${REPOSITORY_DIRECTORY}/docs/operations.md`, 'utf8');
  const script = new RegExp(`^${command} [^\`]+`, 'm').exec(manual)?.[0];
  await runCommand('sh', ['-ec', String(script)], {
    cwd: release.directory,
    env: { PATH: process.env.PATH, ...environment },
  });
}

test.each(['server', 'console'])('%s/dist has no source from dev, test or bench', async name => {
  const topDirectories = new Set<string | undefined>();
  for await (const mapPath of glob(`${release.directory}/${name}/dist/**/*.js.map`)) {
    const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
    for (const source of sources) {
      const sourcePath = path.resolve(path.dirname(mapPath), source);
      topDirectories.add(path.relative(REPOSITORY_DIRECTORY, sourcePath).split(path.sep)[0]);
    }
  }
  topDirectories.delete('node_modules');

  expect(topDirectories).toEqual(new Set(['core', name]));
});

describe('on an empty database', () => {
  test('two servers that start together both become ready', async () => {
    expect((await fetch(`${npmServerUrl}/ready`)).status).toBe(200);
    expect((await fetch(`${url}/ready`)).status).toBe(200);
  });

  test('no account exists', () => {
    expect(initialUserCount).toBe(0);
  });

  test('the dictionary is loaded', async () => {
    const seller = await signUpMember({ url });
    const { id } = await createListing(seller, { name: 'マフラー', categoryId: 'other' });

    const { items } = await seller.call(searchRoutes.searchListings, { query: { q: 'muffler' } });

    expect(items.map(item => item.id)).toContain(id);
  });

  test('the console and its script are served', async () => {
    const page = await (await fetch(`${url}/console/`)).text();

    const script = await fetch(`${url}${/<script [^>]*src="(.+?)"/.exec(page)?.[1]}`);

    expect(await script.text()).toContain('ガレイチ');
  });

  test.each(['/dev', '/dev/logins', '/dev/clock', '/app/'])('%s does not exist', async devPath => {
    expect((await fetch(url + devPath)).status).toBe(404);
  });

  test('the staff command makes a confirmed member staff', async () => {
    const member = await signUpMember({ url });
    const { email } = member;
    const code = /Your code: (\d{6})/.exec(await waitForMail(deployment, email))?.[1] ?? '';
    await member.call(profileRoutes.confirmEmail, { body: { email, code } });

    await runCommand('npm', ['run', 'staff', '--', 'grant', email], {
      cwd: release.directory,
      env: { ...process.env, ...deployment.environment },
    });

    await expect(member.call(staffRoutes.listMembers)).resolves.toHaveProperty('items');
  });
});

describe('start-up stops with one line', () => {
  async function expectStartupError(
    overrides: Record<string, string>,
    text: string,
  ): Promise<void> {
    const server = release.startServer(deployment, overrides);
    expect(await server.exitCode).toBe(1);
    expect([...server.stdoutLines, ...server.stderrLines]).toEqual([expect.stringContaining(text)]);
  }

  test('for a missing setting', async () => {
    await expectStartupError({ TOKEN_SECRET: '' }, 'TOKEN_SECRET (not set)');
  });

  test('for an unreachable database', async () => {
    const brokenDatabase = createServer().on('connection', socket => socket.destroy());
    onTestFinished(() => void brokenDatabase.close());
    const address = await listenOnLoopback(brokenDatabase);

    await expectStartupError({ DATABASE_URL: `postgres://user@${address}` }, 'Check DATABASE_URL');
  });

  test('for an unwritable media directory', async () => {
    const belowFile = path.join(release.directory, 'package.json', 'media');

    await expectStartupError({ MEDIA_DIRECTORY: belowFile }, 'Check MEDIA_DIRECTORY');
  });

  test('for a port in use', async () => {
    await expectStartupError({ PORT: new URL(url).port }, 'PORT (EADDRINUSE)');
  });
});

describe('SIGTERM', () => {
  test('sent to npm lets a running request finish', async () => {
    const signUp = request(npmServerUrl + authRoutes.signUp.path, {
      method: 'POST',
      headers: { Expect: '100-continue' },
    });
    await once(signUp, 'continue');

    const exitCode = npmServer.terminate();
    await npmServer.waitForLogEntry('Server is stopping');
    signUp.end(JSON.stringify({ email: 'late@example.com', password: 'correct horse battery' }));

    const [response] = (await once(signUp, 'response')) as [IncomingMessage];
    expect(await json(response)).toHaveProperty('accessToken');
    expect(await exitCode).toBe(0);
  });

  test('lets a running job finish', async () => {
    await using ownDeployment = await createDeployment();
    const server = release.startServer(ownDeployment);
    const serverUrl = await server.waitUntilListening();
    ownDeployment.smtp.acknowledgement = server.waitForLogEntry('Server is stopping');
    await waitForMail(ownDeployment, (await signUpMember({ url: serverUrl })).email);

    await server.terminate();

    const { rows } = await ownDeployment.db.execute(
      sql`select state from pgboss.job where name = 'send-code'`,
    );
    expect(rows).toEqual([{ state: 'completed' }]);
  });
});

test("the manual's backup restores a member's session, listing and photo", async () => {
  const seller = await signUpMember({ url });
  const listing = await createListing(seller, { name: 'バックステップ' });
  await using restored = await createDeployment();

  await runDocumentedCommands('pg_dump', deployment);
  // The dump has the fake processor's schema too.
  await restored.db.execute(sql`drop schema dev cascade`);
  await runDocumentedCommands('pg_restore', restored);

  const restoredUrl = await release.startServer(restored).waitUntilListening();
  const { items } = await createClient({ url: restoredUrl }, seller.tokens).call(
    searchRoutes.searchListings,
    { query: { q: listing.name } },
  );
  expect(items.map(item => item.id)).toEqual([listing.id]);
  expect((await fetch(`${restoredUrl}/media/${listing.photos[0]?.id}/full.jpg`)).status).toBe(200);
});
