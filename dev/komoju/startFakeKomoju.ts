import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@gareichi/server/context';
import { connectDatabase } from '@gareichi/server/database/connection';
import { createLogger } from '@gareichi/server/logger';
import { PAYMENT_WEBHOOK_PATH } from '@gareichi/server/payments/feature';
import type { KomojuSettings } from '@gareichi/server/payments/komoju/komojuProcessor';
import { DEFAULT_CASH_PAYMENT_CAPS } from '@gareichi/server/settings';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Pool } from 'pg';
import { z } from 'zod';
import { createApiRoutes, FAKE_SECRET_KEY, parseBody } from './apiRoutes';
import { DocumentStore } from './documentStore';
import { FakeKomoju } from './fakeKomoju';
import { createHostedPages } from './hostedPages';
import { FAKE_WEBHOOK_SECRET, WebhookSender } from './webhookSender';

const BASE_PATH = '/dev/komoju';
const API_PATH = `${BASE_PATH}/api/v1`;

const outcomeSchema = z.object({ outcome: z.enum(['paid', 'refused']) });

/** Points the real adapter at the fake that is served at `origin`. */
export function getFakeKomojuSettings(origin: string): KomojuSettings {
  return {
    apiUrl: origin + API_PATH,
    secretKey: FAKE_SECRET_KEY,
    webhookSecret: FAKE_WEBHOOK_SECRET,
    cashCaps: DEFAULT_CASH_PAYMENT_CAPS,
  };
}

interface FakeKomojuOptions {
  pool: Pool;
  clock: Clock;
  /** The origin at which buyers reach the fake's pages. */
  publicUrl: string;
  /** The origin of the Gareichi server that receives the webhooks. */
  serverUrl: string;
}

/** Adds the fake's API and pages, and `POST /dev/payments/{orderId}`, to `app`. */
export async function mountFakeKomoju(
  app: Hono,
  { pool, clock, publicUrl, serverUrl }: FakeKomojuOptions,
): Promise<FakeKomoju> {
  const webhooks = new WebhookSender(serverUrl + PAYMENT_WEBHOOK_PATH);
  const komoju = new FakeKomoju(
    await DocumentStore.open(pool),
    webhooks,
    clock,
    publicUrl + BASE_PATH,
  );

  const routes = new Hono();
  routes.onError((error, c) =>
    error instanceof HTTPException ? error.getResponse() : c.text(String(error), 500),
  );
  routes.route(API_PATH, createApiRoutes(komoju));
  routes.route(BASE_PATH, createHostedPages(komoju));
  routes.post('/dev/payments/:orderId', async c => {
    try {
      const { outcome } = await parseBody(c, outcomeSchema);
      await komoju.settleOrder(c.req.param('orderId'), outcome);
      return c.json({});
    } catch (error) {
      if (!(error instanceof HTTPException)) {
        throw error;
      }
      // This route is Gareichi's, so it answers in the API's error format and not in KOMOJU's.
      const message = `The stand-in processor rejected the outcome with code ${error.message}`;
      return c.json({ code: error.message, message }, error.status);
    }
  });
  app.route('/', routes);
  return komoju;
}

export interface StandaloneKomoju {
  url: string;
  komoju: FakeKomoju;
  /** The settings that point a production server process at this fake. */
  environment: Record<string, string>;
  close: () => Promise<void>;
}

/** Serves the fake on its own port, so that it outlives the server processes that call it. */
export async function startFakeKomoju(options: {
  databaseUrl: string;
  serverUrl: string;
  clock?: Clock;
  port?: number;
}): Promise<StandaloneKomoju> {
  const { databaseUrl, serverUrl, clock = { now: () => new Date() }, port = 0 } = options;
  const app = new Hono();
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer((request, response) => void handleRequest(request, response));
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const { $client: pool } = await connectDatabase(databaseUrl, createLogger('error'));
  const komoju = await mountFakeKomoju(app, { pool, clock, publicUrl: url, serverUrl });
  const { apiUrl, secretKey, webhookSecret } = getFakeKomojuSettings(url);
  return {
    url,
    komoju,
    environment: {
      KOMOJU_API_URL: apiUrl,
      KOMOJU_SECRET_KEY: secretKey,
      KOMOJU_WEBHOOK_SECRET: webhookSecret,
    },
    async close() {
      await komoju.webhooks.waitUntilIdle();
      httpServer.close().closeAllConnections();
      await pool.end();
    },
  };
}
