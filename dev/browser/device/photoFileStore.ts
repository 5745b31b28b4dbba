import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFileStore } from '../../../app/src/domain/device/photoServices';
import { readBlob } from './readBlob';

export function createPhotoFileStore(): PhotoFileStore {
  const store = createStore('gareichi', 'photos');
  /** Keeps a file's URI stable while the page lives, as a path is on a phone. */
  const uriByFileName = new Map<string, string>();

  return {
    async saveFile(sourceUri, fileName) {
      await set(fileName, await readBlob(sourceUri), store);
      uriByFileName.delete(fileName);
    },
    async getFileUri(fileName) {
      const blob = await get<Blob>(fileName, store);
      if (blob === undefined) {
        return null;
      }
      const uri = uriByFileName.get(fileName) ?? URL.createObjectURL(blob);
      uriByFileName.set(fileName, uri);
      return uri;
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      uriByFileName.delete(fileName);
    },
    listFileNames: () => keys<string>(store),
    async createUploadPart(uri) {
      return new File([await readBlob(uri)], 'photo.jpg', { type: 'image/jpeg' });
    },
  };
}
