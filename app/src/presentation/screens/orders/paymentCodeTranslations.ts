import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const paymentCodeTranslations = defineTranslations({
  ja: {
    title: 'お支払い番号',
    heading: '購入を受け付けました',
    message: '期限までにお支払いください。\n入金を確認したらお知らせします。',
    amount: '支払い金額',
    institutionCode: '収納機関番号',
    paymentCode: 'お支払い番号（お客様番号）',
    confirmationCode: '確認番号',
    copy: '{{label}}をコピー',
    copied: 'コピーしました',
    howToPay: 'お支払い方法',
    details: '詳しい手順',
    steps: {
      register:
        'レジで「インターネット代金の支払い」と伝えてこの番号を見せ、現金でお支払いください。',
      kiosk: '店内の端末にこの番号を入力し、出てきた申込券をレジに渡して現金でお支払いください。',
      atm: 'ペイジー対応のATMで「税金・料金払込み」を選び、上の番号を順に入力してお支払いください。',
    },
    openOrder: '取引画面へ',
  },
  en: {
    title: 'Payment code',
    heading: 'Order placed',
    message: 'Pay by the deadline. We will tell you when your payment arrives.',
    amount: 'Amount to pay',
    institutionCode: 'Institution number',
    paymentCode: 'Payment code',
    confirmationCode: 'Confirmation number',
    copy: 'Copy: {{label}}',
    copied: 'Copied',
    howToPay: 'How to pay',
    details: 'Full steps',
    steps: {
      register:
        'Tell the cashier that you are paying for an online order, show this code and pay in cash.',
      kiosk:
        'Enter these numbers at the kiosk in the store, take the slip to the cashier and pay in cash.',
      atm: 'At an ATM with the Pay-easy mark, choose 税金・料金払込み (bill payment) and enter the numbers above in order.',
    },
    openOrder: 'Open transaction',
  },
});
