import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { JobQueue } from './jobs/jobQueue';
import type { MediaStore } from './media/mediaStore';
import type { Mailer, SmsGateway } from './notifications/senders';
import type { PaymentProcessor } from './payments/paymentProcessor';
import type { OperatorBank } from './proceeds/operatorBank';

/** Business time: deadlines, the weekday rule and every stored timestamp. */
export interface Clock {
  now(): Date;
}

export interface ServerConfig {
  operatorBank: OperatorBank;
  /** The origin at which clients reach this server, without a trailing slash. */
  publicUrl: string;
  /** Signs tokens. At least 32 characters. */
  tokenSecret: string;
  /** The built console, served at `/console/`. Without it, the server is the API alone. */
  consoleDirectory?: string;
  termsUrl: string;
  privacyUrl: string;
}

/** What an entry point passes to `createServer`. */
export interface ServerServices {
  config: ServerConfig;
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** `null` disables phone sign-in. */
  smsGateway: SmsGateway | null;
  mediaStore: MediaStore;
  paymentProcessor: PaymentProcessor;
}

/** What routes, jobs and scheduled tasks receive. */
export interface ServerContext extends ServerServices {
  db: Database;
  jobQueue: JobQueue;
}
