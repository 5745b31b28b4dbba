import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import type { Member } from '../../support/members';
import { createFundedSeller, getProceeds, requestPayout } from '../../support/proceeds';
import { startTestServer, type TestServer } from '../../support/testServer';

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('a server in %s', timeZone => {
  let frozenTime = new Date();
  let server: TestServer;
  let seller: Member;

  function freezeClock(japanTime: string): void {
    frozenTime = new Date(`${japanTime}+09:00`);
  }

  beforeAll(async () => {
    vi.stubEnv('TZ', timeZone);
    server = await startTestServer({
      overrideServices({ databaseUrl }) {
        const url = new URL(databaseUrl);
        url.searchParams.set('options', `--timezone=${timeZone}`);
        return { databaseUrl: url.href, clock: { now: () => frozenTime } };
      },
    });
    seller = await createFundedSeller(server);
  });

  afterAll(async () => {
    vi.unstubAllEnvs();
    await server.close();
  });

  test('runs its process and its database sessions in that zone', async () => {
    const { rows } = await server.context.db.execute(sql`show timezone`);

    expect(rows).toEqual([{ TimeZone: timeZone }]);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  test.each([
    ['the last millisecond of Friday', '2027-06-11T23:59:59.999', '2027-06-14'],
    ['the first millisecond of Monday', '2027-06-14T00:00:00.000', '2027-06-15'],
    ['the eve of Showa Day', '2027-04-28T23:30:00', '2027-04-30'],
    ['the Friday of Golden Week', '2027-04-30T00:30:00', '2027-05-06'],
    ['a Monday holiday of Golden Week', '2027-05-03T00:30:00', '2027-05-06'],
    ['30 December', '2026-12-30T12:00:00', '2027-01-04'],
    ['New Year’s Day on a Monday', '2029-01-01T00:00:00', '2029-01-04'],
  ])('accepts a request on %s', async (_name, japanTime, transferDate) => {
    freezeClock(japanTime);

    expect(await getProceeds(seller)).toMatchObject({
      payoutOpen: true,
      expectedTransferDate: transferDate,
    });
    expect(await requestPayout(seller, 300)).toMatchObject({
      requestedAt: frozenTime.toISOString(),
      transferDate,
    });
  });

  test.each([
    ['the first millisecond of Saturday', '2027-06-12T00:00:00.000'],
    ['the last millisecond of Sunday', '2027-06-13T23:59:59.999'],
  ])('refuses a request on %s', async (_name, japanTime) => {
    const nextOpeningAt = '2027-06-13T15:00:00.000Z';
    freezeClock(japanTime);

    expect(await getProceeds(seller)).toMatchObject({ payoutOpen: false, nextOpeningAt });
    await expect(requestPayout(seller, 300)).rejects.toMatchObject({
      status: 403,
      body: {
        code: 'payout_weekend',
        message: 'Payout requests are accepted on weekdays only',
        nextOpeningAt,
      },
    });
  });

  test('the database refuses a request time on Saturday', async () => {
    freezeClock('2027-06-11T23:59:59.999');
    const { id } = await requestPayout(seller, 300);

    const update = server.context.db.execute(
      sql`update payouts set requested_at = requested_at + interval '1 millisecond' where id = ${id}`,
    );

    await expect(update).rejects.toMatchObject({ cause: { constraint: 'payouts_weekday_check' } });
  });
});
