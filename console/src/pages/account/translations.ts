import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const accountTranslations = defineTranslations({
  ja: {
    title: 'アカウント設定',
    profile: {
      title: 'プロフィール',
      nickname: 'ニックネーム',
      nicknameHint: '商品ページや取引画面で、購入者に表示される名前です。',
      saved: 'プロフィールを保存しました',
    },
    email: {
      title: 'メールアドレスの確認',
      description:
        '確認が済むまで、審査結果やパスワード再設定のメールは届きません。メールでお送りした確認コードを入力してください。',
      submit: '確認する',
      confirmed: 'メールアドレスを確認しました',
    },
    deletion: {
      title: '退会（アカウント削除）',
      description: 'アプリと管理画面のどちらも使えなくなります。元には戻せません。',
      blocked: 'まだ退会できません',
      erasedTitle: '削除されるもの',
      erased:
        'プロフィール、連絡先、お届け先、登録口座、出品した商品と写真、コメント、メッセージ、いいね、保存した検索条件、業者登録の内容と書類',
      keptTitle: '会計記録として残るもの',
      kept: '過去の取引の商品名・金額・日付と、振込の記録（振込先口座を含む）',
      forfeit: '残りの売上金{{amount}}は振込手数料以下のため引き出せず、退会すると失効します。',
      confirmTitle: '本当に退会しますか？',
      submit: '退会する',
      done: '退会しました。ご利用ありがとうございました',
    },
  },
  en: {
    title: 'Account settings',
    profile: {
      title: 'Profile',
      nickname: 'Nickname',
      nicknameHint: 'Buyers see this name on your listings and in orders.',
      saved: 'Profile saved',
    },
    email: {
      title: 'Confirm your email',
      description:
        'Until you do, we send no review results or password resets to it. Enter the code that we mailed you.',
      submit: 'Confirm',
      confirmed: 'Email confirmed',
    },
    deletion: {
      title: 'Delete account',
      description: 'You lose access to both the app and the console. This cannot be undone.',
      blocked: "You can't delete it yet",
      erasedTitle: 'What we erase',
      erased:
        'Your profile, contact details, addresses, saved bank account, listings and photos, comments, messages, likes, saved searches, and trader details and documents.',
      keptTitle: 'What stays in our books',
      kept: 'The items, amounts and dates of past orders, and past payouts with the account that they went to.',
      forfeit:
        'Your remaining {{amount}} is too little to pay out, so you give it up by deleting your account.',
      confirmTitle: 'Delete your account?',
      submit: 'Delete my account',
      done: 'Your account was deleted',
    },
  },
});
