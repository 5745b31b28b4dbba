import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const profileTranslations = defineTranslations({
  ja: {
    title: 'プロフィール',
    nickname: 'ニックネーム',
    nicknameHint: '本名の代わりに、ほかの会員に表示されます',
    choosePhoto: '写真を選ぶ',
    removePhoto: '写真を削除',
    libraryUnavailable: 'アルバムを開けませんでした',
    openSystemSettings: '設定を開く',
    saved: 'プロフィールを保存しました',
    completion: {
      title: 'ガレイチへようこそ',
      message: '最後に、ニックネームを決めましょう。',
      submit: 'はじめる',
      codeSent: '{{email}} に確認コードを送りました。確認は、あとで設定からもできます。',
      enterCode: 'コードを入力',
    },
  },
  en: {
    title: 'Profile',
    nickname: 'Nickname',
    nicknameHint: 'Other members see this instead of your name',
    choosePhoto: 'Choose a photo',
    removePhoto: 'Remove photo',
    libraryUnavailable: "We couldn't open your photo library",
    openSystemSettings: 'Open Settings',
    saved: 'Profile saved',
    completion: {
      title: 'Welcome to Gareichi',
      message: 'One last step: choose a nickname.',
      submit: 'Get started',
      codeSent: 'We mailed a code to {{email}}. You can also confirm it later, in Settings.',
      enterCode: 'Enter the code',
    },
  },
});
