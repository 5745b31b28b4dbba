import type { Feature } from '../feature';
import { bankHandlers } from './bankHandlers';
import { batchHandlers } from './batchHandlers';
import { proceedsHandlers } from './proceedsHandlers';

export const proceedsFeature: Feature = {
  routes: [...bankHandlers, ...proceedsHandlers, ...batchHandlers],
};
