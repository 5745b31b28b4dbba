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
  email_unconfirmed: {
    status: 409,
    ja: 'このメールアドレスはすでに登録されていますが、確認が済んでいません',
    en: 'This email is already registered, but has not been confirmed',
  },
  wrong_password: { status: 400, ja: 'パスワードが違います', en: 'The password is incorrect' },
  invalid_code: {
    status: 400,
    ja: '確認コードが違うか、有効期限が切れています',
    en: 'The code is incorrect or has expired',
  },
  too_many_code_attempts: {
    status: 429,
    ja: '入力回数の上限に達しました。確認コードを再送信してください',
    en: 'Too many attempts. Please ask for a new code',
  },
  phone_sign_in_unavailable: {
    status: 403,
    ja: '電話番号でのログインは現在ご利用いただけません',
    en: 'Signing in by phone is not available',
  },
  cannot_block_self: {
    status: 400,
    ja: '自分をブロックすることはできません',
    en: 'You cannot block yourself',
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
  deletion_blocked: {
    status: 409,
    ja: '手続き中のものがあるため、まだ退会できません',
    en: 'Your account cannot be deleted yet',
  },
  forfeit_unconfirmed: {
    status: 409,
    ja: '退会するには、残っている売上金の放棄に同意してください',
    en: 'To delete your account, confirm that you give up your remaining balance',
  },
} as const satisfies ReasonTable;
