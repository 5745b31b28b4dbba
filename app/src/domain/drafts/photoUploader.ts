import { mediaRoutes } from '@gareichi/core/api/mediaRoutes';
import { ApiError } from '@gareichi/core/client/apiError';
import pLimit from 'p-limit';
import { createPhotoForm } from '../createPhotoForm';
import { getPhotoFileName, type Draft, type DraftPhoto } from './draft';
import { activityActions, type PhotoFailure, type PhotoTask } from './draftActivitySlice';
import type { DraftContext } from './draftContext';
import { saveDraftFile } from './draftFiles';
import { draftActions } from './draftsSlice';
import type { DraftStorage } from './draftStorage';
import {
  assertCanSendAsOwner,
  canSendAsOwner,
  isTransientError,
  RequestDeferredError,
  sendAsOwner,
} from './sendAsOwner';

// A decoded 12-megapixel photo takes 48 MB of memory.
const CONVERSION_CONCURRENCY = 2;
export const UPLOAD_CONCURRENCY = 3;

interface PhotoReference {
  ownerId: string;
  draftId: string;
  photoId: string;
}

function toPhotoFailure(error: unknown, photo: DraftPhoto): PhotoFailure {
  if (isTransientError(error)) {
    return { cause: 'network' };
  }
  if (error instanceof ApiError) {
    return { cause: 'refused', message: error.message };
  }
  const needsDownload = 'url' in photo.source && photo.pendingRotation !== null;
  return { cause: needsDownload ? 'network' : 'unreadable' };
}

/** Converts and uploads the photos of every draft in the background. */
export class PhotoUploader {
  private readonly limitConversions = pLimit(CONVERSION_CONCURRENCY);
  private readonly limitUploads = pLimit(UPLOAD_CONCURRENCY);

  constructor(
    private readonly context: DraftContext,
    private readonly draftStorage: DraftStorage,
  ) {}

  /** Starts a task for each photo that has none and can make progress now. */
  startPendingTasks(): void {
    const { drafts, draftActivity } = this.context.store.getState();
    for (const draft of Object.values(drafts)) {
      for (const photo of draft.photos) {
        if (
          photo.upload === null &&
          !(photo.id in draftActivity.photoTasks) &&
          this.canProcessPhoto(draft, photo)
        ) {
          void this.processPhoto(draft, photo);
        }
      }
    }
  }

  private canProcessPhoto(draft: Draft, photo: DraftPhoto): boolean {
    const canConvertOffline = photo.pendingRotation !== null && 'fileName' in photo.source;
    return canConvertOffline || canSendAsOwner(this.context, draft.ownerId);
  }

  private async processPhoto(draft: Draft, photo: DraftPhoto): Promise<void> {
    const reference = { ownerId: draft.ownerId, draftId: draft.id, photoId: photo.id };
    this.updateTask(reference, { status: 'running', progress: null });
    try {
      await this.limitConversions(() => this.convertPhoto(reference));
      await this.limitUploads(() =>
        sendAsOwner(this.context, draft.ownerId, () => this.uploadPhoto(reference)),
      );
    } catch (error) {
      if (!(error instanceof RequestDeferredError)) {
        this.updateTask(reference, { status: 'failed', failure: toPhotoFailure(error, photo) });
        return;
      }
    }
    this.context.store.dispatch(activityActions.photoTaskCleared(reference));
  }

  private async convertPhoto(reference: PhotoReference): Promise<void> {
    const { store, device } = this.context;
    const photo = this.findPhoto(reference);
    if (photo === undefined || photo.pendingRotation === null) {
      return;
    }
    const sourceUri = 'url' in photo.source ? photo.source.url : await this.getFileUri(photo);
    const jpegUri = await device.photoProcessor.convertToJpeg(sourceUri, photo.pendingRotation);
    const fileName = await saveDraftFile(this.context, reference.draftId, jpegUri, 'jpg');
    // A photo that was rotated or deleted meanwhile still needs its source, to convert or to undo.
    if (this.findPhoto(reference) === undefined) {
      return;
    }
    store.dispatch(draftActions.photoConverted({ ...reference, fileName }));

    const sourceFileName = getPhotoFileName(photo);
    if (sourceFileName !== null && (await this.draftStorage.saveChanges())) {
      await device.photoFileStore.deleteFile(sourceFileName);
    }
  }

  private async uploadPhoto(reference: PhotoReference): Promise<void> {
    const { store, api, device } = this.context;
    const photo = this.findPhoto(reference);
    if (photo === undefined || photo.pendingRotation !== null) {
      return;
    }
    const form = await createPhotoForm(device.photoFileStore, await this.getFileUri(photo));
    // Another account may have signed in while the file was being read.
    assertCanSendAsOwner(this.context, reference.ownerId);
    const upload = await api.call(mediaRoutes.uploadPhoto, {
      form,
      onUploadProgress: progress => this.reportProgress(reference, progress),
    });
    store.dispatch(draftActions.photoUploaded({ ...reference, upload }));
  }

  /** axios throttles progress events, so the last one can arrive after the task has ended. */
  private reportProgress(reference: PhotoReference, progress: number): void {
    const { photoTasks } = this.context.store.getState().draftActivity;
    if (photoTasks[reference.photoId]?.status === 'running') {
      this.updateTask(reference, { status: 'running', progress });
    }
  }

  private async getFileUri(photo: DraftPhoto): Promise<string> {
    const fileName = getPhotoFileName(photo);
    const uri = fileName && (await this.context.device.photoFileStore.getFileUri(fileName));
    if (!uri) {
      throw new Error(`Draft photo ${photo.id} has no file on this device`);
    }
    return uri;
  }

  private findPhoto({ draftId, photoId }: PhotoReference): DraftPhoto | undefined {
    return this.context.store.getState().drafts[draftId]?.photos.find(({ id }) => id === photoId);
  }

  private updateTask({ photoId }: PhotoReference, task: PhotoTask): void {
    this.context.store.dispatch(activityActions.photoTaskUpdated({ photoId, task }));
  }
}
