import type { Photo } from '@gareichi/core/api/mediaRoutes';
import type { Shipping } from '@gareichi/core/api/sellRoutes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  hasDefaultShipping,
  type Draft,
  type DraftPhoto,
  type DraftStep,
  type PublishFailure,
} from './draft';
import { editDraft, type DraftEdit } from './editDraft';

export type DraftsById = Record<string, Draft>;
type DraftAction<Payload = unknown> = PayloadAction<Payload & { draftId: string }>;
type PhotoAction<Payload> = DraftAction<Payload & { photoId: string }>;

const initialState: DraftsById = {};

/** Does nothing for a deleted draft, whose background work may still be finishing. */
function updateDraft(drafts: DraftsById, draftId: string, changes: Partial<Draft>): void {
  const draft = drafts[draftId];
  if (draft) {
    Object.assign(draft, changes);
  }
}

function updatePhoto(
  drafts: DraftsById,
  { draftId, photoId }: { draftId: string; photoId: string },
  changes: Partial<DraftPhoto>,
): void {
  const photo = drafts[draftId]?.photos.find(({ id }) => id === photoId);
  if (photo) {
    Object.assign(photo, changes);
  }
}

/** The drafts of every account that has used this device. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftAdded(drafts, { payload: draft }: PayloadAction<Draft>) {
      drafts[draft.id] ??= draft;
    },
    draftDeleted(drafts, { payload }: DraftAction) {
      delete drafts[payload.draftId];
    },
    draftEdited(drafts, { payload }: DraftAction<{ edit: DraftEdit }>) {
      const draft = drafts[payload.draftId];
      if (draft) {
        drafts[draft.id] = editDraft(draft, payload.edit);
      }
    },
    stepOpened(drafts, { payload }: DraftAction<{ step: DraftStep }>) {
      updateDraft(drafts, payload.draftId, { step: payload.step });
    },
    pickerToggled(drafts, { payload }: DraftAction<{ isPickerOpen: boolean }>) {
      updateDraft(drafts, payload.draftId, { isPickerOpen: payload.isPickerOpen });
    },
    /** Fills the drafts that were opened before the first download of `shipping`. */
    lastShippingDownloaded(
      drafts,
      { payload }: PayloadAction<{ ownerId: string; shipping: Shipping }>,
    ) {
      for (const draft of Object.values(drafts)) {
        if (draft.ownerId === payload.ownerId && hasDefaultShipping(draft.fields)) {
          Object.assign(draft.fields, payload.shipping);
        }
      }
    },

    photoConverted(drafts, { payload }: PhotoAction<{ fileName: string }>) {
      updatePhoto(drafts, payload, {
        source: { fileName: payload.fileName },
        pendingRotation: null,
      });
    },
    photoUploaded(drafts, { payload }: PhotoAction<{ upload: Photo }>) {
      updatePhoto(drafts, payload, { upload: payload.upload });
    },
    uploadsExpired(drafts, { payload }: DraftAction<{ mediaIds: string[] }>) {
      for (const photo of drafts[payload.draftId]?.photos ?? []) {
        if (photo.upload !== null && payload.mediaIds.includes(photo.upload.id)) {
          photo.upload = null;
        }
      }
    },

    publishQueued(drafts, { payload }: DraftAction) {
      updateDraft(drafts, payload.draftId, { isQueued: true, publishFailure: null });
    },
    publishCancelled(drafts, { payload }: DraftAction) {
      updateDraft(drafts, payload.draftId, { isQueued: false });
    },
    publishFailed(drafts, { payload }: DraftAction<{ failure: PublishFailure }>) {
      updateDraft(drafts, payload.draftId, { isQueued: false, publishFailure: payload.failure });
    },
    listingLinked(drafts, { payload }: DraftAction<{ listingId: string }>) {
      updateDraft(drafts, payload.draftId, { listingId: payload.listingId, isListingLive: true });
    },
    /** Turns a draft whose listing was bought or deleted into the draft of a new listing. */
    listingUnlinked(drafts, { payload }: DraftAction<{ idempotencyKey: string }>) {
      const { draftId, idempotencyKey } = payload;
      updateDraft(drafts, draftId, {
        listingId: null,
        isListingLive: false,
        idempotencyKey,
        publishFailure: null,
      });
    },
  },
});

export const draftActions = draftsSlice.actions;
