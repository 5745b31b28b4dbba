import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { commentRoutes, type ListingComment } from '@gareichi/core/api/commentRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { type Report, reportRoutes, type ReportTarget } from '@gareichi/core/api/reportRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { getOnlyRow } from '@gareichi/server/database/rows';
import { resetRateLimit } from '@gareichi/server/http/rateLimit';
import { COMMENT_LIMIT } from '@gareichi/server/listings/commentHandlers';
import { beforeEach, describe, expect, test } from 'vitest';
import { createListing } from '../../support/listings';
import { createClient, createMember } from '../../support/members';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const guest = createClient(server);
const seller = await createMember(server);
const author = await createMember(server);
const staff = await createMember(server, { isStaff: true });
let listingId: string;

beforeEach(async () => {
  listingId = (await createListing(seller)).id;
  await resetRateLimit(server.context.db, COMMENT_LIMIT, author.id);
});

function postComment(
  member: ApiClient,
  body = 'Does it fit?',
  idempotencyKey?: string,
): Promise<ListingComment> {
  return member.call(commentRoutes.createComment, {
    params: { id: listingId },
    body: { body },
    idempotencyKey,
  });
}

async function listCommentBodies(viewer: ApiClient): Promise<string[]> {
  const { items } = await viewer.call(commentRoutes.listComments, { params: { id: listingId } });
  return items.map(comment => comment.body);
}

async function listNotificationTitles(member: ApiClient): Promise<string[]> {
  const { items } = await member.call(notificationRoutes.listNotifications);
  return items
    .filter(({ target }) => target.type === 'listing' && target.listingId === listingId)
    .map(({ title }) => title);
}

describe('posting', () => {
  test('shows a guest the comments, newest first', async () => {
    await postComment(author, 'Question');
    await postComment(seller, 'Answer');

    expect(await listCommentBodies(guest)).toEqual(['Answer', 'Question']);
  });

  test.each([
    ['Required', ' \n'],
    ['Up to 500 characters', 'あ'.repeat(501)],
  ])('refuses invalid text with "%s"', async (expectedMessage, body) => {
    await expect(postComment(author, body)).rejects.toMatchObject({
      fields: { body: expectedMessage },
    });
  });

  test('stores a retried request once', async () => {
    const idempotencyKey = randomUUID();
    await postComment(author, 'Question', idempotencyKey);
    await postComment(author, 'Question', idempotencyKey);

    expect(await listCommentBodies(guest)).toEqual(['Question']);
  });

  test('is refused to a suspended member', async () => {
    const member = await createMember(server, { suspended: true });

    await expect(postComment(member)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('is rate-limited', async () => {
    await Promise.all(Array.from({ length: COMMENT_LIMIT.maxCount }, () => postComment(author)));

    await expect(postComment(author)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('blocking', () => {
  test("stops comments on the blocker's listings", async () => {
    const member = await createMember(server);
    await seller.call(blockRoutes.blockMember, { params: { id: member.id } });

    await expect(postComment(member)).rejects.toMatchObject({ code: 'comment_blocked' });
  });

  test('hides earlier comments from the blocker only', async () => {
    const blocker = await createMember(server);
    await postComment(author, 'Question');

    await blocker.call(blockRoutes.blockMember, { params: { id: author.id } });

    expect(await listCommentBodies(blocker)).toEqual([]);
    expect(await listCommentBodies(seller)).toEqual(['Question']);
  });
});

describe('notifications', () => {
  test("a member's comment notifies the seller alone", async () => {
    await postComment(author);

    expect(await listNotificationTitles(seller)).toEqual(['New comment on your item']);
    expect(await listNotificationTitles(author)).toEqual([]);
  });

  test("the seller's reply notifies each earlier commenter once", async () => {
    await postComment(author);
    await postComment(author);

    await postComment(seller);

    expect(await listNotificationTitles(author)).toEqual(['The seller replied']);
  });
});

describe('deleting', () => {
  test.each([
    ['author', author],
    ['seller', seller],
  ])('is allowed to the %s', async (_role, member) => {
    const { id } = await postComment(author);

    await member.call(commentRoutes.deleteComment, { params: { id } });

    expect(await listCommentBodies(guest)).toEqual([]);
  });

  test('is refused to another member', async () => {
    const { id } = await postComment(seller);

    await expect(
      author.call(commentRoutes.deleteComment, { params: { id } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('by staff is logged', async () => {
    const { id } = await postComment(author);

    await staff.call(commentRoutes.deleteCommentAsStaff, {
      params: { id },
      body: { reason: 'Spam' },
    });

    expect(await listCommentBodies(guest)).toEqual([]);
    expect(await listStaffActions(server, id)).toMatchObject([
      { action: 'delete_comment', reason: 'Spam' },
    ]);
  });
});

describe('reports', () => {
  async function listOpenReports(targetId: string): Promise<Report[]> {
    const { items } = await staff.call(reportRoutes.listReports, { query: { status: 'open' } });
    return items.filter(report => report.targetId === targetId);
  }

  async function fileReport(reporter: ApiClient, target: ReportTarget): Promise<Report> {
    await reporter.call(reportRoutes.createReport, { body: { ...target, reason: 'other' } });
    return getOnlyRow(await listOpenReports(target.targetId));
  }

  function closeReport(id: string): Promise<unknown> {
    return staff.call(reportRoutes.closeReport, { params: { id }, body: { reason: 'Checked' } });
  }

  test('of a listing name its seller', async () => {
    expect(await fileReport(author, { targetType: 'listing', targetId: listingId })).toMatchObject({
      reporter: { id: author.id },
      reportedMember: { id: seller.id },
      listing: { id: listingId },
    });
  });

  test('of a member have no listing', async () => {
    expect(await fileReport(seller, { targetType: 'member', targetId: author.id })).toMatchObject({
      reportedMember: { id: author.id },
      listing: null,
    });
  });

  test('keep the text of a comment that its author deletes', async () => {
    const { id } = await postComment(author, 'Pay me directly');
    await fileReport(seller, { targetType: 'comment', targetId: id });

    await author.call(commentRoutes.deleteComment, { params: { id } });

    expect(await listOpenReports(id)).toMatchObject([{ commentBody: 'Pay me directly' }]);
  });

  test('are not duplicated by a repeat', async () => {
    const target = { targetType: 'listing', targetId: listingId } as const;
    const { id } = await fileReport(author, target);

    expect(await fileReport(author, target)).toMatchObject({ id });
  });

  test.each(['listing', 'comment', 'member'] as const)(
    'of an unknown %s are refused',
    async targetType => {
      await expect(
        fileReport(author, { targetType, targetId: randomUUID() }),
      ).rejects.toMatchObject({ status: 404 });
    },
  );

  test('leave the open list when staff close them', async () => {
    const { id } = await fileReport(author, { targetType: 'listing', targetId: listingId });

    await closeReport(id);

    expect(await listOpenReports(listingId)).toEqual([]);
  });

  test('are closed and logged only once', async () => {
    const { id } = await fileReport(author, { targetType: 'listing', targetId: listingId });
    await closeReport(id);

    await expect(closeReport(id)).rejects.toMatchObject({ code: 'report_closed' });
    expect(await listStaffActions(server, id)).toMatchObject([
      { action: 'close_report', reason: 'Checked' },
    ]);
  });
});
