import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const authTranslations = defineTranslations({
  ja: {
    email: 'メールアドレス',
    phone: '携帯電話番号',
    password: 'パスワード',
    newPassword: '新しいパスワード',
    passwordHint: '{{minLength}}文字以上',
    code: { label: '確認コード', send: 'コードを送信', sent: '確認コードを送信しました' },
    signIn: {
      title: 'ログイン',
      description: 'アプリと同じアカウントでログインできます。',
      submit: 'ログイン',
      signUpLink: '会員登録する',
      emailLink: 'メールアドレスでログイン',
      phoneLink: '電話番号でログイン',
      resetLink: 'パスワードをお忘れの方',
      phoneDescription:
        'SMSで確認コードをお送りします。未登録の番号では、新しいアカウントが作成されます。',
    },
    signUp: {
      title: '会員登録',
      description: '登録料・年会費・出品料は無料です。登録後、業者登録の申請に進みます。',
      submit: '登録する',
      signInLink: 'アカウントをお持ちの方はログイン',
      proveOwnership: 'ご自身のメールアドレスであれば、確認コードを入力して登録を続けられます。',
    },
    consent:
      '登録すると、<terms>利用規約</terms>と<privacy>プライバシーポリシー</privacy>に同意したものとみなされます。',
    reset: {
      title: 'パスワードの再設定',
      description: '確認済みのメールアドレスに、確認コードをお送りします。',
      submit: '再設定してログイン',
    },
    reauthentication: { title: '本人確認', submit: '続ける' },
  },
  en: {
    email: 'Email',
    phone: 'Mobile number',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{minLength}} characters',
    code: { label: 'Verification code', send: 'Send code', sent: 'Code sent' },
    signIn: {
      title: 'Sign in',
      description: 'Use the same account as in the app.',
      submit: 'Sign in',
      signUpLink: 'Create an account',
      emailLink: 'Sign in by email',
      phoneLink: 'Sign in by phone',
      resetLink: 'Forgot your password?',
      phoneDescription:
        'We send you a code by SMS. A number that is not registered gets a new account.',
    },
    signUp: {
      title: 'Create an account',
      description: 'Joining and listing are free. Next, you can apply as a trader.',
      submit: 'Create account',
      signInLink: 'Already have an account? Sign in',
      proveOwnership: 'If this address is yours, enter a confirmation code to continue.',
    },
    consent:
      'By signing up, you accept the <terms>Terms of Use</terms> and the <privacy>Privacy Policy</privacy>.',
    reset: {
      title: 'Reset your password',
      description: 'We send a code to your email, if you have confirmed it.',
      submit: 'Reset and sign in',
    },
    reauthentication: { title: 'Confirm that it is you', submit: 'Continue' },
  },
});
