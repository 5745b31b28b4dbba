import { defineTranslations } from '../../i18n/defineTranslations';

export const settingsTranslations = defineTranslations({
  ja: {
    title: '設定',
    sections: {
      account: 'アカウント',
      notifications: '通知',
      display: '表示',
      about: 'ガレイチについて',
    },
    email: {
      title: 'メールアドレス',
      missing: '未登録',
      unconfirmed: '未確認',
      confirmed: '確認済み',
      unconfirmedExplanation:
        'アドレスを確認すると、取引やパスワード再設定のメールが届くようになります。誤りがあれば、ここで直せます。',
      missingExplanation: 'アドレスを登録すると、取引のお知らせがメールでも届きます。',
      newAddress: '新しいメールアドレス',
      saved: 'メールアドレスを確認しました',
    },
    password: {
      title: 'パスワードの変更',
      explanation: '変更すると、ほかの端末はすべてログアウトします。',
      submit: '変更する',
      saved: 'パスワードを変更しました',
    },
    activityMail: '取引のメール',
    activityMailHint: '振込とアカウントに関するメールは、オフでも届きます',
    pushNotifications: 'プッシュ通知',
    pushNotificationsHint: '端末の設定で変更できます',
    language: { label: '言語', system: '自動', ja: '日本語', en: 'English' },
    theme: { label: '外観', system: '自動', light: 'ライト', dark: 'ダーク' },
    signOut: {
      label: 'ログアウト',
      confirmTitle: 'ログアウトしますか？',
      confirmMessage: 'この端末の下書きは、次にログインしたときに続きから使えます。',
      done: 'ログアウトしました',
    },
  },
  en: {
    title: 'Settings',
    sections: {
      account: 'Account',
      notifications: 'Notifications',
      display: 'Display',
      about: 'About Gareichi',
    },
    email: {
      title: 'Email',
      missing: 'Not set',
      unconfirmed: 'Unconfirmed',
      confirmed: 'Confirmed',
      unconfirmedExplanation:
        'Confirm your address to get mail about your orders and to reset your password. If it has a typo, correct it here.',
      missingExplanation: 'Add an address to also get news of your orders by mail.',
      newAddress: 'New email',
      saved: 'Your email is confirmed',
    },
    password: {
      title: 'Change password',
      explanation: 'This signs you out on all your other devices.',
      submit: 'Save new password',
      saved: 'Your password was changed',
    },
    activityMail: 'Mail about orders',
    activityMailHint: 'Mail about payouts and your account is always sent',
    pushNotifications: 'Push notifications',
    pushNotificationsHint: "Change these in your phone's settings",
    language: { label: 'Language', system: 'Auto', ja: '日本語', en: 'English' },
    theme: { label: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
    signOut: {
      label: 'Sign out',
      confirmTitle: 'Sign out?',
      confirmMessage: 'Your drafts stay on this phone until you sign in again.',
      done: 'You are signed out',
    },
  },
});
