import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import { configRoutes } from '@gareichi/core/api/configRoutes';
import { createHttpSmsGateway, createSmtpMailer } from '@gareichi/server/notifications/senders';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { signUpMember } from '../../../dev/server/memberClients';
import { startFakeSmtp } from '../../support/fakeSmtp';
import { listenOnLoopback } from '../../support/listenOnLoopback';
import { createClient } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';

const SMS = { to: '+819012345678', text: '【ガレイチ】確認コード' };

/** Starts a gateway that records each request and answers with `status`. */
async function startSmsGateway(status: number): Promise<{ url: string; requests: object[] }> {
  const requests: object[] = [];
  const gateway = createServer((request, response) => {
    void json(request).then(body => {
      requests.push({ authorization: request.headers.authorization, body });
      response.writeHead(status).end();
    });
  });
  onTestFinished(() => gateway.close().closeAllConnections());
  return { url: `http://${await listenOnLoopback(gateway)}`, requests };
}

const smtp = await startFakeSmtp();
afterAll(smtp.close);

const server = await startSuiteServer({
  overrideServices: () => ({
    mailer: createSmtpMailer(smtp.url, 'no-reply@example.com'),
    smsGateway: null,
  }),
});

test('sign-up mails its code through the SMTP server', async () => {
  const { email } = await signUpMember(server);

  await server.context.jobQueue.drainJobs();

  const mail = smtp.receivedMails.find(source => source.includes(`To: ${email}`));
  expect(mail).toContain('From: no-reply@example.com');
  expect(mail).toMatch(/Your code: \d{6}/);
});

test('a server without an SMS gateway does not offer phone sign-in', async () => {
  const guest = createClient(server);

  expect(await guest.call(configRoutes.getConfig)).toMatchObject({ isPhoneSignInAvailable: false });
  await expect(
    guest.call(authRoutes.sendPhoneCode, { body: { phone: SMS.to } }),
  ).rejects.toMatchObject({
    code: 'phone_sign_in_unavailable',
  });
});

describe('the HTTP SMS gateway', () => {
  test('posts the message with the bearer token', async () => {
    const { url, requests } = await startSmsGateway(202);

    await createHttpSmsGateway(url, 'gateway-token').sendSms(SMS);

    expect(requests).toEqual([{ authorization: 'Bearer gateway-token', body: SMS }]);
  });

  test('throws on an error status, so that the job is retried', async () => {
    const { url } = await startSmsGateway(503);

    await expect(createHttpSmsGateway(url).sendSms(SMS)).rejects.toThrow('status 503');
  });
});
