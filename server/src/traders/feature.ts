import type { Feature } from '../feature';
import { deleteDocumentFilesJob, deleteUnsubmittedDocumentsTask } from './documents';
import { importHandlers } from './imports/importHandlers';
import { mountShopPage } from './shopPage';
import { traderHandlers } from './traderHandlers';

export const tradersFeature: Feature = {
  routes: [...traderHandlers, ...importHandlers],
  jobs: [deleteDocumentFilesJob],
  scheduledTasks: [deleteUnsubmittedDocumentsTask],
  mountHandlers: mountShopPage,
};
