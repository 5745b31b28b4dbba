import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { ALL_ROUTES } from '@gareichi/core/api/allRoutes';
import { MAX_PHOTO_BYTES } from '@gareichi/core/media/photoLimits';
import { connectDatabase } from '@gareichi/server/database/connection';
import { createHttpApp } from '@gareichi/server/http/createHttpApp';
import { MAX_JSON_BODY_BYTES } from '@gareichi/server/http/mountRoute';
import { PAYMENT_WEBHOOK_PATH } from '@gareichi/server/payments/feature';
import { describe, expect, onTestFinished, test } from 'vitest';
import { uploadPhoto } from '../../../dev/server/memberClients';
import { createListing, createSolidImage } from '../../support/listings';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const member = await createMember(server, { isStaff: true, traderStatus: 'approved' });
const listing = await createListing(member);
const jpeg = await createSolidImage().jpeg().toBuffer();

/** Sends the headers and the start of a multipart body, and leaves the request open. */
function openRequest(method: string, path: string, headers?: object): ClientRequest {
  const openedRequest = request(server.url + path.replace('{id}', listing.id), {
    method,
    headers: {
      Authorization: `Bearer ${member.tokens.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  // Destroying an unanswered request emits an error.
  onTestFinished(() => void openedRequest.on('error', () => undefined).destroy());
  openedRequest.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  return openedRequest;
}

async function waitForStatus(openedRequest: ClientRequest): Promise<number | undefined> {
  const [response] = (await once(openedRequest, 'response')) as [IncomingMessage];
  return response.statusCode;
}

test.each([
  ['/health', 200],
  ['/ready', 503],
])('without a database, %s answers %i', async (path, expectedStatus) => {
  const db = await connectDatabase(server.context.databaseUrl, server.context.logger);
  await db.$client.end();

  const response = await createHttpApp({ ...server.context, db }, []).request(path);

  expect(response.status).toBe(expectedStatus);
});

describe('security headers', () => {
  test.each([
    ['an API response', '/listings'],
    ['an error', '/me'],
    ['a page', `/items/${listing.id}`],
  ])('are set on %s', async (_description, path) => {
    const { headers } = await fetch(server.url + path);

    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
    expect(headers.get('Strict-Transport-Security')).toContain('max-age=');
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  test('let other sites embed a photo', async () => {
    const { headers } = await fetch((await uploadPhoto(member, jpeg)).url);

    expect(headers.get('Cross-Origin-Resource-Policy')).toBe('cross-origin');
  });
});

test.each([
  ['/dictionary', 'gzip, br', 'gzip'],
  ['/dictionary', 'identity', null],
  ['/config', 'gzip, br', null],
])('%s with Accept-Encoding "%s" has the encoding %s', async (path, accepted, expectedEncoding) => {
  const response = await fetch(server.url + path, { headers: { 'Accept-Encoding': accepted } });

  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect(await response.json()).toBeTypeOf('object');
});

describe('an oversized body', () => {
  const routesWithBody = ALL_ROUTES.filter(route => route.body ?? route.upload);

  test.each([...routesWithBody, { method: 'POST', path: PAYMENT_WEBHOOK_PATH }])(
    'to $method $path is rejected by its declared length',
    async ({ method, path }) => {
      const openedRequest = openRequest(method, path, { 'Content-Length': 2 * MAX_PHOTO_BYTES });

      expect(await waitForStatus(openedRequest)).toBe(413);
    },
  );

  test.each([
    ['/auth/login', MAX_JSON_BODY_BYTES],
    [PAYMENT_WEBHOOK_PATH, MAX_JSON_BODY_BYTES],
    ['/media', MAX_PHOTO_BYTES],
  ])('sent to %s in chunks is rejected before it ends', async (path, maxBytes) => {
    const openedRequest = openRequest('POST', path);

    openedRequest.write(Buffer.alloc(maxBytes + 10_000));

    expect(await waitForStatus(openedRequest)).toBe(413);
  });
});

test('a photo of exactly the size limit is accepted', async () => {
  const paddedJpeg = Buffer.concat([jpeg], MAX_PHOTO_BYTES);

  await expect(uploadPhoto(member, paddedJpeg)).resolves.toHaveProperty('url');
});

test('30 stalled uploads do not block another upload', async () => {
  const stalledUploads = Array.from({ length: 30 }, () =>
    openRequest('POST', '/media', { Expect: '100-continue' }),
  );
  await Promise.all(stalledUploads.map(upload => once(upload, 'continue')));

  await expect(uploadPhoto(member, jpeg)).resolves.toHaveProperty('url');
});
