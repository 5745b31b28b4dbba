import { listingTranslations } from '../components/listing/listingTranslations';
import { bankTranslations } from '@gareichi/core/bank/bankTranslations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  bank: bankTranslations,
  common: commonTranslations,
  listing: listingTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
