import { accountsFeature } from './accounts/feature';
import { adsFeature } from './ads/feature';
import { consoleFeature } from './console/feature';
import type { Feature } from './feature';
import { listingsFeature } from './listings/feature';
import { mediaFeature } from './media/feature';
import { notificationsFeature } from './notifications/feature';
import { ordersFeature } from './orders/feature';
import { paymentsFeature } from './payments/feature';
import { proceedsFeature } from './proceeds/feature';
import { searchFeature } from './search/feature';
import { staffFeature } from './staff/feature';
import { tradersFeature } from './traders/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accountsFeature,
  adsFeature,
  consoleFeature,
  listingsFeature,
  mediaFeature,
  notificationsFeature,
  ordersFeature,
  paymentsFeature,
  proceedsFeature,
  searchFeature,
  staffFeature,
  tradersFeature,
];
