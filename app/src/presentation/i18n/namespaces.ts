import { listingTranslations } from '../components/listing/listingTranslations';
import { bankTranslations } from '@gareichi/core/bank/bankTranslations';
import { addressTranslations } from '../screens/addresses/addressTranslations';
import { authTranslations } from '../screens/auth/authTranslations';
import { blockTranslations } from '../screens/blocks/blockTranslations';
import { profileTranslations } from '../screens/profile/profileTranslations';
import { settingsTranslations } from '../screens/settings/settingsTranslations';
import { sellTranslations } from '../screens/sell/sellTranslations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  addresses: addressTranslations,
  auth: authTranslations,
  blocks: blockTranslations,
  profile: profileTranslations,
  settings: settingsTranslations,
  bank: bankTranslations,
  common: commonTranslations,
  listing: listingTranslations,
  sell: sellTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
