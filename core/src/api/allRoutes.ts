import { addressRoutes } from './addressRoutes';
import { authRoutes } from './authRoutes';
import { blockRoutes } from './blockRoutes';
import { bankRoutes } from './bankRoutes';
import { configRoutes } from './configRoutes';
import { listingRoutes } from './listingRoutes';
import { mediaRoutes } from './mediaRoutes';
import { notificationRoutes } from './notificationRoutes';
import { payoutBatchRoutes } from './payoutBatchRoutes';
import { proceedsRoutes } from './proceedsRoutes';
import { profileRoutes } from './profileRoutes';
import type { RouteContract } from './routeContract';
import { searchRoutes } from './searchRoutes';

/** Every contract of the API. The OpenAPI document is generated from this list. */
export const ALL_ROUTES: RouteContract[] = [
  ...Object.values(addressRoutes),
  ...Object.values(authRoutes),
  ...Object.values(blockRoutes),
  ...Object.values(bankRoutes),
  ...Object.values(configRoutes),
  ...Object.values(listingRoutes),
  ...Object.values(mediaRoutes),
  ...Object.values(notificationRoutes),
  ...Object.values(payoutBatchRoutes),
  ...Object.values(proceedsRoutes),
  ...Object.values(profileRoutes),
  ...Object.values(searchRoutes),
];
