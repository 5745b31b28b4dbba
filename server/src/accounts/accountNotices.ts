import type { NewNotification } from '../notifications/notifyUser';

type AccountNotice = Omit<NewNotification, 'userId'>;

export const PASSWORD_CHANGED_NOTICE: AccountNotice = {
  kind: 'account',
  title: { ja: 'パスワードが変更されました', en: 'Your password was changed' },
  body: {
    ja: 'ほかの端末はすべてログアウトしました。お心当たりがない場合は、すぐにパスワードを再設定してください。',
    en: 'All other devices were signed out. If this was not you, reset your password now.',
  },
  target: { type: 'my_page' },
  delivery: 'mail_or_sms',
};

export const EMAIL_CHANGED_NOTICE: AccountNotice = {
  kind: 'account',
  title: { ja: 'メールアドレスが変更されました', en: 'Your email was changed' },
  body: {
    ja: '今後のメールは新しいアドレスに届きます。お心当たりがない場合は、すぐに事務局へご連絡ください。',
    en: 'Mail now goes to the new address. If this was not you, contact us now.',
  },
  target: { type: 'my_page' },
  delivery: 'mail_or_sms',
};

export const EMAIL_RELEASED_NOTICE: AccountNotice = {
  kind: 'account',
  title: { ja: 'メールアドレスを登録し直してください', en: 'Please add your email again' },
  body: {
    ja: 'ご登録のメールアドレスは、別の方のものと確認されました。設定から、ご自身のアドレスを登録してください。',
    en: 'The address that you signed up with belongs to someone else. Add your own in Settings.',
  },
  target: { type: 'my_page' },
};

export const SUSPENDED_NOTICE: AccountNotice = {
  kind: 'account',
  title: { ja: 'アカウントの利用を停止しました', en: 'Your account is suspended' },
  body: {
    ja: '出品・購入・メッセージ・コメントはご利用いただけません。進行中の取引の発送と振込申請は引き続き行えます。',
    en: 'You cannot list, buy, message or comment. You can still ship open orders and request payouts.',
  },
  target: { type: 'my_page' },
  delivery: 'mail',
};

export const REINSTATED_NOTICE: AccountNotice = {
  kind: 'account',
  title: { ja: 'アカウントの利用停止を解除しました', en: 'Your suspension has ended' },
  body: {
    ja: 'すべての機能をご利用いただけます。出品中の商品も再び表示されます。',
    en: 'You can use everything again, and your listings are visible again.',
  },
  target: { type: 'my_page' },
  delivery: 'mail',
};
