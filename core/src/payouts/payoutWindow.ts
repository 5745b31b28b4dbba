import { SECOND_MS } from '../calendar/durations';
import { getNextJapanMidnight, isWeekend, toJapanDate } from '../calendar/japanTime';

/** How often an open Proceeds screen reads the server's clock again. */
export const PROCEEDS_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The weekday rule: requests are accepted from Monday to Friday in Japan, holidays included. */
export function isPayoutOpen(instant: Date): boolean {
  return !isWeekend(toJapanDate(instant));
}

/** Returns when requests are accepted again, or `null` if they are accepted at `instant`. */
export function getNextPayoutOpening(instant: Date): Date | null {
  if (isPayoutOpen(instant)) {
    return null;
  }
  const midnight = getNextJapanMidnight(instant);
  return getNextPayoutOpening(midnight) ?? midnight;
}

/**
 * Returns how long a client waits for the server's next midnight, `elapsedMs` after it received
 * `serverTime`. The reply's travel time makes the wait slightly long, never short.
 */
export function getDelayUntilServerMidnight(serverTime: Date, elapsedMs: number): number {
  const remainingMs = getNextJapanMidnight(serverTime).getTime() - serverTime.getTime();
  return Math.max(0, remainingMs - Math.max(0, elapsedMs));
}

/** Returns why a client disables its payout button, or `null` if it does not. */
export function getPayoutBlocker(serverNow: Date, isOnline: boolean): 'weekend' | 'offline' | null {
  if (!isPayoutOpen(serverNow)) {
    return 'weekend';
  }
  return isOnline ? null : 'offline';
}
