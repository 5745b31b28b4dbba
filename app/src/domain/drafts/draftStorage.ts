import pLimit from 'p-limit';
import { parseStoredJson } from '../parseStoredJson';
import { toError } from '../toError';
import { draftSchema, getPhotoFileName, hasSellerInput, type Draft } from './draft';
import { activityActions } from './draftActivitySlice';
import type { DraftContext } from './draftContext';
import { deleteFiles, getFileDraftId, locateFile } from './draftFiles';
import { draftActions } from './draftsSlice';

const KEY_PREFIX = 'draft/';

export function getDraftKey({ ownerId, id }: Pick<Draft, 'ownerId' | 'id'>): string {
  return `${KEY_PREFIX}${ownerId}/${id}`;
}

function parseDraftKey(key: string): Pick<Draft, 'ownerId' | 'id'> {
  const [, ownerId = '', id = ''] = key.split('/');
  return { ownerId, id };
}

function shouldStoreDraft(draft: Draft): boolean {
  return draft.isPickerOpen || hasSellerInput(draft);
}

/** Mirrors the store's drafts to the device, each under its own key. */
export class DraftStorage {
  private readonly runExclusively = pLimit(1);
  /** The state of each draft when it was last saved, by draft id. */
  private readonly savedDrafts = new Map<string, Draft>();

  constructor(private readonly context: DraftContext) {}

  /** Loads every readable draft and deletes unused files. An unreadable draft keeps its files. */
  async restoreDrafts(): Promise<void> {
    const { store, device } = this.context;
    const unreadableDraftIds = new Set<string>();
    const usedFileNames: string[] = [];

    for (const key of await this.listKeys()) {
      const draft = parseStoredJson(
        draftSchema,
        await device.storage.getItem(key).catch(() => null),
      );
      if (draft === null) {
        unreadableDraftIds.add(parseDraftKey(key).id);
        continue;
      }
      this.savedDrafts.set(draft.id, draft);
      store.dispatch(draftActions.draftAdded(draft));
      usedFileNames.push(...draft.photos.flatMap(photo => getPhotoFileName(photo) ?? []));
    }

    await Promise.all(usedFileNames.map(fileName => locateFile(this.context, fileName)));
    await deleteFiles(
      this.context,
      fileName =>
        !usedFileNames.includes(fileName) && !unreadableDraftIds.has(getFileDraftId(fileName)),
    );
  }

  /** Resolves to whether every change is on the device. The next call repeats a failed write. */
  saveChanges(): Promise<boolean> {
    const { store, device } = this.context;
    return this.runExclusively(async () => {
      const { drafts } = store.getState();
      const results = await Promise.allSettled([
        ...[...this.savedDrafts.values()]
          .filter(({ id }) => !(id in drafts))
          .map(draft => this.deleteDraft(draft)),
        ...Object.values(drafts)
          .filter(draft => draft !== this.savedDrafts.get(draft.id))
          .map(draft => this.saveDraft(draft)),
      ]);
      const failure = results.find(result => result.status === 'rejected');
      if (failure && !store.getState().draftActivity.hasSaveFailed) {
        device.crashReporter.recordError(toError(failure.reason));
      }
      store.dispatch(activityActions.saveFinished({ hasFailed: failure !== undefined }));
      return failure === undefined;
    });
  }

  /** Deletes every draft of `ownerId`, including unreadable ones. */
  async eraseDrafts(ownerId: string): Promise<void> {
    const { store } = this.context;
    for (const draft of Object.values(store.getState().drafts)) {
      if (draft.ownerId === ownerId) {
        store.dispatch(draftActions.draftDeleted({ draftId: draft.id }));
      }
    }
    await this.saveChanges();
    for (const draft of (await this.listKeys()).map(parseDraftKey)) {
      if (draft.ownerId === ownerId) {
        await this.deleteDraft(draft);
      }
    }
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.context.device.storage.getAllKeys();
    return keys.filter(key => key.startsWith(KEY_PREFIX));
  }

  /** An emptied draft keeps its files until the next start, because a deletion can be undone. */
  private async saveDraft(draft: Draft): Promise<void> {
    const { storage } = this.context.device;
    if (shouldStoreDraft(draft)) {
      await storage.setItem(getDraftKey(draft), JSON.stringify(draft));
    } else {
      await storage.removeItem(getDraftKey(draft));
    }
    this.savedDrafts.set(draft.id, draft);
  }

  /** The record goes first, so that an interruption never leaves a draft without its files. */
  private async deleteDraft(draft: Pick<Draft, 'ownerId' | 'id'>): Promise<void> {
    await this.context.device.storage.removeItem(getDraftKey(draft));
    this.savedDrafts.delete(draft.id);
    await deleteFiles(this.context, fileName => getFileDraftId(fileName) === draft.id);
  }
}
