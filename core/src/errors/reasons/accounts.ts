import { MAX_ADDRESS_COUNT } from '../../accounts/addressInput';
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
  reauthentication_required: {
    status: 403,
    ja: '安全のため、もう一度本人確認をしてください',
    en: 'For your security, please confirm that it is you',
  },
  too_many_addresses: {
    status: 409,
    ja: `住所は${MAX_ADDRESS_COUNT}件まで登録できます`,
    en: `You can save up to ${MAX_ADDRESS_COUNT} addresses`,
  },
} as const satisfies ReasonTable;
