import { CODE_LIFETIME_MINUTES } from '@gareichi/core/accounts/oneTimeCode';
import type { Language, LocalizedText } from '@gareichi/core/i18n/language';
import { SENDER_PREFIX } from '../notifications/notifyUser';
import type { Mail } from '../notifications/senders';

const MAIL_TEXTS = {
  email_confirmation: {
    subject: { ja: 'メールアドレスの確認', en: 'Confirm your email' },
    instruction: {
      ja: 'メールアドレスを確認するため、次のコードをガレイチの画面に入力してください。',
      en: 'To confirm your email address, enter this code in Gareichi.',
    },
  },
  password_reset: {
    subject: { ja: 'パスワードの再設定', en: 'Reset your password' },
    instruction: {
      ja: 'パスワードを再設定するため、次のコードをガレイチの画面に入力してください。',
      en: 'To reset your password, enter this code in Gareichi.',
    },
  },
};
type MailPurpose = keyof typeof MAIL_TEXTS;
export type CodePurpose = MailPurpose | 'phone_sign_in';

const CODE_LABEL: LocalizedText = { ja: '確認コード：', en: 'Your code: ' };
const CODE_WARNING: LocalizedText = {
  ja: `${CODE_LIFETIME_MINUTES}分間有効です。他人には教えないでください。`,
  en: `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
};
const UNEXPECTED_MAIL_NOTE: LocalizedText = {
  ja: 'お心当たりがない場合は、このメールを破棄してください。',
  en: 'If you did not ask for this, you can ignore this mail.',
};

function formatCode(code: string, language: Language): string {
  return `${CODE_LABEL[language]}${code}\n${CODE_WARNING[language]}`;
}

export function buildCodeSms(code: string, language: Language): string {
  return SENDER_PREFIX[language] + formatCode(code, language);
}

export function buildCodeMail(
  purpose: MailPurpose,
  code: string,
  language: Language,
): Omit<Mail, 'to'> {
  const { subject, instruction } = MAIL_TEXTS[purpose];
  const paragraphs = [
    instruction[language],
    formatCode(code, language),
    UNEXPECTED_MAIL_NOTE[language],
  ];
  return { subject: SENDER_PREFIX[language] + subject[language], text: paragraphs.join('\n\n') };
}
