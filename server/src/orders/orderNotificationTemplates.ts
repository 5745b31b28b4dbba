import type { OrderEventType, OrderRole } from '@gareichi/core/orders/orderOptions';
import type { NewNotification } from '../notifications/notifyUser';

export type NotificationEvent = OrderEventType | 'proceeds_released' | `${OrderRole}_messaged`;

export type TemplateValues = Record<'item' | 'total' | 'net' | 'deadline', string>;

interface Template extends Pick<NewNotification, 'kind' | 'title' | 'delivery'> {
  to: OrderRole[];
  ja: (values: TemplateValues) => string;
  en: (values: TemplateValues) => string;
}

const RATED: Omit<Template, 'to'> = {
  kind: 'order',
  title: { ja: '評価が届きました', en: 'You received a rating' },
  ja: ({ item }) => `${item}の取引相手があなたを評価しました。`,
  en: ({ item }) => `The other party rated you for ${item}.`,
};

const MESSAGED: Omit<Template, 'to'> = {
  kind: 'message',
  title: { ja: '取引メッセージが届きました', en: 'New message' },
  ja: ({ item }) => `${item}の取引相手からメッセージがあります。`,
  en: ({ item }) => `You have a message about ${item}.`,
};

const DISPUTED: Omit<Template, 'to'> = {
  kind: 'order',
  delivery: 'mail',
  title: { ja: '取引を一時停止しました', en: 'Your order is on hold' },
  ja: ({ item }) =>
    `${item}の取引相手から問題の報告がありました。事務局が確認するまでお待ちください。`,
  en: ({ item }) => `The other party reported a problem with ${item}. Our staff will review it.`,
};

export const ORDER_NOTIFICATION_TEMPLATES: Record<NotificationEvent, Template[]> = {
  purchased: [
    {
      to: ['buyer'],
      kind: 'purchase',
      title: { ja: '購入を受け付けました', en: 'Order placed' },
      ja: ({ item, total, deadline }) => `${item}の代金${total}のお支払い期限は${deadline}です。`,
      en: ({ item, total, deadline }) =>
        `Your payment of ${total} for ${item} is due by ${deadline}.`,
    },
    {
      to: ['seller'],
      kind: 'purchase',
      title: { ja: '商品が購入されました', en: 'Your item was bought' },
      ja: ({ item }) => `${item}が購入されました。支払いが完了するまで、発送はお待ちください。`,
      en: ({ item }) => `${item} has a buyer. Wait for the payment before you ship.`,
    },
  ],
  payment_refused: [
    {
      to: ['buyer'],
      kind: 'payment',
      delivery: 'mail',
      title: { ja: 'カード決済ができませんでした', en: 'Your card was refused' },
      ja: ({ item, deadline }) =>
        `${item}は${deadline}までお取り置きします。もう一度お支払いください。`,
      en: ({ item, deadline }) => `We are holding ${item} until ${deadline}. Please try again.`,
    },
  ],
  paid: [
    {
      to: ['buyer'],
      kind: 'payment',
      delivery: 'mail',
      title: { ja: 'お支払いが完了しました', en: 'Payment confirmed' },
      ja: ({ item, total }) => `${item}の代金${total}は、取引完了までガレイチがお預かりします。`,
      en: ({ item, total }) =>
        `Gareichi holds your ${total} for ${item} until the order is completed.`,
    },
    {
      to: ['seller'],
      kind: 'payment',
      delivery: 'mail_or_sms',
      title: { ja: '商品を発送してください', en: 'Paid: please ship your item' },
      ja: ({ item, deadline }) =>
        `${item}の支払いが完了しました。${deadline}までに発送してください。`,
      en: ({ item, deadline }) => `The buyer paid for ${item}. Ship it by ${deadline}.`,
    },
  ],
  expired: [
    {
      to: ['buyer', 'seller'],
      kind: 'payment',
      delivery: 'mail',
      title: { ja: '支払い期限が過ぎました', en: 'The payment deadline passed' },
      ja: ({ item }) =>
        `期限までに支払いがなかったため、${item}の取引をキャンセルし、出品中に戻しました。`,
      en: ({ item }) =>
        `${item} was not paid in time. The order is cancelled and the item is back on sale.`,
    },
  ],
  aborted: [
    {
      to: ['buyer', 'seller'],
      kind: 'order',
      delivery: 'mail',
      title: { ja: '取引がキャンセルされました', en: 'Order cancelled' },
      ja: ({ item }) => `${item}の取引を支払い前にキャンセルし、出品中に戻しました。`,
      en: ({ item }) =>
        `The order for ${item} was cancelled before payment. The item is back on sale.`,
    },
  ],
  shipped: [
    {
      to: ['buyer'],
      kind: 'shipping',
      delivery: 'mail',
      title: { ja: '商品が発送されました', en: 'Your item was shipped' },
      ja: ({ item, deadline }) =>
        `${item}が届いたら受取評価をしてください。${deadline}を過ぎると自動で取引完了になります。`,
      en: ({ item, deadline }) =>
        `Confirm and rate when ${item} arrives. The order completes automatically on ${deadline}.`,
    },
  ],
  cancelled_unshipped: [
    {
      to: ['seller'],
      kind: 'order',
      delivery: 'mail_or_sms',
      title: { ja: '取引がキャンセルされました', en: 'Order cancelled' },
      ja: ({ item }) =>
        `発送期限を過ぎたため、購入者が${item}の取引をキャンセルしました。発送しないでください。商品は下書きに戻りました。`,
      en: ({ item }) =>
        `The buyer cancelled because ${item} was not shipped in time. Do not ship it. It is back in your drafts.`,
    },
  ],
  received: [
    {
      to: ['seller'],
      kind: 'shipping',
      title: { ja: '商品が購入者に届きました', en: 'Your item arrived' },
      ja: ({ item }) => `購入者が${item}を受け取りました。評価が済むと取引完了です。`,
      en: ({ item }) => `The buyer received ${item}. Their rating completes the order.`,
    },
  ],
  buyer_rated: [{ ...RATED, to: ['seller'] }],
  seller_rated: [{ ...RATED, to: ['buyer'] }],
  auto_completed: [
    {
      to: ['buyer'],
      kind: 'order',
      delivery: 'mail',
      title: { ja: '取引が自動で完了しました', en: 'Order completed automatically' },
      ja: ({ item }) => `受取評価の期限を過ぎたため、${item}の代金を出品者に支払いました。`,
      en: ({ item }) =>
        `The time to confirm ${item} ended, so we released your payment to the seller.`,
    },
  ],
  proceeds_released: [
    {
      to: ['seller'],
      kind: 'payment',
      delivery: 'mail',
      title: { ja: '取引が完了しました', en: 'Order completed' },
      ja: ({ item, net }) =>
        `${item}の販売利益${net}を売上金に追加しました。購入者の評価をお願いします。`,
      en: ({ item, net }) => `We added ${net} for ${item} to your proceeds. Please rate the buyer.`,
    },
  ],
  buyer_disputed: [{ ...DISPUTED, to: ['seller'] }],
  seller_disputed: [{ ...DISPUTED, to: ['buyer'] }],
  staff_resumed: [
    {
      to: ['buyer', 'seller'],
      kind: 'order',
      delivery: 'mail',
      title: { ja: '取引を再開しました', en: 'Your order was resumed' },
      ja: ({ item, deadline }) =>
        `事務局が${item}の取引を再開しました。新しい期限は${deadline}です。`,
      en: ({ item, deadline }) =>
        `Our staff resumed the order for ${item}. The new deadline is ${deadline}.`,
    },
  ],
  staff_completed: [
    {
      to: ['buyer'],
      kind: 'order',
      delivery: 'mail',
      title: { ja: '事務局が取引を完了しました', en: 'Our staff completed your order' },
      ja: ({ item }) => `確認の結果、${item}の代金を出品者に支払いました。`,
      en: ({ item }) => `After review, we released your payment for ${item} to the seller.`,
    },
  ],
  staff_cancelled: [
    {
      to: ['buyer', 'seller'],
      kind: 'order',
      delivery: 'mail_or_sms',
      title: { ja: '事務局が取引をキャンセルしました', en: 'Our staff cancelled your order' },
      ja: ({ item }) =>
        `${item}の取引をキャンセルしました。支払い済みの代金は、購入者に全額返金します。`,
      en: ({ item }) =>
        `The order for ${item} is cancelled. The buyer gets back anything they paid.`,
    },
  ],
  buyer_messaged: [{ ...MESSAGED, to: ['seller'] }],
  seller_messaged: [{ ...MESSAGED, to: ['buyer'] }],
};
