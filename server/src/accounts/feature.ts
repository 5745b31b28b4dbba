import type { Feature } from '../feature';
import { deleteExpiredRateLimitsTask } from '../http/rateLimit';
import { deleteMemberMediaJob, deletionHandlers } from './accountDeletion';
import { addressHandlers } from './addressHandlers';
import { authHandlers } from './authHandlers';
import { blockHandlers } from './blockHandlers';
import { deleteExpiredCredentialsTask } from './deleteExpiredCredentials';
import { sendCodeJob } from './oneTimeCodes';
import { profileHandlers } from './profileHandlers';

export const accountsFeature: Feature = {
  routes: [
    ...authHandlers,
    ...profileHandlers,
    ...addressHandlers,
    ...blockHandlers,
    ...deletionHandlers,
  ],
  jobs: [sendCodeJob, deleteMemberMediaJob],
  scheduledTasks: [deleteExpiredRateLimitsTask, deleteExpiredCredentialsTask],
};
