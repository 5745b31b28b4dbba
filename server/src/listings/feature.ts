import type { Feature } from '../feature';
import { listingHandlers } from './listingHandlers';

export const listingsFeature: Feature = {
  routes: [...listingHandlers],
};
