import { toError } from '../toError';
import { createBlankDraft } from './createDraft';
import type { Draft } from './draft';
import { activityActions } from './draftActivitySlice';
import type { DraftContext, DraftState } from './draftContext';
import { DraftPublisher, type PublishEvent } from './draftPublisher';
import { draftActions } from './draftsSlice';
import { DraftStorage } from './draftStorage';
import { LastShippingStore } from './lastShippingStore';
import { PhotoImporter } from './photoImporter';
import { PhotoUploader } from './photoUploader';
import { isTransientError } from './sendAsOwner';

type PublishListener = (event: PublishEvent) => void;

/**
 * Follows the store for as long as the app runs: it saves each change, uploads each photo and
 * publishes each queued draft. All pending work is derived from the drafts, so a restart resumes it.
 */
export class DraftService {
  readonly photoImporter: PhotoImporter;
  private readonly draftStorage: DraftStorage;
  private readonly lastShippingStore: LastShippingStore;
  private readonly photoUploader: PhotoUploader;
  private readonly draftPublisher: DraftPublisher;
  private readonly publishListeners = new Set<PublishListener>();
  private handledState: DraftState | null = null;
  private handledUserId: string | null = null;

  constructor(private readonly context: DraftContext) {
    this.draftStorage = new DraftStorage(context);
    this.lastShippingStore = new LastShippingStore(context);
    this.photoImporter = new PhotoImporter(context, this.draftStorage);
    this.photoUploader = new PhotoUploader(context, this.draftStorage);
    this.draftPublisher = new DraftPublisher(context, this.draftStorage, event =>
      this.handlePublishEvent(event),
    );
  }

  async startService(): Promise<void> {
    await this.draftStorage.restoreDrafts().catch(this.recordError);
    // Deferred, so that tasks start only after a sequence of dispatches has finished.
    this.context.store.subscribe(() => void Promise.resolve().then(() => this.handleStateChange()));
    this.handleStateChange();
  }

  /** Adds a blank draft that has the shipping choices of its owner's newest listing. */
  async addBlankDraft(identity: Pick<Draft, 'id' | 'ownerId'>): Promise<void> {
    const lastShipping = await this.lastShippingStore.readShipping(identity.ownerId);
    this.context.store.dispatch(draftActions.draftAdded(createBlankDraft(identity, lastShipping)));
  }

  /** Resolves to whether every change is on the device. */
  saveChanges(): Promise<boolean> {
    return this.draftStorage.saveChanges();
  }

  queuePublish(draftId: string): void {
    this.context.store.dispatch(draftActions.publishQueued({ draftId }));
    this.retryNetworkFailures(draft => draft.id === draftId);
  }

  retryQueuedDrafts(): void {
    this.retryNetworkFailures(draft => draft.isQueued);
  }

  /** Call when the device comes online or the app returns to the foreground. */
  resumeWork(): void {
    this.retryNetworkFailures(() => true);
    this.startPendingTasks();
    this.downloadLastShipping();
  }

  /** Returns a function that removes `listener`. */
  addPublishListener(listener: PublishListener): () => void {
    this.publishListeners.add(listener);
    return () => this.publishListeners.delete(listener);
  }

  /** Deletes the drafts, photos and shipping choices of an account that no longer exists. */
  async eraseAccountData(userId: string): Promise<void> {
    await Promise.all([
      this.draftStorage.eraseDrafts(userId),
      this.lastShippingStore.deleteShipping(userId),
    ]).catch(this.recordError);
  }

  private handleStateChange(): void {
    const state = this.context.store.getState();
    if (state === this.handledState) {
      return;
    }
    if (state.drafts !== this.handledState?.drafts) {
      void this.draftStorage.saveChanges();
    }
    if (this.context.getUserId() !== this.handledUserId) {
      this.downloadLastShipping();
    }
    this.handledState = state;
    this.handledUserId = this.context.getUserId();
    this.startPendingTasks();
  }

  private startPendingTasks(): void {
    this.photoUploader.startPendingTasks();
    this.draftPublisher.startPendingTasks();
  }

  private retryNetworkFailures(shouldRetry: (draft: Draft) => boolean): void {
    const { store } = this.context;
    const { drafts, draftActivity } = store.getState();
    for (const draft of Object.values(drafts).filter(shouldRetry)) {
      if (draftActivity.publishTasks[draft.id]?.status === 'stalled') {
        store.dispatch(activityActions.publishTaskCleared({ draftId: draft.id }));
      }
      for (const photo of draft.photos) {
        const task = draftActivity.photoTasks[photo.id];
        if (task?.status === 'failed' && task.failure.cause === 'network') {
          store.dispatch(activityActions.photoTaskCleared({ photoId: photo.id }));
        }
      }
    }
  }

  private downloadLastShipping(): void {
    const userId = this.context.getUserId();
    if (userId !== null) {
      this.lastShippingStore.downloadShipping(userId).catch(this.recordError);
    }
  }

  private handlePublishEvent(event: PublishEvent): void {
    if (event.type === 'published' && event.draft.listingId === null) {
      this.lastShippingStore
        .saveShipping(event.draft.ownerId, event.listing)
        .catch(this.recordError);
    }
    for (const listener of this.publishListeners) {
      listener(event);
    }
  }

  private readonly recordError = (error: unknown): void => {
    if (!isTransientError(error)) {
      this.context.device.crashReporter.recordError(toError(error));
    }
  };
}
