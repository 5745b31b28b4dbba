import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import { lt } from 'drizzle-orm';
import type { ScheduledTask } from '../jobs/jobQueue';
import { oneTimeCodes, sessions } from './tables';
import { REFRESH_TOKEN_LIFETIME_DAYS } from './tokens';

/** Runs on real time, as tokens and codes do. */
export const deleteExpiredCredentialsTask: ScheduledTask = {
  name: 'delete-expired-credentials',
  // 04:20 in Japan.
  cron: '20 19 * * *',
  async run({ db }) {
    const now = new Date();
    const oldestRefresh = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_DAYS * DAY_MS);
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.refreshedAt, oldestRefresh));
  },
};
