import { addMilliseconds, DAY_MS, HOUR_MS } from './durations';

// Japan has no daylight saving time, so a fixed offset is exact and needs no time zone data.
const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

/** A calendar date in Japan, as `YYYY-MM-DD`. */
export type JapanDate = string;

export function toJapanDate(instant: Date): JapanDate {
  return addMilliseconds(instant, JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the time of day in Japan, as `HH:mm`. */
export function toJapanTimeOfDay(instant: Date): string {
  return addMilliseconds(instant, JAPAN_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

export function getStartOfJapanDate(date: JapanDate): Date {
  return new Date(`${date}T00:00:00+09:00`);
}

export function addDays(date: JapanDate, dayCount: number): JapanDate {
  return toJapanDate(addMilliseconds(getStartOfJapanDate(date), dayCount * DAY_MS));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(date: JapanDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function isWeekend(date: JapanDate): boolean {
  const dayOfWeek = getDayOfWeek(date);
  return dayOfWeek === 0 || dayOfWeek === 6;
}

export function getNextJapanMidnight(instant: Date): Date {
  return getStartOfJapanDate(addDays(toJapanDate(instant), 1));
}
