import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const myPageTranslations = defineTranslations({
  ja: {
    profile: 'プロフィール',
    proceeds: '売上金',
    settings: '設定',
    traderLinks: {
      none: '業者として登録',
      pending: '業者登録を審査中',
      approved: '業者管理画面',
      rejected: '業者登録を再申請',
    },
    suspended: 'アカウントは利用停止中です。出品・購入・コメントはできません。',
    tabs: { listings: '出品', purchases: '購入', likes: 'いいね', savedSearches: '保存した検索' },
    soldFilter: '取引中・売却済み',
    sell: '出品する',
    browse: '商品を見る',
    empty: {
      on_sale: { title: '出品中の商品はありません', hint: '写真を撮って、約2分で出品できます。' },
      draft: { title: '下書きはありません', hint: '出品の途中で保存した内容がここに並びます。' },
      likes: {
        title: 'いいねした商品はありません',
        hint: '気になる商品にいいねすると、ここからすぐに見返せます。',
      },
    },
    guest: {
      title: 'ガレージのパーツを、\n次のライダーへ',
      signUp: '無料で会員登録',
      signIn: 'ログイン',
      benefits: {
        sell: {
          title: '約2分でかんたん出品',
          hint: '出品は無料。販売手数料は売れたときの{{feePercent}}%です。',
        },
        escrow: {
          title: '代金はガレイチがお預かり',
          hint: '取引が完了してから出品者に支払われます。',
        },
        alerts: {
          title: '探しているパーツを通知',
          hint: '保存した条件に合う出品をお知らせします。',
        },
      },
    },
  },
  en: {
    profile: 'Profile',
    proceeds: 'Proceeds',
    settings: 'Settings',
    traderLinks: {
      none: 'Register as trader',
      pending: 'Application pending',
      approved: 'Trader console',
      rejected: 'Reapply as trader',
    },
    suspended: 'Your account is suspended. You cannot list, buy or comment.',
    tabs: {
      listings: 'Listings',
      purchases: 'Purchases',
      likes: 'Likes',
      savedSearches: 'Saved searches',
    },
    soldFilter: 'Sold',
    sell: 'List an item',
    browse: 'Browse items',
    empty: {
      on_sale: {
        title: 'You have nothing for sale',
        hint: 'Take a few photos and list a part in about two minutes.',
      },
      draft: { title: 'No drafts', hint: 'A listing that you save for later waits here.' },
      likes: { title: 'Nothing liked yet', hint: 'Like an item to find it again here.' },
    },
    guest: {
      title: 'From your garage\nto the next rider',
      signUp: 'Sign up',
      signIn: 'Sign in',
      benefits: {
        sell: {
          title: 'List in about two minutes',
          hint: 'Listing is free. The fee is {{feePercent}}% when an item sells.',
        },
        escrow: {
          title: 'Gareichi holds the payment',
          hint: 'The seller is paid once the order completes.',
        },
        alerts: {
          title: 'Hear about the part you need',
          hint: 'Save a search to be told of each new match.',
        },
      },
    },
  },
});
