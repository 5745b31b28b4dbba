import { bankTranslations } from '@gareichi/core/bank/bankTranslations';
import { proceedsTranslations } from '@gareichi/core/payouts/proceedsTranslations';
import { accountTranslations } from '../pages/account/translations';
import { actionLogTranslations } from '../pages/actionLog/translations';
import { applicationTranslations } from '../pages/application/translations';
import { authTranslations } from '../pages/auth/translations';
import { bannersTranslations } from '../pages/banners/translations';
import { importsTranslations } from '../pages/imports/translations';
import { listingsTranslations } from '../pages/listings/translations';
import { membersTranslations } from '../pages/members/translations';
import { ordersTranslations } from '../pages/orders/translations';
import { payoutTranslations } from '../pages/payouts/translations';
import { queuesTranslations } from '../pages/queues/translations';
import { reportsTranslations } from '../pages/reports/translations';
import { termsTranslations } from '../pages/terms/translations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  account: accountTranslations,
  actionLog: actionLogTranslations,
  application: applicationTranslations,
  auth: authTranslations,
  bank: bankTranslations,
  banners: bannersTranslations,
  common: commonTranslations,
  imports: importsTranslations,
  listings: listingsTranslations,
  members: membersTranslations,
  orders: ordersTranslations,
  payouts: payoutTranslations,
  proceeds: proceedsTranslations,
  queues: queuesTranslations,
  reports: reportsTranslations,
  terms: termsTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
