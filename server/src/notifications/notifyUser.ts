import type { NotificationKind, NotificationTarget } from '@gareichi/core/api/notificationRoutes';
import type { LocalizedText } from '@gareichi/core/i18n/language';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { sendMailJob, sendSmsJob } from './deliveryJobs';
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

/** Records a notification in `tx`. Nothing is sent unless `tx` commits. */
export async function notifyUser(
  { clock, jobQueue }: ServerContext,
  tx: Transaction,
  notification: NewNotification,
): Promise<void> {
  const { delivery, ...columns } = notification;
  await tx.insert(notifications).values({ ...columns, createdAt: clock.now() });
  if (!delivery) {
    return;
  }

  const user = getOnlyRow(await tx.select().from(users).where(eq(users.id, notification.userId)));
  if (!user.receivesActivityMail && !ALWAYS_DELIVERED_KINDS.includes(notification.kind)) {
    return;
  }
  const subject = SENDER_PREFIX[user.language] + notification.title[user.language];
  const text = notification.body[user.language];
  if (user.email && user.emailVerifiedAt) {
    await jobQueue.enqueueJob(tx, sendMailJob, { to: user.email, subject, text });
  } else if (delivery === 'mail_or_sms' && user.phone) {
    await jobQueue.enqueueJob(tx, sendSmsJob, { to: user.phone, text: `${subject}\n${text}` });
  }
}
