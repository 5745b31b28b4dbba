import type { NotificationKind, NotificationTarget } from '@gareichi/core/api/notificationRoutes';
import type { LocalizedText } from '@gareichi/core/i18n/language';
import { and, inArray, isNull } from 'drizzle-orm';
import { type UserRow, users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { insertRows } from '../database/insertRows';
import { sendMailJob, sendSmsJob } from './deliveryJobs';
import type { Mail, Sms } from './senders';
import { notifications } from './tables';

export const SENDER_PREFIX: LocalizedText = { ja: '【ガレイチ】', en: '[Gareichi] ' };

/** The kinds whose mail a member cannot turn off in Settings. */
const ALWAYS_DELIVERED_KINDS: NotificationKind[] = ['payout', 'account'];

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** Neither text names another member, so that deleting an account leaves no trace here. */
  title: LocalizedText;
  body: LocalizedText;
  target: NotificationTarget;
  /** Also sends it outside the app. Mail goes only to a verified address; SMS is the fallback. */
  delivery?: 'mail' | 'mail_or_sms';
}

/** Omits deleted members, and keeps the others from being deleted until `tx` ends. */
async function lockRecipients(tx: Transaction, userIds: string[]): Promise<Map<string, UserRow>> {
  const rows = await tx
    .select()
    .from(users)
    .where(and(inArray(users.id, [...new Set(userIds)]), isNull(users.deletedAt)))
    .for('key share');
  return new Map(rows.map(user => [user.id, user]));
}

function buildDelivery(
  user: UserRow,
  { kind, title, body, delivery }: NewNotification,
): { mail?: Mail; sms?: Sms } {
  if (!delivery || (!user.receivesActivityMail && !ALWAYS_DELIVERED_KINDS.includes(kind))) {
    return {};
  }
  const subject = SENDER_PREFIX[user.language] + title[user.language];
  const text = body[user.language];
  if (user.email && user.emailVerifiedAt) {
    return { mail: { to: user.email, subject, text } };
  }
  return delivery === 'mail_or_sms' && user.phone
    ? { sms: { to: user.phone, text: `${subject}\n${text}` } }
    : {};
}

/** Records notifications in `tx`. Nothing is sent unless `tx` commits, or to a deleted member. */
export async function notifyUsers(
  { clock, jobQueue }: ServerContext,
  tx: Transaction,
  newNotifications: NewNotification[],
): Promise<void> {
  const userIds = newNotifications.map(notification => notification.userId);
  const recipientById = await lockRecipients(tx, userIds);
  const createdAt = clock.now();
  const entries = newNotifications.flatMap(notification => {
    const user = recipientById.get(notification.userId);
    const { delivery, ...columns } = notification;
    return user ? [{ row: { ...columns, createdAt }, ...buildDelivery(user, notification) }] : [];
  });

  const rows = entries.map(entry => entry.row);
  const mails = entries.flatMap(entry => entry.mail ?? []);
  const smsMessages = entries.flatMap(entry => entry.sms ?? []);
  await insertRows(tx, notifications, rows);
  await jobQueue.enqueueJobs(tx, sendMailJob, mails);
  await jobQueue.enqueueJobs(tx, sendSmsJob, smsMessages);
}

export function notifyUser(
  context: ServerContext,
  tx: Transaction,
  notification: NewNotification,
): Promise<void> {
  return notifyUsers(context, tx, [notification]);
}
