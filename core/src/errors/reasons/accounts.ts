import type { ReasonTable } from '../reasonDefinition';

export const accountReasons = {
  invalid_credentials: {
    status: 401,
    ja: 'メールアドレスまたはパスワードが違います',
    en: 'The email or password is incorrect',
  },
  email_taken: {
    status: 409,
    ja: 'このメールアドレスはすでに登録されています',
    en: 'This email is already registered',
  },
} as const satisfies ReasonTable;
