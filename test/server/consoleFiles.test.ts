import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startSuiteServer } from '../support/startSuiteServer';

const INDEX_HTML = '<!doctype html>';

const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'gareichi-console-'));
await mkdir(path.join(consoleDirectory, 'assets'));
await writeFile(path.join(consoleDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(consoleDirectory, 'assets/index.js'), 'export {};');
afterAll(() => rm(consoleDirectory, { recursive: true }));

const { app } = await startSuiteServer({ consoleDirectory });

test("any page's path returns the uncached index", async () => {
  const response = await app.request('/console/staff/members');
  expect(await response.text()).toBe(INDEX_HTML);
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test("pages may load only the server's own scripts", async () => {
  const response = await app.request('/console/');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
});

test('assets are cached as immutable', async () => {
  const response = await app.request('/console/assets/index.js');
  expect(response.headers.get('Cache-Control')).toContain('immutable');
});

test('a missing asset is a 404 instead of the index', async () => {
  expect((await app.request('/console/assets/old.js')).status).toBe(404);
});
