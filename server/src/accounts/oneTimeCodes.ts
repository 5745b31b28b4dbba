import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@gareichi/core/accounts/oneTimeCode';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { Language } from '@gareichi/core/i18n/language';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerConfig, ServerContext } from '../context';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import type { JobDefinition } from '../jobs/jobQueue';
import { buildCodeMail, buildCodeSms, type CodePurpose } from './codeMessages';
import { oneTimeCodes } from './tables';

const MAX_ATTEMPT_COUNT = 5;
const CODE_REQUEST_LIMITS: RateLimit[] = [
  { name: 'code-hourly', maxCount: 5, windowMs: HOUR_MS },
  { name: 'code-daily', maxCount: 15, windowMs: DAY_MS },
];

interface CodeTarget {
  purpose: CodePurpose;
  /** A normalized email address or phone number. */
  destination: string;
}

interface CodeRequest extends CodeTarget {
  language: Language;
}

/** Keyed with the server's secret, because an unkeyed hash of six digits is trivial to reverse. */
function computeKeyedHash({ tokenSecret }: ServerConfig, parts: string[]): string {
  return createHmac('sha256', tokenSecret).update(JSON.stringify(parts)).digest('base64url');
}

/** The job generates the code, so that not even the job queue stores it in plain text. */
export const sendCodeJob: JobDefinition<CodeRequest & { expiresAtMs: number }> = {
  name: 'send-code',
  async run({ config, db, mailer, smsGateway }, { purpose, destination, language, expiresAtMs }) {
    if (expiresAtMs <= Date.now()) {
      return;
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const row = {
      targetHash: computeKeyedHash(config, [purpose, destination]),
      codeHash: computeKeyedHash(config, [purpose, destination, code]),
      attemptCount: 0,
      expiresAt: new Date(expiresAtMs),
    };
    const { rowCount } = await db
      .insert(oneTimeCodes)
      .values(row)
      .onConflictDoUpdate({
        target: oneTimeCodes.targetHash,
        set: row,
        // A retried job must not replace the code of a later request.
        setWhere: lte(oneTimeCodes.expiresAt, row.expiresAt),
      });
    if (rowCount === 0) {
      return;
    }

    if (purpose === 'phone_sign_in') {
      await smsGateway?.sendSms({ to: destination, text: buildCodeSms(code, language) });
    } else {
      await mailer.sendMail({ to: destination, ...buildCodeMail(purpose, code, language) });
    }
  },
};

/** Sends a new code, which replaces the target's previous one. Call it outside any transaction. */
export async function requestCode(
  { db, jobQueue }: ServerContext,
  request: CodeRequest,
): Promise<void> {
  for (const limit of CODE_REQUEST_LIMITS) {
    await enforceRateLimit(db, limit, `${request.purpose} ${request.destination}`);
  }
  await jobQueue.enqueueJob(db, sendCodeJob, {
    ...request,
    expiresAtMs: Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
}

/**
 * Deletes the target's code if it equals `code`, and throws otherwise. Call it outside any
 * transaction. The attempt is counted before the comparison, so concurrent guesses count too.
 */
export async function consumeCode(
  { config, db }: ServerContext,
  { purpose, destination }: CodeTarget,
  code: string,
): Promise<void> {
  const isCurrentCode = and(
    eq(oneTimeCodes.targetHash, computeKeyedHash(config, [purpose, destination])),
    gt(oneTimeCodes.expiresAt, new Date()),
  );
  const [attempt] = await db
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(isCurrentCode)
    .returning();
  if (!attempt) {
    throw new RequestError('invalid_code');
  }
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new RequestError('too_many_code_attempts');
  }

  const codeHash = computeKeyedHash(config, [purpose, destination, code]);
  const { rowCount } = await db
    .delete(oneTimeCodes)
    .where(and(isCurrentCode, eq(oneTimeCodes.codeHash, codeHash)));
  if (rowCount === 0) {
    throw new RequestError('invalid_code');
  }
}
