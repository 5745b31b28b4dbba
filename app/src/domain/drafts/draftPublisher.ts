import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import { ApiError } from '@gareichi/core/client/apiError';
import { listingInputSchema } from '@gareichi/core/listings/listingInput';
import { z } from 'zod';
import { toError } from '../toError';
import type { Draft, PublishFailure } from './draft';
import { activityActions, type PublishTask } from './draftActivitySlice';
import type { DraftContext } from './draftContext';
import { draftActions } from './draftsSlice';
import type { DraftStorage } from './draftStorage';
import { canSendAsOwner, isTransientError, RequestDeferredError, sendAsOwner } from './sendAsOwner';

/** The refusals that publishing recovers from by itself. */
const recoverableRefusalSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('idempotency_key_reused'), resourceId: z.string() }),
  z.object({ code: z.literal('photo_not_found'), missingPhotoIds: z.array(z.string()).min(1) }),
]);

export type PublishEvent =
  | { type: 'published'; draft: Draft; listing: Listing }
  | { type: 'failed'; draft: Draft; failure: PublishFailure };

/** Sends each queued draft once all of its photos are uploaded. */
export class DraftPublisher {
  constructor(
    private readonly context: DraftContext,
    private readonly draftStorage: DraftStorage,
    private readonly onEvent: (event: PublishEvent) => void,
  ) {}

  startPendingTasks(): void {
    const { drafts, draftActivity } = this.context.store.getState();
    for (const draft of Object.values(drafts)) {
      if (!draft.isQueued || draft.id in draftActivity.publishTasks) {
        continue;
      }
      const hasUnusablePhoto = draft.photos.some(photo => {
        const task = draftActivity.photoTasks[photo.id];
        return task?.status === 'failed' && task.failure.cause !== 'network';
      });
      if (hasUnusablePhoto) {
        this.reportFailure(draft, { cause: 'photo' });
      } else if (
        draft.photos.every(photo => photo.upload !== null) &&
        canSendAsOwner(this.context, draft.ownerId)
      ) {
        void this.publishDraft(draft);
      }
    }
  }

  private async publishDraft(draft: Draft): Promise<void> {
    this.updateTask(draft, { status: 'running' });
    try {
      // If the app is killed during the request, the stored draft repeats it with the same key.
      await this.draftStorage.saveChanges();
      this.finishPublishing(
        draft,
        await sendAsOwner(this.context, draft.ownerId, () => this.sendDraft(draft)),
      );
    } catch (error) {
      if (isTransientError(error)) {
        this.updateTask(draft, { status: 'stalled' });
      } else {
        this.handleError(draft, error);
        this.clearTask(draft);
      }
    }
  }

  private sendDraft({
    id,
    fields,
    photos,
    listingId,
    idempotencyKey,
    revision,
  }: Draft): Promise<Listing> {
    const { api, store } = this.context;
    const currentDraft = store.getState().drafts[id];
    if (!currentDraft?.isQueued || currentDraft.revision !== revision) {
      throw new RequestDeferredError(`Draft ${id} was dequeued between attempts`);
    }
    const body = listingInputSchema.parse({
      ...fields,
      photoIds: photos.map(photo => photo.upload?.id),
    });
    return listingId === null
      ? api.call(listingRoutes.createListing, { body, idempotencyKey })
      : api.call(listingRoutes.updateListing, { params: { id: listingId }, body });
  }

  private finishPublishing(draft: Draft, listing: Listing): void {
    const { store } = this.context;
    const currentDraft = store.getState().drafts[draft.id];
    if (currentDraft && currentDraft.revision !== draft.revision) {
      // Edits made during the request remain as unpublished changes to the new listing.
      store.dispatch(draftActions.listingLinked({ draftId: draft.id, listingId: listing.id }));
      this.clearTask(draft);
    } else {
      this.updateTask(draft, { status: 'published', listing, isUpdate: draft.isListingLive });
      store.dispatch(draftActions.draftDeleted({ draftId: draft.id }));
    }
    this.onEvent({ type: 'published', draft, listing });
  }

  private handleError(draft: Draft, error: unknown): void {
    if (error instanceof ApiError) {
      this.handleRefusal(draft, error);
    } else if (!(error instanceof RequestDeferredError)) {
      this.context.device.crashReporter.recordError(toError(error));
      this.reportFailure(draft, { cause: 'unexpected' });
    }
  }

  private handleRefusal(draft: Draft, { body, code, message }: ApiError): void {
    const { store } = this.context;
    const refusal = recoverableRefusalSchema.safeParse(body).data;
    switch (refusal?.code) {
      case 'idempotency_key_reused':
        // An earlier revision was published but its reply was lost, so this one replaces it.
        store.dispatch(
          draftActions.listingLinked({ draftId: draft.id, listingId: refusal.resourceId }),
        );
        break;
      case 'photo_not_found':
        store.dispatch(
          draftActions.uploadsExpired({ draftId: draft.id, mediaIds: refusal.missingPhotoIds }),
        );
        break;
      default:
        this.reportFailure(draft, { cause: 'refused', code, message });
    }
  }

  private reportFailure(draft: Draft, failure: PublishFailure): void {
    this.context.store.dispatch(draftActions.publishFailed({ draftId: draft.id, failure }));
    this.onEvent({ type: 'failed', draft, failure });
  }

  private updateTask(draft: Draft, task: PublishTask): void {
    this.context.store.dispatch(activityActions.publishTaskUpdated({ draftId: draft.id, task }));
  }

  private clearTask(draft: Draft): void {
    this.context.store.dispatch(activityActions.publishTaskCleared({ draftId: draft.id }));
  }
}
