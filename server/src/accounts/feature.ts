import type { Feature } from '../feature';
import { deleteExpiredRateLimitsTask } from '../http/rateLimit';
import { authHandlers } from './authHandlers';
import { profileHandlers } from './profileHandlers';

export const accountsFeature: Feature = {
  routes: [...authHandlers, ...profileHandlers],
  scheduledTasks: [deleteExpiredRateLimitsTask],
};
