import type { Language } from '../i18n/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { getDayOfWeek, type JapanDate, toJapanDate, toJapanTimeOfDay } from './japanTime';

const WEEKDAY_NAMES = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const ENGLISH_MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MAX_RELATIVE_AGE_MS = 30 * DAY_MS;
const AGE_UNITS = [
  { durationMs: DAY_MS, ja: '日前', en: 'd ago' },
  { durationMs: HOUR_MS, ja: '時間前', en: 'h ago' },
  { durationMs: MINUTE_MS, ja: '分前', en: 'm ago' },
];

/** Formats `date` as `2027年1月12日(火)` or `Tue, Jan 12, 2027`. */
export function formatJapanDate(date: JapanDate, language: Language): string {
  const year = date.slice(0, 4);
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8, 10));
  const weekday = WEEKDAY_NAMES[language][getDayOfWeek(date)];
  return language === 'ja'
    ? `${year}年${month}月${day}日(${weekday})`
    : `${weekday}, ${ENGLISH_MONTH_NAMES[month - 1]} ${day}, ${year}`;
}

/** Formats `instant` in Japan time, whatever the device's time zone. */
export function formatJapanDateTime(instant: Date, language: Language): string {
  const date = formatJapanDate(toJapanDate(instant), language);
  const time = toJapanTimeOfDay(instant);
  return language === 'ja' ? `${date} ${time}` : `${date}, ${time} JST`;
}

/** Formats the time since `instant` as `3時間前` or `3h ago`, and as a date after 30 days. */
export function formatAge(instant: Date, now: Date, language: Language): string {
  const ageMs = now.getTime() - instant.getTime();
  if (ageMs > MAX_RELATIVE_AGE_MS) {
    return formatJapanDate(toJapanDate(instant), language);
  }
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) {
    return language === 'ja' ? 'たった今' : 'Just now';
  }
  return `${Math.floor(ageMs / unit.durationMs)}${unit[language]}`;
}
