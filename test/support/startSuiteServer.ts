import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts one server for a Vitest file and closes it after the file's last test. */
export async function startSuiteServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
