import { randomInt } from 'node:crypto';
import { type AuthResult, authRoutes } from '@gareichi/core/api/authRoutes';
import type { OutboxMessage } from '../../dev/server/outbox';
import type { DevServer } from '../../dev/server/startDevServer';
import { createClient } from './members';

/** Returns a random mobile number in E.164 format. */
export function generatePhoneNumber(): string {
  return `+8190${randomInt(10_000_000, 100_000_000)}`;
}

/** Returns the mail or SMS sent to `destination`, oldest first, once pending jobs have run. */
export async function readOutbox(server: DevServer, destination: string): Promise<OutboxMessage[]> {
  await server.context.jobQueue.drainJobs();
  return server.outbox.messages.filter(message => message.to === destination);
}

export async function readLatestCode(server: DevServer, destination: string): Promise<string> {
  const messages = await readOutbox(server, destination);
  const code = messages.flatMap(message => message.text.match(/\d{6}/) ?? []).at(-1);
  if (code === undefined) {
    throw new Error(`The outbox holds no code for destination ${destination}`);
  }
  return code;
}

/** Returns a well-formed code that differs from `code`. */
export function deriveWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Requests a sign-in code for `phone`, in E.164 format, and returns it. */
export async function requestPhoneCode(server: DevServer, phone: string): Promise<string> {
  await createClient(server).call(authRoutes.sendPhoneCode, { body: { phone } });
  return readLatestCode(server, phone);
}

export async function signInByPhone(server: DevServer, phone: string): Promise<AuthResult> {
  const code = await requestPhoneCode(server, phone);
  return createClient(server).call(authRoutes.logIn, { body: { phone, code } });
}
