import { createServer } from 'node:http';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { users } from '@gareichi/server/accounts/tables';
import { createLogger } from '@gareichi/server/logger';
import { sendMailJob } from '@gareichi/server/notifications/deliveryJobs';
import { createSmtpMailer } from '@gareichi/server/notifications/senders';
import { KomojuClient } from '@gareichi/server/payments/komoju/komojuClient';
import { processRefundJob } from '@gareichi/server/payments/refunds';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startFakeSmtp } from '../../support/fakeSmtp';
import { listenOnLoopback } from '../../support/listenOnLoopback';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const EMAIL = 'taro.yamada@example.com';

let logLines: string[] = [];
const smtp = await startFakeSmtp();
afterAll(smtp.close);
const server = await startSuiteServer({
  overrideServices: () => ({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
    mailer: createSmtpMailer(smtp.url, 'no-reply@example.com'),
  }),
});
const { db, logger, jobQueue } = server.context;
const member = await createMember(server);

beforeEach(async () => {
  await jobQueue.drainJobs();
  logLines = [];
});

function readLogEntries(): unknown[] {
  return logLines.map((line): unknown => JSON.parse(line));
}

function logError(err: unknown): void {
  logger.error({ err }, 'Failed');
}

test("a request is logged with its route's template, status and reason code", async () => {
  await fetch(`${server.url}/orders/${member.id}`);

  expect(readLogEntries()).toMatchObject([
    { level: 'info', method: 'GET', route: '/orders/:id', status: 401, code: 'unauthenticated' },
  ]);
});

test("a request's URL, token, body and caller are not logged", async () => {
  await fetch(`${server.url}/yamada`);
  await member.call(searchRoutes.searchListings, { query: { q: 'yamada' } });
  await member.call(profileRoutes.updateMe, { body: { nickname: 'yamada' } });

  expect(logLines).toHaveLength(3);
  expect(logLines.join()).not.toMatch(
    new RegExp(['yamada', member.id, member.tokens.accessToken].join('|')),
  );
});

test.each(['/health', '/ready'])('%s is not logged', async path => {
  await fetch(server.url + path);

  expect(logLines).toEqual([]);
});

test('a value that PostgreSQL cannot parse is not logged', async () => {
  await db.select().from(users).where(eq(users.id, EMAIL)).catch(logError);

  expect(readLogEntries()).toMatchObject([{ err: { code: '22P02' } }]);
  expect(logLines.join()).not.toContain(EMAIL);
});

test('a value that violates a constraint is not logged', async () => {
  const { email } = await createMember(server);

  await db.update(users).set({ email }).where(eq(users.id, member.id)).catch(logError);

  expect(logLines.join()).toContain('users_email_unique');
  expect(logLines.join()).not.toContain(email);
});

test('a recipient that the SMTP server rejects is not logged', async () => {
  smtp.isFailing = true;
  onTestFinished(() => void (smtp.isFailing = false));

  await jobQueue.enqueueJob(db, sendMailJob, { to: EMAIL, subject: 'Subject', text: 'Text' });
  await jobQueue.drainJobs();

  expect(logLines.join()).toContain('RCPT TO failed with EENVELOPE (451)');
  expect(logLines.join()).not.toContain(EMAIL);
});

test("the job queue does not store a failed job's query parameters", async () => {
  await jobQueue.enqueueJob(db, processRefundJob, { refundId: EMAIL });
  await jobQueue.drainJobs();

  const { rows } = await db.execute(
    sql`select state, output from pgboss.job where name = ${processRefundJob.name}`,
  );
  expect(rows).toMatchObject([{ state: 'retry' }]);
  expect(JSON.stringify(rows)).not.toContain(EMAIL);
});

test.each([
  [422, JSON.stringify({ error: { code: 'invalid_parameter', message: `${EMAIL} is invalid` } })],
  [200, `${EMAIL} is not JSON`],
])("the text of a processor's %i response is not logged", async (status, body) => {
  const processor = createServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(body),
  );
  onTestFinished(() => processor.close().closeAllConnections());
  const client = new KomojuClient(`http://${await listenOnLoopback(processor)}`, 'secret-key');

  await client.get('payments/1', z.unknown()).catch(logError);

  expect(logLines.join()).toContain('KOMOJU returned');
  expect(logLines.join()).not.toMatch(/taro|secret-key/);
});
