import type { Feature } from '../feature';
import { deleteExpiredRateLimitsTask } from '../http/rateLimit';
import { addressHandlers } from './addressHandlers';
import { authHandlers } from './authHandlers';
import { blockHandlers } from './blockHandlers';
import { deleteExpiredCredentialsTask } from './deleteExpiredCredentials';
import { sendCodeJob } from './oneTimeCodes';
import { profileHandlers } from './profileHandlers';

export const accountsFeature: Feature = {
  routes: [...authHandlers, ...profileHandlers, ...addressHandlers, ...blockHandlers],
  jobs: [sendCodeJob],
  scheduledTasks: [deleteExpiredRateLimitsTask, deleteExpiredCredentialsTask],
};
