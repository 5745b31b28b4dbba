import { MAX_PHOTO_COUNT } from '@gareichi/core/listings/listingRules';
import type { RotationDegrees } from '../device/photoServices';
import type { Draft, DraftFields, DraftPhoto } from './draft';

const NEXT_ROTATION: Record<RotationDegrees, RotationDegrees> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

type PhotoEdit =
  /** Without `index`, the photo goes last. */
  | { type: 'addPhoto'; photo: DraftPhoto; index?: number }
  | { type: 'removePhoto'; photoId: string }
  | { type: 'movePhoto'; fromIndex: number; toIndex: number }
  | { type: 'replacePhoto'; photoId: string; photo: DraftPhoto }
  | { type: 'rotatePhoto'; photoId: string; newPhotoId: string };

/** A change that the seller makes. */
export type DraftEdit = PhotoEdit | { type: 'setFields'; fields: Partial<DraftFields> };

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

function rotatePhoto({ source, pendingRotation }: DraftPhoto, newPhotoId: string): DraftPhoto {
  return {
    id: newPhotoId,
    source,
    pendingRotation: NEXT_ROTATION[pendingRotation ?? 0],
    upload: null,
  };
}

function editPhotos(photos: DraftPhoto[], edit: PhotoEdit): DraftPhoto[] {
  switch (edit.type) {
    case 'addPhoto':
      return photos.length < MAX_PHOTO_COUNT
        ? moveItem([...photos, edit.photo], photos.length, edit.index ?? photos.length)
        : photos;
    case 'removePhoto':
      return photos.filter(photo => photo.id !== edit.photoId);
    case 'movePhoto':
      return moveItem(photos, edit.fromIndex, edit.toIndex);
    case 'replacePhoto':
      return photos.map(photo => (photo.id === edit.photoId ? edit.photo : photo));
    case 'rotatePhoto':
      return photos.map(photo =>
        photo.id === edit.photoId ? rotatePhoto(photo, edit.newPhotoId) : photo,
      );
  }
}

/** Applies `edit` and dequeues the draft, so that only content the seller confirmed is published. */
export function editDraft(draft: Draft, edit: DraftEdit): Draft {
  const changes =
    edit.type === 'setFields'
      ? { fields: { ...draft.fields, ...edit.fields } }
      : { photos: editPhotos(draft.photos, edit) };
  return {
    ...draft,
    ...changes,
    revision: draft.revision + 1,
    isQueued: false,
    publishFailure: null,
  };
}
