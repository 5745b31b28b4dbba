import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAddress } from '../support/addresses';
import { buildListingBody, createListing } from '../support/listings';
import { createMember } from '../support/members';
import { startSuiteServer } from '../support/startSuiteServer';

// These are requests that a third-party client sends and the typed client never does.
const server = await startSuiteServer();
const member = await createMember(server);
const seller = await createMember(server);

async function postJson(path: string, body: unknown): Promise<unknown> {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.tokens.accessToken}`, 'Accept-Language': 'en' },
    body: JSON.stringify(body),
  });
  return response.json();
}

test('empty query parameters count as absent', async () => {
  const { id } = await createListing(seller);

  const response = await fetch(`${server.url}/listings?q=&category=&sort=&limit=`);

  expect(await response.json()).toMatchObject({ items: [{ id }] });
});

test('an order takes null for its optional fields', async () => {
  const order = await postJson('/orders', {
    listingId: (await createListing(seller)).id,
    addressId: (await createAddress(member)).id,
    paymentMethod: 'konbini',
    payAt: 'lawson',
    payer: null,
    expectedPrice: null,
  });

  expect(order).toMatchObject({ status: 'awaiting_payment', total: 12_108 });
});

test('a login without a password names the missing field', async () => {
  const error = await postJson('/auth/login', { email: member.email });

  expect(error).toMatchObject({ fields: { password: 'Required' } });
});

test('an item name of only invisible characters is refused', async () => {
  const error = await postJson('/listings', await buildListingBody(member, { name: '\u200b' }));

  expect(error).toMatchObject({ fields: { name: 'Required' } });
});

test('the dev clock takes a time without seconds', async () => {
  await postJson('/dev/clock', { now: '2031-01-07T10:00+09:00' });

  expect(server.clock.now().toISOString()).toMatch(/^2031-01-07T01:/);
});

test("a dev payment for an unknown order is refused in the API's error format", async () => {
  const error = await postJson(`/dev/payments/${randomUUID()}`, { outcome: 'paid' });

  expect(error).toMatchObject({ code: 'not_found' });
});
