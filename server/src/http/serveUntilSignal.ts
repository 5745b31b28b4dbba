import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { GareichiServer } from '../createServer';
import { SettingsError } from '../settingsError';

// Longer than the 60 seconds for which proxies commonly reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Covers the request drain and the 30 seconds for which the job queue waits.
const SHUTDOWN_TIMEOUT_MS = 55_000;

function waitForSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because Ctrl-C under npm delivers SIGINT twice.
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function startListening(
  httpServer: Server,
  host: string,
  port: number,
): Promise<void> {
  await once(httpServer.listen(port, host), 'listening').catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new SettingsError(`Cannot listen on ${host}:${port}. Check HOST and PORT (${code}).`);
    },
  );
}

/** Stops accepting connections and waits for the running requests. */
async function drainRequests(httpServer: Server): Promise<void> {
  // close() leaves a busy keep-alive connection open, and would serve further requests on it.
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Serves HTTP until SIGINT or SIGTERM, then finishes the running requests and jobs. */
export async function serveUntilSignal(
  server: GareichiServer,
  { host, port }: { host: string; port: number },
): Promise<void> {
  const { logger } = server.context;
  // Node's own report would print the error's properties, such as query parameters.
  process.on('uncaughtException', err => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });

  const handleRequest = getRequestListener(server.app.fetch);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  const signalReceived = waitForSignal();
  await startListening(httpServer, host, port).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  logger.info({ address: httpServer.address() }, 'Server is listening');

  logger.info({ signal: await signalReceived }, 'Server is stopping');
  setTimeout(() => {
    logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await drainRequests(httpServer);
  await server.close();
  logger.info('Server stopped');
}
