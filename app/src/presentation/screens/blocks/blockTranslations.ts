import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const blockTranslations = defineTranslations({
  ja: {
    title: 'ブロックした会員',
    block: 'ブロックする',
    unblock: 'ブロック解除',
    unblockMember: '{{nickname}}さんのブロック解除',
    confirmTitle: '{{nickname}}さんをブロックしますか？',
    confirmMessage:
      'お互いの商品の購入とコメントができなくなります。進行中の取引はそのまま続き、相手には通知されません。',
    blocked: '{{nickname}}さんをブロックしました',
    unblocked: '{{nickname}}さんのブロックを解除しました',
    emptyTitle: 'ブロックした会員はいません',
    emptyHint: '相手のプロフィールからブロックできます。',
  },
  en: {
    title: 'Blocked members',
    block: 'Block',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{nickname}}',
    confirmTitle: 'Block {{nickname}}?',
    confirmMessage:
      "Neither of you can then buy or comment on the other's items. Orders in progress go on, and we don't tell them.",
    blocked: 'You blocked {{nickname}}',
    unblocked: 'You unblocked {{nickname}}',
    emptyTitle: 'You have blocked nobody',
    emptyHint: 'You can block a member from their profile.',
  },
});
