import { formatAge, formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import { expect, test } from 'vitest';

test.each([
  ['ja', '2027年1月1日(金) 00:30'],
  ['en', 'Fri, Jan 1, 2027, 00:30 JST'],
] as const)('formats an instant in Japan time in %s', (language, expected) => {
  expect(formatJapanDateTime(new Date('2026-12-31T15:30:00Z'), language)).toBe(expected);
});

test.each([
  ['2027-03-01T12:05:00Z', 'たった今'],
  ['2027-03-01T11:01:00Z', '59分前'],
  ['2027-03-01T09:00:00Z', '3時間前'],
  ['2027-02-27T12:00:00Z', '2日前'],
  ['2027-01-12T00:00:00Z', '2027年1月12日(火)'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(new Date(instant), new Date('2027-03-01T12:00:00Z'), 'ja')).toBe(expected);
});
