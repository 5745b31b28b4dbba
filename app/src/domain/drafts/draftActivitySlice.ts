import type { Listing } from '@gareichi/core/api/listingRoutes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PhotoFailure =
  { cause: 'network' | 'unreadable' } | { cause: 'refused'; message: string };

export type PhotoTask =
  /** `progress` is the uploaded fraction, and `null` before the upload starts. */
  { status: 'running'; progress: number | null } | { status: 'failed'; failure: PhotoFailure };

export type PublishTask =
  /** A `stalled` draft got no answer to any retry, and is still queued. */
  { status: 'running' | 'stalled' } | { status: 'published'; listing: Listing; isUpdate: boolean };

export interface DraftActivity {
  /** By photo id. */
  photoTasks: Record<string, PhotoTask>;
  /** By draft id. */
  publishTasks: Record<string, PublishTask>;
  /** By file name. */
  fileUris: Record<string, string>;
  hasSaveFailed: boolean;
}

const initialState: DraftActivity = {
  photoTasks: {},
  publishTasks: {},
  fileUris: {},
  hasSaveFailed: false,
};

/** The state of background work on drafts. None of it is stored. */
export const draftActivitySlice = createSlice({
  name: 'draftActivity',
  initialState,
  reducers: {
    photoTaskUpdated(activity, { payload }: PayloadAction<{ photoId: string; task: PhotoTask }>) {
      activity.photoTasks[payload.photoId] = payload.task;
    },
    /** A photo with neither a task nor an upload is processed again. */
    photoTaskCleared(activity, { payload }: PayloadAction<{ photoId: string }>) {
      delete activity.photoTasks[payload.photoId];
    },
    publishTaskUpdated(
      activity,
      { payload }: PayloadAction<{ draftId: string; task: PublishTask }>,
    ) {
      activity.publishTasks[payload.draftId] = payload.task;
    },
    /** A queued draft without a task is sent again. */
    publishTaskCleared(activity, { payload }: PayloadAction<{ draftId: string }>) {
      delete activity.publishTasks[payload.draftId];
    },
    fileLocated(activity, { payload }: PayloadAction<{ fileName: string; uri: string }>) {
      activity.fileUris[payload.fileName] = payload.uri;
    },
    saveFinished(activity, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      activity.hasSaveFailed = payload.hasFailed;
    },
  },
});

export const activityActions = draftActivitySlice.actions;
