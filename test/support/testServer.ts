import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ServerContext } from '@gareichi/server/context';
import { createDirectoryMediaStore } from '@gareichi/server/media/mediaStore';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../../dev/server/startDevServer';
import { createTestDatabase } from './testDatabase';

export type TestServerOptions = Pick<
  DevServerOptions,
  'browserAppDirectory' | 'consoleDirectory' | 'overrideServices'
>;

/** Enough to arrange state, whether the server runs in this process or in another. */
export interface ServerAccess {
  url: string;
  context: Pick<ServerContext, 'db' | 'clock'>;
}

export interface TestServer extends DevServer {
  /** Moves the business clock (`null` is real time) and runs the work that fell due. */
  moveClock: (instant: Date | string | null) => Promise<void>;
}

/** Starts the dev server on a new database and media directory. `close` deletes both. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gareichi-media-'));
  const server = await startDevServer({
    ...options,
    databaseUrl,
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    tokenSecret: randomBytes(32).toString('hex'),
  });

  return {
    ...server,
    async moveClock(instant) {
      server.clock.moveTo(instant === null ? null : new Date(instant));
      await server.context.jobQueue.runDueWork(server.context);
    },
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
