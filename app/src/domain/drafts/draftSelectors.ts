import { createSelector } from '@reduxjs/toolkit';
import { hasSellerInput, type Draft, type DraftPhoto } from './draft';
import type { DraftActivity, PhotoFailure, PhotoTask } from './draftActivitySlice';
import type { DraftState } from './draftContext';

export type PhotoStatus = 'converting' | 'waiting' | 'uploading' | 'uploaded' | 'failed';

/** A draft's photo as the screens show it. */
export interface PhotoView {
  id: string;
  url: string | undefined;
  status: PhotoStatus;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
  failure: PhotoFailure | null;
}

function getPhotoStatus(photo: DraftPhoto, task: PhotoTask | undefined): PhotoStatus {
  if (photo.upload !== null) {
    return 'uploaded';
  }
  if (task?.status !== 'running') {
    return task ? 'failed' : 'waiting';
  }
  if (photo.pendingRotation !== null) {
    return 'converting';
  }
  return task.progress === null ? 'waiting' : 'uploading';
}

function toPhotoView(photo: DraftPhoto, { photoTasks, fileUris }: DraftActivity): PhotoView {
  const task = photoTasks[photo.id];
  const sentFraction = task?.status === 'running' ? (task.progress ?? 0) : 0;
  const sourceUrl = 'url' in photo.source ? photo.source.url : fileUris[photo.source.fileName];
  return {
    id: photo.id,
    url: sourceUrl ?? photo.upload?.url,
    status: getPhotoStatus(photo, task),
    progress: photo.upload === null ? sentFraction : 1,
    failure: task?.status === 'failed' ? task.failure : null,
  };
}

export const selectPhotoViews = createSelector(
  [(state: DraftState) => state.draftActivity, (_state: DraftState, draft: Draft) => draft.photos],
  (activity, photos) => photos.map(photo => toPhotoView(photo, activity)),
);

/** The drafts that `ownerId` has put anything into, newest first. */
export const selectOwnDrafts = createSelector(
  [(state: DraftState) => state.drafts, (_state: DraftState, ownerId: string | null) => ownerId],
  (drafts, ownerId) =>
    Object.values(drafts)
      .filter(draft => draft.ownerId === ownerId && hasSellerInput(draft))
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);
