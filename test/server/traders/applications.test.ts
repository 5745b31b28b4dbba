import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { traderRoutes } from '@gareichi/core/api/traderRoutes';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createListing, createSolidImage } from '../../support/listings';
import { createClient, createMember, type Member } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';
import {
  applyAsTrader,
  createTrader,
  PDF_BYTES,
  TRADER_DETAILS,
  uploadDocument,
} from '../../support/traders';

const server = await startSuiteServer();
const guest = createClient(server);
const staff = await createMember(server, { isStaff: true });
const member = await createMember(server);

async function createApplicant(): Promise<Member> {
  const applicant = await createMember(server);
  await applyAsTrader(applicant);
  return applicant;
}

function rejectApplication(applicant: Member, reason = 'The licence is blurred'): Promise<unknown> {
  return staff.call(staffRoutes.rejectApplication, {
    params: { id: applicant.id },
    body: { reason },
  });
}

describe('applying', () => {
  test('stores typed numbers in their clean form', async () => {
    const application = await applyAsTrader(await createMember(server), {
      registrationNo: '第３０１２３４５６７８９０号',
      postalCode: '〒１０４－００６１',
      phone: '０３（１２３４）５６７８',
    });
    expect(application).toMatchObject({ ...TRADER_DETAILS, status: 'pending' });
  });

  test.each(['7123456789012', 't1234567890123'])(
    'accepts %s without a commission',
    async registrationNo => {
      const application = await applyAsTrader(await createMember(server), {
        registrationNo,
        licensePrefecture: null,
      });
      expect(application.registrationNo).toBe(registrationNo.toUpperCase());
    },
  );

  test.each([
    ['registrationNo', '12345'],
    ['registrationNo', '8123456789012'],
    ['licensePrefecture', null],
    ['documentIds', []],
  ])('refuses the %s %j', async (field, value) => {
    await expect(applyAsTrader(member, { [field]: value })).rejects.toHaveProperty([
      'fields',
      field,
    ]);
  });

  test("refuses another member's document", async () => {
    const document = await uploadDocument(staff);
    await expect(applyAsTrader(member, { documentIds: [document.id] })).rejects.toMatchObject({
      code: 'document_not_found',
    });
  });

  test('refuses a change while the application is under review', async () => {
    await expect(applyAsTrader(await createApplicant())).rejects.toMatchObject({
      code: 'application_already_submitted',
    });
  });
});

describe('review', () => {
  test("approval puts the trader badge on the member's listings", async () => {
    const listing = await createListing(await createTrader(server));
    expect(listing.seller.type).toBe('trader');
  });

  test('rejection tells the applicant the reason', async () => {
    const applicant = await createApplicant();
    await rejectApplication(applicant, 'The licence has expired');

    const { items } = await applicant.call(notificationRoutes.listNotifications);
    expect(items[0]?.body).toContain('The licence has expired');
    expect(await applicant.call(traderRoutes.getApplication)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'The licence has expired',
    });
  });

  test('a new application replaces a rejected one', async () => {
    const applicant = await createApplicant();
    await rejectApplication(applicant);
    const document = await uploadDocument(applicant);

    expect(await applyAsTrader(applicant, { documentIds: [document.id] })).toMatchObject({
      status: 'pending',
      rejectionReason: null,
      documents: [document],
    });
  });

  test('only one of two concurrent reviews succeeds', async () => {
    const applicant = await createApplicant();
    const results = await Promise.allSettled([
      rejectApplication(applicant),
      rejectApplication(applicant),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('documents', () => {
  test.each([
    ['its owner', member],
    ['staff', staff],
  ])('a document is served to %s', async (_role, viewer) => {
    const { id } = await uploadDocument(member);
    expect(Buffer.from(await viewer.call(traderRoutes.getDocument, { params: { id } }))).toEqual(
      PDF_BYTES,
    );
  });

  test.each([
    ['another member', {}],
    ['suspended staff', { isStaff: true, suspended: true }],
  ])('a document is hidden from %s', async (_role, columns) => {
    const { id } = await uploadDocument(member);
    const viewer = await createMember(server, columns);
    await expect(viewer.call(traderRoutes.getDocument, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a photo loses its metadata', async () => {
    const jpeg = await createSolidImage()
      .withExif({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer();
    const { id } = await uploadDocument(member, jpeg, 'licence.jpeg');
    const storedBytes = await member.call(traderRoutes.getDocument, { params: { id } });
    expect((await sharp(storedBytes).metadata()).exif).toBeUndefined();
  });

  test('a file is judged by its content, not its name', async () => {
    await expect(
      uploadDocument(member, Buffer.from('<html></html>'), 'licence.pdf'),
    ).rejects.toMatchObject({ code: 'document_unsupported' });
  });

  test('only documents outside any application are deleted after a week', async () => {
    const applicant = await createMember(server);
    const [submitted, unsubmitted] = [
      await uploadDocument(applicant),
      await uploadDocument(applicant),
    ];
    await applyAsTrader(applicant, { documentIds: [submitted.id] });

    await server.moveClock(addMilliseconds(server.clock.now(), 8 * DAY_MS));

    const { mediaStore } = server.context;
    await expect.poll(() => mediaStore.readFile(`documents/${unsubmitted.id}`)).toBeNull();
    expect(await mediaStore.readFile(`documents/${submitted.id}`)).toEqual(PDF_BYTES);
  });
});

describe('disclosure', () => {
  test("a guest reads an approved trader's details and nothing else", async () => {
    const { id } = await createTrader(server);
    expect(await guest.call(traderRoutes.getDisclosure, { params: { id } })).toEqual({
      ...TRADER_DETAILS,
      line2: null,
      pageUrl: `${server.url}/shops/${id}`,
    });
  });

  test("an applicant's details are not public", async () => {
    const { id } = await createApplicant();
    await expect(guest.call(traderRoutes.getDisclosure, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    expect((await server.app.request(`/shops/${id}`)).status).toBe(404);
  });

  test('the public page shows the licence', async () => {
    const { id } = await createTrader(server);
    const response = await server.app.request(`/shops/${id}`);
    expect(await response.text()).toContain('東京都公安委員会 第301234567890号');
  });

  test('the public page escapes markup', async () => {
    const { id } = await createTrader(server, { businessName: '<b>Moto & Co</b>' });
    const response = await server.app.request(`/shops/${id}`);
    expect(await response.text()).toContain('<h1>&lt;b&gt;Moto &amp; Co&lt;/b&gt;</h1>');
  });

  test('a trader can change contact details but not the reviewed name', async () => {
    const trader = await createTrader(server);
    const body = { ...TRADER_DETAILS, phone: '06-6123-4567', businessName: 'Another name' };
    await trader.call(traderRoutes.updateContact, { body });

    expect(
      await guest.call(traderRoutes.getDisclosure, { params: { id: trader.id } }),
    ).toMatchObject({ phone: '0661234567', businessName: TRADER_DETAILS.businessName });
  });
});

describe('the listing table', async () => {
  const trader = await createTrader(server);
  const caliper = await createListing(trader, { name: 'キャリパー 100%', partNumber: '45150-MFM' });
  const draft = await createListing(trader, { status: 'draft' });
  await createListing(member, { name: 'キャリパー' });

  test.each([
    [{}, [draft.id, caliper.id]],
    [{ q: 'ｷｬﾘﾊﾟｰ　ｍｆｍ' }, [caliper.id]],
    [{ q: '%' }, [caliper.id]],
    [{ status: 'draft' as const }, [draft.id]],
  ])("the query %j finds the trader's own matches", async (query, expectedIds) => {
    const { items } = await trader.call(traderRoutes.listListings, { query });
    expect(items.map(item => item.id)).toEqual(expectedIds);
  });
});
