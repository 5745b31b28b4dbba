import type { ReasonTable } from '../reasonDefinition';

export const commonReasons = {
  invalid_input: {
    status: 400,
    ja: '入力内容を確認してください',
    en: 'Please check what you entered',
  },
  malformed_body: {
    status: 400,
    ja: '送信内容を読み取れませんでした',
    en: 'The request body could not be read',
  },
  invalid_cursor: {
    status: 400,
    ja: '一覧を最初から読み込み直してください',
    en: 'Please reload the list from the start',
  },
  unauthenticated: { status: 401, ja: 'ログインしてください', en: 'Please sign in' },
  forbidden: {
    status: 403,
    ja: 'この操作を行う権限がありません',
    en: 'You do not have permission to do this',
  },
  account_suspended: {
    status: 403,
    ja: 'アカウントが利用停止中のため、この操作はできません',
    en: 'You cannot do this while your account is suspended',
  },
  trader_not_approved: {
    status: 403,
    ja: '業者登録の承認後にご利用いただけます',
    en: 'Available once your trader application is approved',
  },
  not_found: {
    status: 404,
    ja: 'お探しの情報は見つかりませんでした',
    en: 'We could not find that',
  },
  idempotency_key_reused: {
    status: 409,
    ja: 'この操作は別の内容ですでに受け付けています',
    en: 'This request was already accepted with different details',
  },
  body_too_large: { status: 413, ja: '送信内容が大きすぎます', en: 'The request is too large' },
  rate_limited: {
    status: 429,
    ja: '操作の回数が上限に達しました。しばらくしてからお試しください',
    en: 'Too many attempts. Please try again later',
  },
  internal_error: {
    status: 500,
    ja: '問題が発生しました。もう一度お試しください',
    en: 'Something went wrong. Please try again',
  },
} as const satisfies ReasonTable;
