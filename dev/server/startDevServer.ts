import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerServices } from '@gareichi/server/context';
import { createServer } from '@gareichi/server/createServer';
import { startListening } from '@gareichi/server/http/serveUntilSignal';
import { createLogger } from '@gareichi/server/logger';
import type { MediaStore } from '@gareichi/server/media/mediaStore';
import { KomojuProcessor } from '@gareichi/server/payments/komoju/komojuProcessor';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { FakeKomoju } from '../komoju/fakeKomoju';
import { getFakeKomojuSettings, mountFakeKomoju } from '../komoju/startFakeKomoju';
import { mountBrowserApp } from './browserAppRoutes';
import { DEV_OPERATOR_BANK } from './devOperatorBank';
import { mountDevRoutes, type StandIns } from './devRoutes';
import { mountLegalPages } from './legalPages';
import { MovableClock } from './movableClock';
import { Outbox } from './outbox';

export interface DevServerOptions {
  databaseUrl: string;
  mediaStore: MediaStore;
  tokenSecret: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
  publicUrl?: string;
  /** The output of `buildBrowserApp`, to serve under `/app/`. */
  browserAppDirectory?: string;
  /** The output of `buildConsole`, to serve under `/console/`. */
  consoleDirectory?: string;
  /** Returns the services that replace the stand-ins in `services`. */
  overrideServices?: (services: ServerServices) => Partial<ServerServices>;
}

export interface DevServer extends StandIns {
  url: string;
  app: Hono;
  context: ServerContext;
  komoju: FakeKomoju;
  close: () => Promise<void>;
}

/** The app preview and the dev pages run scripts and post forms, which the default policy forbids. */
function relaxContentSecurityPolicy(app: Hono): void {
  for (const path of ['/app/*', '/dev/*']) {
    app.use(path, secureHeaders({ contentSecurityPolicy: { frameAncestors: ["'self'"] } }));
  }
}

/** Starts the real server with a stand-in for every outside service, and adds the `/dev` routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, mediaStore, tokenSecret, port = 0, host = '127.0.0.1' } = options;
  // Listening comes first because the server's own URL contains the port.
  const httpServer = createHttpServer();
  await startListening(httpServer, host, port);
  const localUrl = `http://${host}:${(httpServer.address() as AddressInfo).port}`;
  const publicUrl = options.publicUrl ?? localUrl;

  const standIns: StandIns = { clock: new MovableClock(), outbox: new Outbox() };
  const services: ServerServices = {
    config: {
      operatorBank: DEV_OPERATOR_BANK,
      publicUrl,
      tokenSecret,
      consoleDirectory: options.consoleDirectory,
      termsUrl: `${publicUrl}/dev/terms`,
      privacyUrl: `${publicUrl}/dev/privacy`,
    },
    databaseUrl,
    mediaStore,
    logger: createLogger('error'),
    clock: standIns.clock,
    mailer: standIns.outbox,
    smsGateway: standIns.outbox,
    paymentProcessor: new KomojuProcessor(getFakeKomojuSettings(localUrl)),
  };
  const server = await createServer({ ...services, ...options.overrideServices?.(services) });

  relaxContentSecurityPolicy(server.app);
  const komoju = await mountFakeKomoju(server.app, {
    pool: server.context.db.$client,
    clock: standIns.clock,
    publicUrl,
    serverUrl: localUrl,
  });
  mountDevRoutes(server.app, server.context, standIns);
  mountLegalPages(server.app);
  if (options.browserAppDirectory) {
    mountBrowserApp(server.app, options.browserAppDirectory, publicUrl);
  }
  const handleRequest = getRequestListener(server.app.fetch);
  // A request that arrived during start-up has no listener, so its connection is closed.
  httpServer.closeAllConnections();
  httpServer.on('request', (request, response) => void handleRequest(request, response));

  return {
    ...server,
    ...standIns,
    url: localUrl,
    komoju,
    async close() {
      await komoju.webhooks.waitUntilIdle();
      httpServer.close().closeAllConnections();
      await server.close();
    },
  };
}
