import { type Context, Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import type { z } from 'zod';
import type { FakeKomoju } from './fakeKomoju';
import {
  cardRefundSchema,
  cashPaymentRequestSchema,
  cashRefundSchema,
  sessionRequestSchema,
} from './requestSchemas';
import { createApiError } from './resources';

export const FAKE_SECRET_KEY = 'local-secret-key';

interface IdempotencyRecord {
  id: string;
  requestBody: string;
  responseBody: string;
}

export async function parseBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await c.req.json());
  if (!result.success) {
    throw createApiError(422, 'invalid_parameter');
  }
  return result.data;
}

export function createApiRoutes(komoju: FakeKomoju): Hono {
  const api = new Hono();
  api.use(basicAuth({ username: FAKE_SECRET_KEY, password: '' }));

  api.use(async (_c, next) => {
    if (komoju.outage === 'unavailable') {
      throw createApiError(503, 'service_unavailable');
    }
    await komoju.runExclusively(next);
    if (komoju.outage === 'lost_response') {
      throw createApiError(504, 'gateway_timeout');
    }
  });

  api.post('*', async (c, next) => {
    const key = c.req.header('X-KOMOJU-IDEMPOTENCY');
    if (!key) {
      return next();
    }
    const id = `idempotency:${key}`;
    const requestBody = await c.req.text();
    const [record] = await komoju.store.findDocuments<IdempotencyRecord>({ id });
    if (record && record.requestBody !== requestBody) {
      throw createApiError(422, 'idempotency_key_reused');
    }
    if (record) {
      return c.body(record.responseBody, 200, { 'Content-Type': 'application/json' });
    }
    await next();
    if (c.res.ok) {
      const responseBody = await c.res.clone().text();
      await komoju.store.saveDocument<IdempotencyRecord>({ id, requestBody, responseBody });
    }
    return c.res;
  });

  api.post('/sessions', async c =>
    c.json(await komoju.createSession(await parseBody(c, sessionRequestSchema))),
  );
  api.get('/sessions/:id', async c => {
    const session = await komoju.readSession(c.req.param('id'));
    return c.json({ ...session, payment: await komoju.findSessionPayment(session.id) });
  });
  api.post('/sessions/:id/cancel', async c =>
    c.json(await komoju.cancelSession(c.req.param('id'))),
  );

  api.post('/payments', async c =>
    c.json(await komoju.createCashPayment(await parseBody(c, cashPaymentRequestSchema))),
  );
  api.get('/payments/:id', async c => c.json(await komoju.readPayment(c.req.param('id'))));
  api.post('/payments/:id/cancel', async c =>
    c.json(await komoju.cancelPayment(c.req.param('id'))),
  );
  api.post('/payments/:id/refund', async c => {
    const { amount } = await parseBody(c, cardRefundSchema);
    return c.json(await komoju.refundCardPayment(c.req.param('id'), amount));
  });
  api.post('/payments/:id/refund_request', async c => {
    await komoju.requestCashRefund(c.req.param('id'), await parseBody(c, cashRefundSchema));
    return c.body(null);
  });
  return api;
}
