import { createHmac } from 'node:crypto';
import { ALL_ROUTES } from '@gareichi/core/api/allRoutes';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import { rateLimits } from '@gareichi/server/http/tables';
import { PAYMENT_WEBHOOK_PATH } from '@gareichi/server/payments/feature';
import { findOpenAttempt } from '@gareichi/server/payments/syncPayment';
import { expect, test } from 'vitest';
import { FAKE_WEBHOOK_SECRET } from '../../../dev/komoju/webhookSender';
import { createMember } from '../../support/members';
import { createTrade } from '../../support/orders';
import { REPOSITORY_DIRECTORY } from '../../support/release';
import { startSuiteServer } from '../../support/startSuiteServer';
import { createTrader } from '../../support/traders';
import {
  BAD_HEADER_VALUES,
  BAD_JSON_TEXTS,
  BAD_URL_ESCAPES,
  encodeUrlValue,
  generateBadValues,
  listFieldPaths,
  replaceField,
  SEED,
} from './badInput/badValues';
import { applyMutation, listMutations, sampleMutations } from './badInput/mutations';
import { createValidRequest, type TestRequest } from './badInput/validRequests';

// Sending every mutation takes minutes, so `npm test` sends a sample.
const IS_EXHAUSTIVE = process.env.BAD_INPUT === 'all';

// The console's source directory has an index.html, which is all that its handlers need here.
const server = await startSuiteServer({ consoleDirectory: `${REPOSITORY_DIRECTORY}/console` });
const market = {
  server,
  member: await createMember(server),
  trader: await createTrader(server),
  staff: await createMember(server, { isStaff: true }),
};
const badValues = await generateBadValues(SEED);

/** Resets the rate limits when they apply, since they would keep input from the handler. */
async function sendRequest(route: RouteContract, request: TestRequest): Promise<Response> {
  const path = route.path.replace(
    /\{(\w+)\}/g,
    (_match, name: string) => `${request.params[name]}`,
  );
  const query = Object.entries(request.query).map(([name, value]) => `${name}=${value}`);
  const response = await server.app.request(`${path}?${query.join('&')}`, {
    method: route.method,
    headers: request.headers,
    body: request.rawBody ?? JSON.stringify(request.body),
  });
  if (response.status !== 429) {
    return response;
  }
  await server.context.db.delete(rateLimits);
  return sendRequest(route, request);
}

test.each(ALL_ROUTES)('$method $path answers no bad field with a 5xx', async route => {
  const arrangeRequest = async (): Promise<TestRequest> => {
    await server.context.db.delete(rateLimits);
    return createValidRequest(market, route);
  };
  let validRequest = await arrangeRequest();
  const mutations = await listMutations(route, validRequest);

  const failedMutations = [];
  for (const mutation of IS_EXHAUSTIVE ? mutations : sampleMutations(route, mutations)) {
    const response = await sendRequest(route, applyMutation(validRequest, mutation));
    if (response.status >= 500) {
      failedMutations.push(mutation);
    }
    // An accepted write can use up its resource, such as an order that is now shipped.
    if (response.ok && route.method !== 'GET') {
      validRequest = await arrangeRequest();
    }
  }

  expect(failedMutations).toEqual([]);
  // Shows that the mutated field was the only obstacle between each request and its handler.
  const response = await sendRequest(route, validRequest);
  expect(response.ok, await response.text()).toBe(true);
});

test.each([
  '/{}',
  '/health?{}',
  '/ready?{}',
  '/openapi.json?{}',
  '/console/{}',
  '/console/assets/{}',
  '/items/{}',
  '/shops/{}',
  '/media/{}/full.jpg',
  '/media/{}/thumbnail.jpg',
  '/payments/return?session_id={}',
])('GET %s answers no bad URL with a 5xx', async template => {
  for (const value of [...badValues.map(encodeUrlValue), ...BAD_URL_ESCAPES]) {
    const response = await server.app.request(template.replace('{}', value));
    await response.body?.cancel();
    expect(response.status, value).toBeLessThan(500);
  }
});

test.each(['Accept-Language', 'Accept-Encoding', 'Range'])(
  'a bad %s header gives no 5xx',
  async name => {
    for (const value of BAD_HEADER_VALUES) {
      for (const path of ['/dictionary', '/console/', '/items/unknown']) {
        const response = await server.app.request(path, { headers: { [name]: value } });
        await response.body?.cancel();
        expect(response.status, `${path} ${value}`).toBeLessThan(500);
      }
    }
  },
);

test('the webhook answers no correctly signed bad event with a 5xx', async () => {
  const { order } = await createTrade(server, 'awaiting_payment');
  const attempt = await findOpenAttempt(server.context.db, order.id);
  const event = {
    type: 'payment.captured',
    data: { id: attempt?.processorRef, session: null, external_order_num: attempt?.id },
  };
  const badEvents = listFieldPaths(event).flatMap(path =>
    badValues.map(value => String(JSON.stringify(replaceField(event, path, value)))),
  );

  const failedBodies = [];
  for (const body of [...badEvents, ...BAD_JSON_TEXTS]) {
    const signature = createHmac('sha256', FAKE_WEBHOOK_SECRET).update(body).digest('hex');
    const { status } = await server.app.request(PAYMENT_WEBHOOK_PATH, {
      method: 'POST',
      headers: { 'X-Komoju-Signature': signature },
      body,
    });
    if (status >= 500) {
      failedBodies.push(body);
    }
  }
  expect(failedBodies).toEqual([]);
});
