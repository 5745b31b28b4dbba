import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Hono } from 'hono';
import type { ServerContext, ServerServices } from './context';
import { connectDatabase, withStartupLock } from './database/connection';
import { FEATURES } from './features';
import { createHttpApp } from './http/createHttpApp';
import { JobQueue } from './jobs/jobQueue';
import { MIGRATIONS_DIRECTORY } from './paths';

export interface GareichiServer {
  app: Hono;
  context: ServerContext;
  /** Waits for running jobs, then closes the database connections. */
  close(): Promise<void>;
}

/** Migrates the database, starts the job workers and returns the HTTP application. */
export async function createServer(services: ServerServices): Promise<GareichiServer> {
  const db = await connectDatabase(services.databaseUrl, services.logger);
  const jobQueue = new JobQueue(services, FEATURES);
  const context: ServerContext = { ...services, db, jobQueue };

  await withStartupLock(db, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await jobQueue.createQueues();
    for (const feature of FEATURES) {
      await feature.initialize?.(context);
    }
  });
  await jobQueue.startWorkers(context);

  return {
    app: createHttpApp(context, FEATURES),
    context,
    async close() {
      await jobQueue.stopWorkers();
      await db.$client.end();
    },
  };
}
