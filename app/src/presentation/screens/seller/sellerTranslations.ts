import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const sellerTranslations = defineTranslations({
  ja: {
    title: '会員プロフィール',
    more: 'その他の操作',
    report: 'この会員を通報する',
    blocked: 'この会員をブロックしています。',
    joined: '{{year}}年から利用',
    tabs: { listings: '商品', ratings: '評価', disclosure: '事業者情報' },
    raterRoles: { buyer: '購入者', seller: '出品者' },
    noListingsTitle: '出品中の商品はありません',
    noListingsHint: 'この会員が出品すると、ここに表示されます。',
    noRatingsHint: '取引相手からの評価がここに表示されます。',
  },
  en: {
    title: 'Member profile',
    more: 'More actions',
    report: 'Report this member',
    blocked: 'You have blocked this member.',
    joined: 'Member since {{year}}',
    tabs: { listings: 'Listings', ratings: 'Ratings', disclosure: 'Business details' },
    raterRoles: { buyer: 'Buyer', seller: 'Seller' },
    noListingsTitle: 'Nothing listed',
    noListingsHint: 'Items that this member lists appear here.',
    noRatingsHint: 'Ratings from buyers and sellers appear here.',
  },
});
