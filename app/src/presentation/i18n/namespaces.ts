import { proceedsTranslations } from '@gareichi/core/payouts/proceedsTranslations';
import { listingTranslations } from '../components/listing/listingTranslations';
import { bankTranslations } from '@gareichi/core/bank/bankTranslations';
import { addressTranslations } from '../screens/addresses/addressTranslations';
import { authTranslations } from '../screens/auth/authTranslations';
import { blockTranslations } from '../screens/blocks/blockTranslations';
import { adTranslations } from '../components/ads/adTranslations';
import { homeTranslations } from '../screens/home/homeTranslations';
import { listingDetailTranslations } from '../screens/listingDetail/listingDetailTranslations';
import { memberTranslations } from '../components/member/memberTranslations';
import { myPageTranslations } from '../screens/myPage/myPageTranslations';
import { reportTranslations } from '../screens/report/reportTranslations';
import { searchTranslations } from '../screens/search/searchTranslations';
import { sellerTranslations } from '../screens/seller/sellerTranslations';
import { profileTranslations } from '../screens/profile/profileTranslations';
import { settingsTranslations } from '../screens/settings/settingsTranslations';
import { sellTranslations } from '../screens/sell/sellTranslations';
import { notificationTranslations } from '../screens/notifications/notificationTranslations';
import { orderTranslations } from '../screens/orders/orderTranslations';
import { paymentCodeTranslations } from '../screens/orders/paymentCodeTranslations';
import { purchaseTranslations } from '../screens/purchase/purchaseTranslations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  addresses: addressTranslations,
  auth: authTranslations,
  blocks: blockTranslations,
  ads: adTranslations,
  home: homeTranslations,
  listingDetail: listingDetailTranslations,
  member: memberTranslations,
  myPage: myPageTranslations,
  report: reportTranslations,
  search: searchTranslations,
  seller: sellerTranslations,
  proceeds: proceedsTranslations,
  profile: profileTranslations,
  settings: settingsTranslations,
  bank: bankTranslations,
  common: commonTranslations,
  listing: listingTranslations,
  notifications: notificationTranslations,
  order: orderTranslations,
  paymentCode: paymentCodeTranslations,
  purchase: purchaseTranslations,
  sell: sellTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
