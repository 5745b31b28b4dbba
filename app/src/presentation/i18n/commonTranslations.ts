import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const commonTranslations = defineTranslations({
  ja: {
    appName: 'ガレイチ',
    loading: '読み込み中',
    actions: {
      back: '戻る',
      cancel: 'キャンセル',
      close: '閉じる',
      delete: '削除する',
      done: '完了',
      edit: '編集',
      retry: 'もう一度試す',
      save: '保存する',
      undo: '元に戻す',
    },
    tabs: {
      home: 'ホーム',
      search: 'さがす',
      sell: '出品',
      notifications: 'お知らせ',
      notificationsWithUnread: 'お知らせ {{unreadCount}} 件未読',
      myPage: 'マイページ',
    },
    form: { optional: '任意', select: '選択してください' },
    discard: { title: '入力内容を破棄しますか？', confirm: '破棄する', cancel: '入力を続ける' },
    listing: { sold: 'SOLD', likes_one: '{{count}} いいね', likes_other: '{{count}} いいね' },
    offline: {
      banner: 'オフライン',
      title: '接続できません',
      hint: '電波の良い場所に移動してください。つながると自動で読み込みます。',
    },
    errors: {
      loadFailed: '読み込めませんでした',
    },
    session: {
      expired: 'ログインの有効期限が切れました。もう一度ログインしてください。',
      requiredTitle: 'ログインが必要です',
      requiredHint: '会員登録は無料です。パーツの購入や出品ができるようになります。',
      signIn: 'ログイン・会員登録',
    },
    crash: {
      title: '問題が発生しました',
      hint: '画面を表示できませんでした。保存済みの下書きはそのまま残っています。',
      restart: 'アプリを開き直す',
    },
  },
  en: {
    appName: 'Gareichi',
    loading: 'Loading',
    actions: {
      back: 'Back',
      cancel: 'Cancel',
      close: 'Close',
      delete: 'Delete',
      done: 'Done',
      edit: 'Edit',
      retry: 'Try again',
      save: 'Save',
      undo: 'Undo',
    },
    tabs: {
      home: 'Home',
      search: 'Search',
      sell: 'Sell',
      notifications: 'Notifications',
      notificationsWithUnread: 'Notifications, {{unreadCount}} unread',
      myPage: 'My page',
    },
    form: { optional: 'Optional', select: 'Select' },
    discard: { title: 'Discard your changes?', confirm: 'Discard', cancel: 'Keep editing' },
    listing: { sold: 'SOLD', likes_one: '{{count}} like', likes_other: '{{count}} likes' },
    offline: {
      banner: 'Offline',
      title: 'No connection',
      hint: 'Move to a place with better reception. This loads as soon as you reconnect.',
    },
    errors: {
      loadFailed: "Couldn't load this",
    },
    session: {
      expired: 'Your sign-in has expired. Please sign in again.',
      requiredTitle: 'Account needed',
      requiredHint: 'Joining is free, and lets you buy and sell parts.',
      signIn: 'Sign in or sign up',
    },
    crash: {
      title: 'Something went wrong',
      hint: "This screen couldn't be shown. Your saved drafts are safe.",
      restart: 'Reopen the app',
    },
  },
});
