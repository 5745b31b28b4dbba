import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const bannersTranslations = defineTranslations({
  ja: {
    title: 'バナー',
    description: '掲載中のバナーは、アプリのホームと検索結果に表示されます。',
    emptyTitle: 'バナーはまだありません',
    emptyHint: '「バナーを追加」から、自社の広告を登録できます。',
    create: 'バナーを追加',
    edit: 'バナーを編集',
    saved: 'バナーを保存しました',
    deleteDescription: '「{{title}}」を削除します。元には戻せません。',
    deleted: 'バナーを削除しました',
    fields: {
      title: { ja: '見出し（日本語）', en: '見出し（英語）' },
      body: { ja: '日本語の本文', en: '英語の本文' },
      linkUrl: 'リンク先',
      isActive: 'アプリに掲載する',
    },
    photo: {
      label: 'バナーの画像',
      add: '画像をドロップ、または選択',
      hint: '任意',
      remove: '画像を外す',
    },
  },
  en: {
    title: 'Banners',
    description: "Active banners appear in the app's Home and Search feeds.",
    emptyTitle: 'No banners yet',
    emptyHint: 'Use Add banner to run your own advertisement.',
    create: 'Add banner',
    edit: 'Edit banner',
    saved: 'Banner saved',
    deleteDescription: '“{{title}}” will be deleted. This cannot be undone.',
    deleted: 'Banner deleted',
    fields: {
      title: { ja: 'Japanese title', en: 'English title' },
      body: { ja: 'Japanese text', en: 'English text' },
      linkUrl: 'Link',
      isActive: 'Show in the app',
    },
    photo: {
      label: 'Banner image',
      add: 'Drop or choose an image',
      hint: 'Optional',
      remove: 'Remove image',
    },
  },
});
