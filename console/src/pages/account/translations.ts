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
  },
});
