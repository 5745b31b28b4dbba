import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import type { Language } from '@gareichi/core/i18n/language';
import { formatYen } from '@gareichi/core/money/formatYen';
import { getCurrentDeadline } from '@gareichi/core/orders/orderTransitions';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { notifyUser } from '../notifications/notifyUser';
import {
  type NotificationEvent,
  ORDER_NOTIFICATION_TEMPLATES,
  type TemplateValues,
} from './orderNotificationTemplates';
import { getOrderTotal } from './orderTotal';
import type { OrderRow } from './tables';

function getTemplateValues(order: OrderRow, language: Language): TemplateValues {
  const deadline = getCurrentDeadline(order);
  return {
    item: language === 'ja' ? `「${order.itemName}」` : `“${order.itemName}”`,
    total: formatYen(getOrderTotal(order)),
    net: formatYen(order.sellerNet),
    deadline: deadline ? formatJapanDateTime(deadline, language) : '',
  };
}

export async function notifyOrderEvent(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
  event: NotificationEvent,
): Promise<void> {
  for (const { to, kind, delivery, title, ja, en } of ORDER_NOTIFICATION_TEMPLATES[event]) {
    const body = { ja: ja(getTemplateValues(order, 'ja')), en: en(getTemplateValues(order, 'en')) };
    for (const role of to) {
      const userId = role === 'buyer' ? order.buyerId : order.sellerId;
      await notifyUser(context, tx, {
        userId,
        kind,
        delivery,
        title,
        body,
        target: { type: 'order', orderId: order.id },
      });
    }
  }
}
