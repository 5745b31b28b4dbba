import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectDatabase, type Database } from '@gareichi/server/database/connection';
import { createLogger } from '@gareichi/server/logger';
import type { FakeKomoju } from '../../dev/komoju/fakeKomoju';
import { startFakeKomoju } from '../../dev/komoju/startFakeKomoju';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { DEV_OPERATOR_BANK } from '../../dev/server/devOperatorBank';
import { MovableClock } from '../../dev/server/movableClock';
import { type FakeSmtp, startFakeSmtp } from './fakeSmtp';
import { type ProcessOptions, ServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';

/** What production server processes need around them, all on loopback. */
export interface Deployment extends AsyncDisposable {
  /** Every required setting. Each server takes a free port. */
  environment: Record<string, string>;
  db: Database;
  smtp: FakeSmtp;
  /** Delivers no webhook until `webhooks.url` is set. */
  komoju: FakeKomoju;
  /** The fake processor's clock. */
  clock: MovableClock;
  /** Disposing of the deployment stops the process. */
  startProcess: (options: ProcessOptions) => ServerProcess;
}

export async function createDeployment(): Promise<Deployment> {
  const databaseUrl = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'gareichi-deployment-'));
  const clock = new MovableClock();
  const db = await connectDatabase(databaseUrl, createLogger('error'));
  const smtp = await startFakeSmtp();
  const processor = await startFakeKomoju({ databaseUrl, serverUrl: '', clock });
  const processes: ServerProcess[] = [];

  return {
    environment: {
      ...processor.environment,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      PUBLIC_URL: 'https://market.example',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      TERMS_URL: 'https://market.example/terms',
      PRIVACY_URL: 'https://market.example/privacy',
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      SMTP_URL: smtp.url,
      MAIL_FROM: 'no-reply@market.example',
      BANK_CLIENT_CODE: DEV_OPERATOR_BANK.clientCode,
      BANK_CLIENT_NAME: DEV_OPERATOR_BANK.clientName,
      BANK_CODE: DEV_OPERATOR_BANK.bankCode,
      BANK_BRANCH_CODE: DEV_OPERATOR_BANK.branchCode,
      BANK_ACCOUNT_NO: DEV_OPERATOR_BANK.accountNo,
      // A killed server leaves its partial uploads behind.
      TMPDIR: directory,
    },
    db,
    smtp,
    komoju: processor.komoju,
    clock,
    startProcess(options) {
      const serverProcess = new ServerProcess(options);
      processes.push(serverProcess);
      return serverProcess;
    },
    async [Symbol.asyncDispose]() {
      await Promise.all(processes.map(serverProcess => serverProcess.terminate()));
      await Promise.all([processor.close(), smtp.close(), db.$client.end()]);
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}
