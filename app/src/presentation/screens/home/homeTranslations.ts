import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const homeTranslations = defineTranslations({
  ja: {
    tagline: 'バイクパーツ専門のフリマ',
    newest: '新着の商品',
    newestInCategory: '{{category}}の新着',
    refine: '絞り込む',
    emptyTitle: 'まだ出品がありません',
    emptyHint: 'ガレージに眠っているパーツを出品してみませんか？出品は無料です。',
    sell: '出品する',
  },
  en: {
    tagline: 'Bike parts flea market',
    newest: 'Just listed',
    newestInCategory: 'New in {{category}}',
    refine: 'Refine',
    emptyTitle: 'Nothing listed yet',
    emptyHint: 'Have a part gathering dust in the garage? Listing is free.',
    sell: 'List an item',
  },
});
