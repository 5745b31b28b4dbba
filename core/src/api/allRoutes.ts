import { addressRoutes } from './addressRoutes';
import { authRoutes } from './authRoutes';
import { bannerRoutes } from './bannerRoutes';
import { blockRoutes } from './blockRoutes';
import { bankRoutes } from './bankRoutes';
import { commentRoutes } from './commentRoutes';
import { configRoutes } from './configRoutes';
import { likeRoutes } from './likeRoutes';
import { importRoutes } from './importRoutes';
import { listingRoutes } from './listingRoutes';
import { mediaRoutes } from './mediaRoutes';
import { notificationRoutes } from './notificationRoutes';
import { orderRoutes } from './orderRoutes';
import { payoutBatchRoutes } from './payoutBatchRoutes';
import { proceedsRoutes } from './proceedsRoutes';
import { profileRoutes } from './profileRoutes';
import { ratingRoutes } from './ratingRoutes';
import type { RouteContract } from './routeContract';
import { reportRoutes } from './reportRoutes';
import { searchRoutes } from './searchRoutes';
import { sellRoutes } from './sellRoutes';
import { staffOrderRoutes } from './staffOrderRoutes';
import { sellerRoutes } from './sellerRoutes';
import { staffRoutes } from './staffRoutes';
import { traderRoutes } from './traderRoutes';

/** Every contract of the API. The OpenAPI document is generated from this list. */
export const ALL_ROUTES: RouteContract[] = [
  ...Object.values(addressRoutes),
  ...Object.values(authRoutes),
  ...Object.values(bannerRoutes),
  ...Object.values(blockRoutes),
  ...Object.values(bankRoutes),
  ...Object.values(commentRoutes),
  ...Object.values(configRoutes),
  ...Object.values(likeRoutes),
  ...Object.values(importRoutes),
  ...Object.values(listingRoutes),
  ...Object.values(mediaRoutes),
  ...Object.values(notificationRoutes),
  ...Object.values(orderRoutes),
  ...Object.values(payoutBatchRoutes),
  ...Object.values(proceedsRoutes),
  ...Object.values(profileRoutes),
  ...Object.values(ratingRoutes),
  ...Object.values(searchRoutes),
  ...Object.values(sellRoutes),
  ...Object.values(staffOrderRoutes),
  ...Object.values(reportRoutes),
  ...Object.values(sellerRoutes),
  ...Object.values(staffRoutes),
  ...Object.values(traderRoutes),
];
