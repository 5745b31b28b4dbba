import { createHash } from 'node:crypto';
import { SECOND_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection';
import type { ScheduledTask } from '../jobs/jobQueue';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

/** Keeps email addresses and phone numbers out of the table. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/** Counts one action by `subject` across all servers. Call it outside any transaction. */
export async function enforceRateLimit(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
      throw new RequestError('rate_limited', { details: { retryAfterSeconds } });
    }
    throw rejection;
  }
}

export async function resetRateLimit(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(db, limit).delete(hashSubject(subject));
}

export const deleteExpiredRateLimitsTask: ScheduledTask = {
  name: 'delete-expired-rate-limits',
  cron: '40 * * * *',
  async run({ db }) {
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
