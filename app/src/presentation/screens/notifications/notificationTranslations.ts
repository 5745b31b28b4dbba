import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const notificationTranslations = defineTranslations({
  ja: {
    markAllRead: 'すべて既読にする',
    unread: '未読',
    emptyTitle: 'お知らせはまだありません',
    emptyHint: '購入や発送、メッセージ、保存した検索の新着をここでお知らせします。',
    signInHint: 'ログインすると、取引やコメントのお知らせが届きます。',
  },
  en: {
    markAllRead: 'Mark all as read',
    unread: 'Unread',
    emptyTitle: 'No notifications yet',
    emptyHint: 'Purchases, shipping, messages and saved-search matches appear here.',
    signInHint: 'Sign in to hear about your orders and comments.',
  },
});
