import { bankTranslations } from '@gareichi/core/bank/bankTranslations';
import { proceedsTranslations } from '@gareichi/core/payouts/proceedsTranslations';
import { authTranslations } from '../pages/auth/translations';
import { payoutTranslations } from '../pages/payouts/translations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  auth: authTranslations,
  bank: bankTranslations,
  common: commonTranslations,
  payouts: payoutTranslations,
  proceeds: proceedsTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
