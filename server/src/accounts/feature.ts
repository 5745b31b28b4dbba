import type { Feature } from '../feature';
import { deleteExpiredRateLimitsTask } from '../http/rateLimit';
import { addressHandlers } from './addressHandlers';
import { authHandlers } from './authHandlers';
import { profileHandlers } from './profileHandlers';

export const accountsFeature: Feature = {
  routes: [...authHandlers, ...profileHandlers, ...addressHandlers],
  scheduledTasks: [deleteExpiredRateLimitsTask],
};
