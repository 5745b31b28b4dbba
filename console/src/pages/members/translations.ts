import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const membersTranslations = defineTranslations({
  ja: {
    title: '会員',
    search: '名前・メールアドレス・携帯電話番号・ID',
    emptyTitle: '該当する会員はいません',
    emptyHint: '検索条件を変えてお試しください。',
    columns: { member: '会員', role: '区分', ratings: '評価（良い／残念）' },
    roles: { private: '個人', trader: '業者', staff: 'スタッフ' },
    orders: '取引を見る',
    suspend: {
      label: '利用停止',
      description:
        '{{nickname}}さんの出品を非表示にし、未払いの購入をキャンセルします。出品・購入・メッセージ・コメントができなくなり、振込は保留されます。',
      done: '利用を停止しました',
    },
    reinstate: {
      label: '停止を解除',
      description: '{{nickname}}さんは再びすべての機能を使えるようになり、出品も表示されます。',
      done: '利用停止を解除しました',
    },
  },
  en: {
    title: 'Members',
    search: 'Name, email, mobile number or ID',
    emptyTitle: 'No members found',
    emptyHint: 'Try another search.',
    columns: { member: 'Member', role: 'Type', ratings: 'Ratings (good / bad)' },
    roles: { private: 'Private', trader: 'Trader', staff: 'Staff' },
    orders: 'View orders',
    suspend: {
      label: 'Suspend',
      description:
        "{{nickname}}'s listings are hidden and unpaid purchases cancelled. They cannot list, buy, message or comment, and their payouts are held.",
      done: 'Member suspended',
    },
    reinstate: {
      label: 'Reinstate',
      description: '{{nickname}} can use everything again, and their listings reappear.',
      done: 'Member reinstated',
    },
  },
});
