import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const reportsTranslations = defineTranslations({
  ja: {
    title: '通報',
    description: '商品の削除や利用停止は、リンク先の商品・会員のページから行えます。',
    emptyTitle: '該当する通報はありません',
    emptyHint: '会員から通報が届くと、ここに表示されます。',
    columns: { target: '対象', reason: '通報の内容' },
    reporter: '通報者',
    close: {
      label: '対応を完了',
      description: 'この通報を対応済みにします。商品や会員は変更されません。',
      done: '対応を完了しました',
    },
    deleteComment: {
      label: 'コメントを削除',
      description: 'コメントを商品ページから削除します。内容はこの通報に残ります。',
      done: 'コメントを削除しました',
    },
  },
  en: {
    title: 'Reports',
    description: 'To remove a listing or suspend a member, follow its link.',
    emptyTitle: 'No reports here',
    emptyHint: "Members' reports appear here as they arrive.",
    columns: { target: 'Reported', reason: 'Report' },
    reporter: 'Reporter',
    close: {
      label: 'Close report',
      description: 'The report is marked as handled. The listing and the member do not change.',
      done: 'Report closed',
    },
    deleteComment: {
      label: 'Delete comment',
      description: 'The comment leaves the listing. This report keeps its text.',
      done: 'Comment deleted',
    },
  },
});
