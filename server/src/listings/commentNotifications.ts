import type { LocalizedText } from '@gareichi/core/i18n/language';
import { and, eq, ne } from 'drizzle-orm';
import { isBlockedBetween } from '../accounts/blocks';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { notifyUser } from '../notifications/notifyUser';
import { comments, type ListingRow } from './tables';

const COMMENT_TITLE: LocalizedText = { ja: 'コメントが届きました', en: 'New comment on your item' };
const REPLY_TITLE: LocalizedText = { ja: '出品者がコメントしました', en: 'The seller replied' };

async function listReplyRecipientIds(tx: Transaction, listing: ListingRow): Promise<string[]> {
  const commenters = await tx
    .selectDistinct({ id: comments.userId })
    .from(comments)
    .where(and(eq(comments.listingId, listing.id), ne(comments.userId, listing.sellerId)));

  const recipientIds: string[] = [];
  for (const { id } of commenters) {
    if (!(await isBlockedBetween(tx, id, listing.sellerId))) {
      recipientIds.push(id);
    }
  }
  return recipientIds;
}

/** Notifies the seller of a member's comment, and the earlier commenters of the seller's reply. */
export async function notifyOfComment(
  context: ServerContext,
  tx: Transaction,
  listing: ListingRow,
  authorId: string,
): Promise<void> {
  const isReply = authorId === listing.sellerId;
  const recipientIds = isReply ? await listReplyRecipientIds(tx, listing) : [listing.sellerId];
  for (const userId of recipientIds) {
    await notifyUser(context, tx, {
      userId,
      kind: 'comment',
      title: isReply ? REPLY_TITLE : COMMENT_TITLE,
      // The comment's text is left out, so that deleting the comment leaves no copy.
      body: { ja: listing.name, en: listing.name },
      target: { type: 'listing', listingId: listing.id },
    });
  }
}
