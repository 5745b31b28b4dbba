import { expect, test } from 'vitest';
import { createTrade } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();

test.each(['card', 'konbini'] as const)('a %s trade runs to completion', async paymentMethod => {
  const { order } = await createTrade(server, 'completed', { paymentMethod });

  expect(order.timeline.map(event => event.type)).toEqual([
    'purchased',
    'paid',
    'shipped',
    'received',
    'buyer_rated',
  ]);
});
