import { MAX_UNPAID_ORDER_COUNT } from '../../orders/orderRules';
import type { ReasonTable } from '../reasonDefinition';

export const orderReasons = {
  just_sold: { status: 409, ja: 'この商品はたった今売り切れました', en: 'This item was just sold' },
  price_changed: {
    status: 409,
    ja: '価格が変更されました。新しい価格をご確認ください',
    en: 'The price has changed. Please check the new price',
  },
  own_listing: {
    status: 403,
    ja: '自分が出品した商品は購入できません',
    en: 'You cannot buy your own item',
  },
  purchase_blocked: {
    status: 403,
    ja: 'この出品者の商品は購入できません',
    en: 'You cannot buy from this seller',
  },
  address_not_found: {
    status: 404,
    ja: 'お届け先が見つかりません。選び直してください',
    en: 'We could not find that address. Choose another',
  },
  too_many_unpaid_orders: {
    status: 409,
    ja: `支払い待ちの取引は${MAX_UNPAID_ORDER_COUNT}件までです。先にお支払いを済ませてください`,
    en: `You can have up to ${MAX_UNPAID_ORDER_COUNT} unpaid orders. Pay for one first`,
  },
  payment_cap_exceeded: {
    status: 422,
    ja: 'この支払い方法の上限額を超えています',
    en: 'The total exceeds the limit of this payment method',
  },
  payment_unavailable: {
    status: 503,
    ja: 'ただいま決済を利用できません。しばらくしてからもう一度お試しください',
    en: 'Payments are unavailable right now. Please try again shortly',
  },
  invalid_signature: {
    status: 401,
    ja: '署名が正しくありません',
    en: 'The signature is not valid',
  },
  order_not_found: {
    status: 404,
    ja: 'この取引は見つかりませんでした',
    en: 'We could not find this order',
  },
  order_action_unavailable: {
    status: 409,
    ja: '現在の取引状況では、この操作はできません',
    en: 'This cannot be done at this stage of the order',
  },
  order_disputed: {
    status: 409,
    ja: '事務局が確認中のため、この操作はできません',
    en: 'This order is on hold while our staff review it',
  },
  messages_closed: {
    status: 403,
    ja: 'この取引にはメッセージを送信できません',
    en: 'Messages are closed for this order',
  },
  refund_account_not_needed: {
    status: 409,
    ja: '返金先口座の登録が必要な返金はありません',
    en: 'No refund is waiting for a bank account',
  },
  refund_not_settleable: {
    status: 409,
    ja: '手動返金を記録できるのは、返金先口座の登録を待っている返金だけです',
    en: 'Only a refund that is waiting for a bank account can be recorded as paid manually',
  },
  refund_not_failed: {
    status: 409,
    ja: '再実行できるのは失敗した返金だけです',
    en: 'Only a failed refund can be retried',
  },
} as const satisfies ReasonTable;
