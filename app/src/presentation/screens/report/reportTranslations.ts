import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const reportTranslations = defineTranslations({
  ja: {
    titles: { listing: '商品を通報', comment: 'コメントを通報', member: '会員を通報' },
    intro: '事務局が内容を確認します。通報したことが相手に伝わることはありません。',
    reason: '通報の理由',
    detail: '詳しい内容',
    submit: '通報する',
    sent: '通報を受け付けました',
  },
  en: {
    titles: { listing: 'Report item', comment: 'Report comment', member: 'Report member' },
    intro: "Our staff will review it. We don't tell the other member who reported them.",
    reason: 'Reason',
    detail: 'Details',
    submit: 'Send report',
    sent: 'We received your report',
  },
});
