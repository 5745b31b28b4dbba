import { isBankBusinessDay } from '@gareichi/core/calendar/bankCalendar';
import { previewPayout } from '@gareichi/core/payouts/payoutAmount';
import { getDelayUntilServerMidnight, isPayoutOpen } from '@gareichi/core/payouts/payoutWindow';
import { getExpectedTransferDate } from '@gareichi/core/payouts/transferDates';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test('the weekday rule agrees with the time zone database', async () => {
  const weekdayFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Asia/Tokyo',
    weekday: 'short',
  });
  const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2050, 0) });
  await fc.assert(
    fc.asyncProperty(instants, timestamp => {
      const isWeekendInTokyo = ['Sat', 'Sun'].includes(weekdayFormat.format(timestamp));
      expect(isPayoutOpen(new Date(timestamp))).toBe(!isWeekendInTokyo);
    }),
    { seed: 216, numRuns: 1000 },
  );
});

describe('bank calendar', () => {
  test.each([
    ['2027-06-08', 'an ordinary Tuesday', true],
    ['2027-06-12', 'a Saturday', false],
    ['2027-03-22', 'a substitute holiday', false],
    ['2026-09-22', 'a day between two holidays', false],
    ['2029-12-31', 'New Year’s Eve on a Monday', false],
    ['2030-01-02', '2 January on a Wednesday', false],
    ['2030-01-03', '3 January on a Thursday', false],
    ['2030-01-04', '4 January on a Friday', true],
  ])('%s, %s, is a business day: %s', (date, _description, expected) => {
    expect(isBankBusinessDay(date)).toBe(expected);
  });

  test('lead days skip closed days', () => {
    const requestedAt = new Date('2027-04-27T10:00:00+09:00');
    expect(getExpectedTransferDate(requestedAt, requestedAt, 2)).toBe('2027-05-06');
  });

  test('a request that missed its batch is expected in the next one', () => {
    const requestedAt = new Date('2027-06-08T10:00:00+09:00');
    const saturday = new Date('2027-06-12T10:00:00+09:00');
    expect(getExpectedTransferDate(requestedAt, saturday, 0)).toBe('2027-06-14');
  });
});

describe('getDelayUntilServerMidnight', () => {
  const serverTime = new Date('2027-06-11T23:59:00+09:00');

  test.each([
    ['subtracts the age of the reply', 15_000, 45_000],
    ['is 0 once midnight has passed', 90_000, 0],
    ['ignores a device clock that was set back', -172_800_000, 60_000],
  ])('%s', (_name, elapsedMs, expected) => {
    expect(getDelayUntilServerMidnight(serverTime, elapsedMs)).toBe(expected);
  });
});

describe('previewPayout', () => {
  test.each(['10800', '10,800', '１０，８００円', ' ¥10800 '])('prices "%s"', amountText => {
    expect(previewPayout(amountText, 10_800, 'en')).toEqual({
      amounts: { amount: 10_800, fee: 216, net: 10_584 },
    });
  });

  test.each([
    ['216', 'Request at least 217 yen, because the fee is 216 yen'],
    ['10801', 'This is more than your balance'],
    ['500.5', 'Enter a whole number of yen'],
    ['', 'Required'],
  ])('refuses "%s"', (amountText, error) => {
    expect(previewPayout(amountText, 10_800, 'en')).toEqual({ error });
  });
});
