import { MAX_PHOTO_COUNT } from '@gareichi/core/listings/listingRules';
import { createUuid } from '../createUuid';
import type { PickedPhoto, PickResult } from '../device/photoServices';
import type { DraftPhoto } from './draft';
import type { DraftContext } from './draftContext';
import { saveDraftFile } from './draftFiles';
import { draftActions } from './draftsSlice';
import type { DraftStorage } from './draftStorage';
import type { DraftEdit } from './editDraft';

export type PhotoSource = 'camera' | 'library';

/** `over_limit` means that at least one photo did not fit. */
export type ImportStatus = PickResult['status'] | 'over_limit';

/** Copies photos from the camera or the library into a draft. */
export class PhotoImporter {
  /** Stops a double tap from opening a second picker. */
  private isPicking = false;

  constructor(
    private readonly context: DraftContext,
    private readonly draftStorage: DraftStorage,
  ) {}

  async addPhotos(draftId: string, source: PhotoSource): Promise<ImportStatus> {
    if (this.countFreeSlots(draftId) === 0) {
      return 'over_limit';
    }
    const result = await this.openPicker(draftId, source, this.countFreeSlots(draftId));
    for (const pickedPhoto of result.status === 'picked' ? result.photos : []) {
      if (this.countFreeSlots(draftId) === 0) {
        return 'over_limit';
      }
      await this.saveEdit(draftId, {
        type: 'addPhoto',
        photo: await this.copyPhoto(draftId, pickedPhoto),
      });
    }
    return result.status;
  }

  async replacePhoto(draftId: string, photoId: string, source: PhotoSource): Promise<ImportStatus> {
    const result = await this.openPicker(draftId, source, 1);
    const pickedPhoto = result.status === 'picked' ? result.photos[0] : undefined;
    if (pickedPhoto) {
      await this.saveEdit(draftId, {
        type: 'replacePhoto',
        photoId,
        photo: await this.copyPhoto(draftId, pickedPhoto),
      });
    }
    return result.status;
  }

  private countFreeSlots(draftId: string): number {
    return MAX_PHOTO_COUNT - (this.context.store.getState().drafts[draftId]?.photos.length ?? 0);
  }

  /** Saves the draft first, because Android may end the app while the picker covers it. */
  private async openPicker(
    draftId: string,
    source: PhotoSource,
    selectionLimit: number,
  ): Promise<PickResult> {
    const { store, device } = this.context;
    if (this.isPicking) {
      return { status: 'cancelled' };
    }
    this.isPicking = true;
    store.dispatch(draftActions.pickerToggled({ draftId, isPickerOpen: true }));
    try {
      await this.draftStorage.saveChanges();
      return await (source === 'camera'
        ? device.photoPicker.takePhoto()
        : device.photoPicker.pickPhotos(selectionLimit));
    } finally {
      this.isPicking = false;
      store.dispatch(draftActions.pickerToggled({ draftId, isPickerOpen: false }));
    }
  }

  /** The original is copied before its slow conversion, so that the photo survives a kill. */
  private async copyPhoto(draftId: string, { uri }: PickedPhoto): Promise<DraftPhoto> {
    const fileName = await saveDraftFile(this.context, draftId, uri, 'original');
    return { id: createUuid(), source: { fileName }, pendingRotation: 0, upload: null };
  }

  private async saveEdit(draftId: string, edit: DraftEdit): Promise<void> {
    this.context.store.dispatch(draftActions.draftEdited({ draftId, edit }));
    await this.draftStorage.saveChanges();
  }
}
