import type { PhotoPicker, PickResult } from '../../../app/src/domain/device/photoServices';

function openFileInput(source: 'camera' | 'library', allowsMultiple: boolean): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;
  input.hidden = true;
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  document.body.append(input);

  return new Promise<PickResult>(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const photos = Array.from(input.files ?? [], file => ({ uri: URL.createObjectURL(file) }));
      resolve(photos.length === 0 ? { status: 'cancelled' } : { status: 'picked', photos });
    });
    input.click();
  }).finally(() => input.remove());
}

/** Like older Android pickers, a file input cannot limit the size of a multiple selection. */
export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    return permission.state === 'denied' ? { status: 'denied' } : openFileInput('camera', false);
  },
  pickPhotos: selectionLimit => openFileInput('library', selectionLimit > 1),
};
