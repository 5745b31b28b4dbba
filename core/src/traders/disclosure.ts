import { z } from 'zod';
import { formatPostalAddress } from '../accounts/addressInput';
import { formatPhoneNumber } from '../accounts/phoneNumbers';
import { addressFieldsSchema } from '../api/addressRoutes';
import { getPrefectureLabel, PREFECTURES } from '../geography/prefectures';
import type { Language, LocalizedText } from '../i18n/language';
import { KONBINI_PAYMENT_FEE } from '../money/fees';
import { getRegistrationKind, REGISTRATION_KIND_LABELS } from './registrationNumber';

export const DISCLOSURE_TITLE: LocalizedText = {
  ja: '特定商取引法・古物営業法に基づく表記',
  en: 'Legal disclosure',
};

/** What the law has a trader publish. */
export const traderDetailsSchema = addressFieldsSchema.omit({ name: true }).extend({
  businessName: z.string(),
  representativeName: z.string(),
  registrationNo: z.string(),
  licensePrefecture: z.enum(PREFECTURES).nullable(),
  returnPolicy: z.string(),
});
export type TraderDetails = z.output<typeof traderDetailsSchema>;

export interface DisclosureItem {
  label: string;
  value: string;
}

/** The terms that the market sets, and that are therefore the same for every trader. */
const MARKET_TERMS: { label: LocalizedText; value: LocalizedText }[] = [
  {
    label: { ja: '販売価格', en: 'Price' },
    value: {
      ja: '各商品ページに税込で表示しています。',
      en: "Shown on each item's page, tax included.",
    },
  },
  {
    label: { ja: '商品代金以外の費用', en: 'Other charges' },
    value: {
      ja: `着払いの商品は送料、コンビニ・ATM払いは支払い手数料${KONBINI_PAYMENT_FEE}円がかかります。`,
      en: `Shipping, where the buyer pays it, and ${KONBINI_PAYMENT_FEE} yen for paying at a convenience store or ATM.`,
    },
  },
  {
    label: { ja: '支払い方法・時期', en: 'Payment' },
    value: {
      ja: 'クレジットカードは購入時、コンビニ・ATM払いは購入時に表示される期限までにお支払いください。',
      en: 'By card at purchase, or at a convenience store or ATM by the deadline shown at purchase.',
    },
  },
  {
    label: { ja: '引き渡し時期', en: 'Delivery' },
    value: {
      ja: 'お支払いの確認後、各商品ページに記載の日数で発送します。',
      en: "Shipped after payment, within the days stated on each item's page.",
    },
  },
];

function formatRegistration(
  { registrationNo, licensePrefecture }: TraderDetails,
  language: Language,
): string {
  if (getRegistrationKind(registrationNo) !== 'dealer_license' || !licensePrefecture) {
    return registrationNo;
  }
  return language === 'ja'
    ? `${licensePrefecture}公安委員会 第${registrationNo}号`
    : `${getPrefectureLabel(licensePrefecture, language)} Public Safety Commission No. ${registrationNo}`;
}

/** Lists the rows of a disclosure, as the app, the console and the public page show them. */
export function listDisclosureItems(details: TraderDetails, language: Language): DisclosureItem[] {
  return [
    { label: { ja: '事業者名', en: 'Business name' }, value: details.businessName },
    { label: { ja: '代表者・責任者', en: 'Representative' }, value: details.representativeName },
    { label: { ja: '所在地', en: 'Address' }, value: formatPostalAddress(details) },
    { label: { ja: '電話番号', en: 'Phone' }, value: formatPhoneNumber(details.phone) },
    {
      label: REGISTRATION_KIND_LABELS[getRegistrationKind(details.registrationNo)],
      value: formatRegistration(details, language),
    },
    ...MARKET_TERMS.map(({ label, value }) => ({ label, value: value[language] })),
    { label: { ja: '返品・交換', en: 'Returns' }, value: details.returnPolicy },
  ].map(({ label, value }) => ({ label: label[language], value }));
}
