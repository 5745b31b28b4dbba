import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const authTranslations = defineTranslations({
  ja: {
    reauthentication: { title: 'パスワードをもう一度入力してください', submit: '続ける' },
    email: 'メールアドレス',
    password: 'パスワード',
    passwordHint: '{{minLength}}文字以上',
    signIn: {
      title: 'ログイン',
      description: 'アプリと同じアカウントでログインできます。',
      submit: 'ログイン',
      signUpLink: 'アカウントを作成する',
    },
    signUp: {
      title: 'アカウント作成',
      description: '登録料・年会費・出品料は無料です。作成後、業者登録の申請に進みます。',
      submit: 'アカウントを作成',
      signInLink: 'アカウントをお持ちの方はログイン',
    },
  },
  en: {
    reauthentication: { title: 'Enter your password again', submit: 'Continue' },
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{minLength}} characters',
    signIn: {
      title: 'Sign in',
      description: 'Use the same account as in the app.',
      submit: 'Sign in',
      signUpLink: 'Create an account',
    },
    signUp: {
      title: 'Create an account',
      description: 'Joining and listing are free. Next, you can apply as a trader.',
      submit: 'Create account',
      signInLink: 'Already have an account? Sign in',
    },
  },
});
