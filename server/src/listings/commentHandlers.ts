import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, getTableColumns, not, notInArray } from 'drizzle-orm';
import { isBlockedBetween } from '../accounts/blocks';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { blocks, users } from '../accounts/tables';
import { publicUserColumns, toPublicUser } from '../accounts/userMappers';
import type { QueryRunner } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { claimIdempotencyKey } from '../http/idempotency';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { logStaffAction } from '../staff/logStaffAction';
import { notifyOfComment } from './commentNotifications';
import { getPublicListing } from './publicListings';
import { readListing } from './readListing';
import { type CommentRow, comments, listings } from './tables';

export const COMMENT_LIMIT: RateLimit = { name: 'comment', maxCount: 20, windowMs: 10 * MINUTE_MS };

/** Throws `not_found` if the comment does not exist. */
export async function getComment(
  db: QueryRunner,
  commentId: string,
): Promise<CommentRow & { sellerId: string }> {
  const [comment] = await db
    .select({ ...getTableColumns(comments), sellerId: listings.sellerId })
    .from(comments)
    .innerJoin(listings, eq(listings.id, comments.listingId))
    .where(eq(comments.id, commentId));
  if (!comment) {
    throw new RequestError('not_found');
  }
  return comment;
}

function selectBlockedIds(db: QueryRunner, blockerId: string) {
  return db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, blockerId));
}

export const commentHandlers = [
  implementRoute(commentRoutes.listComments, async ({ caller, params, query }, context) => {
    const { db, config } = context;
    const listing = await readListing(context, params.id, caller);
    const page = await fetchPage(
      db
        .select({ ...getTableColumns(comments), author: publicUserColumns })
        .from(comments)
        .innerJoin(users, eq(users.id, comments.userId)),
      {
        where: and(
          eq(comments.listingId, listing.id),
          not(users.suspended),
          caller ? notInArray(comments.userId, selectBlockedIds(db, caller.id)) : undefined,
        ),
        sequenceColumn: comments.sequence,
        page: query,
      },
    );
    return mapPage(page, row => ({ ...row, author: toPublicUser(config, row.author) }));
  }),

  implementRoute(commentRoutes.createComment, async (request, context) => {
    const { caller, params, body, idempotencyKey } = request;
    await enforceRateLimit(context.db, COMMENT_LIMIT, caller.id);
    const comment = await context.db.transaction(async tx => {
      await lockActiveUser(tx, caller.id, 'key share');
      const listing = await getPublicListing(tx, params.id);
      if (await isBlockedBetween(tx, caller.id, listing.sellerId)) {
        throw new RequestError('comment_blocked');
      }
      const fields = { ...body, listingId: listing.id, userId: caller.id };
      const { resourceId, isReplay } = await claimIdempotencyKey(tx, {
        userId: caller.id,
        scope: 'comment',
        key: idempotencyKey,
        body: fields,
      });
      if (!isReplay) {
        await tx
          .insert(comments)
          .values({ ...fields, id: resourceId, createdAt: context.clock.now() });
        await notifyOfComment(context, tx, listing, caller.id);
      }
      return getComment(tx, resourceId);
    });
    return { ...comment, author: toPublicUser(context.config, caller) };
  }),

  implementRoute(commentRoutes.deleteComment, async ({ caller, params }, { db }) => {
    const comment = await getComment(db, params.id);
    if (caller.id !== comment.userId && caller.id !== comment.sellerId) {
      throw new RequestError('forbidden');
    }
    await db.delete(comments).where(eq(comments.id, comment.id));
    return {};
  }),

  implementRoute(commentRoutes.deleteCommentAsStaff, async ({ caller, params, body }, context) => {
    await context.db.transaction(async tx => {
      const { id } = await getComment(tx, params.id);
      await tx.delete(comments).where(eq(comments.id, id));
      await logStaffAction(context, tx, {
        staffId: caller.id,
        action: 'delete_comment',
        targetId: id,
        reason: body.reason,
      });
    });
    return {};
  }),
];
