import type { LocalizedText } from '@gareichi/core/i18n/language';
import { formatYen } from '@gareichi/core/money/formatYen';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { notifyUser } from '../notifications/notifyUser';
import { orders } from '../orders/tables';
import type { RefundRow } from './tables';

type RefundEvent = 'account_needed' | 'account_rejected' | 'done';

function getRefundTexts(
  item: string,
  amount: string,
): Record<RefundEvent, { title: LocalizedText; body: LocalizedText }> {
  return {
    account_needed: {
      title: { ja: '返金先の口座を登録してください', en: 'Add a bank account for your refund' },
      body: {
        ja: `「${item}」の代金${amount}を返金します。取引画面から返金先の口座を登録してください。`,
        en: `We are refunding ${amount} for “${item}”. Open the order and tell us which bank account to pay.`,
      },
    },
    account_rejected: {
      title: { ja: '返金を振り込めませんでした', en: 'We could not transfer your refund' },
      body: {
        ja: `「${item}」の返金${amount}を振り込めませんでした。取引画面から口座を登録し直してください。`,
        en: `The transfer of ${amount} for “${item}” failed. Open the order and enter your bank account again.`,
      },
    },
    done: {
      title: { ja: '返金が完了しました', en: 'Your refund was sent' },
      body: {
        ja: `「${item}」の代金${amount}を返金しました。`,
        en: `We refunded ${amount} for “${item}”.`,
      },
    },
  };
}

export async function notifyRefund(
  context: ServerContext,
  tx: Transaction,
  refund: RefundRow,
  event: RefundEvent,
): Promise<void> {
  const order = getOnlyRow(await tx.select().from(orders).where(eq(orders.id, refund.orderId)));
  await notifyUser(context, tx, {
    ...getRefundTexts(order.itemName, formatYen(refund.amount))[event],
    userId: order.buyerId,
    kind: 'payment',
    target: { type: 'order', orderId: order.id },
    delivery: 'mail_or_sms',
  });
}
