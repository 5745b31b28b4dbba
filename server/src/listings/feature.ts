import type { Feature } from '../feature';
import { commentHandlers } from './commentHandlers';
import { detachRemovedPhotosTask } from './detachRemovedPhotos';
import { likeHandlers } from './likeHandlers';
import { listingHandlers } from './listingHandlers';
import { reportHandlers } from './reportHandlers';
import { sellerHandlers } from './sellerHandlers';
import { sellHandlers } from './sellHandlers';
import { mountSharePage } from './sharePage';

export const listingsFeature: Feature = {
  routes: [
    ...commentHandlers,
    ...likeHandlers,
    ...listingHandlers,
    ...sellHandlers,
    ...reportHandlers,
    ...sellerHandlers,
  ],
  scheduledTasks: [detachRemovedPhotosTask],
  mountHandlers: mountSharePage,
};
