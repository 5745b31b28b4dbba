import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFileStore } from '../../domain/device/photoServices';
import { toFileUri } from './fileUri';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;

function getFilePath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function deleteFile(fileName: string): Promise<void> {
  const filePath = getFilePath(fileName);
  if (await exists(filePath)) {
    await unlink(filePath);
  }
}

export const photoFileStore: PhotoFileStore = {
  async saveFile(sourceUri, fileName) {
    await mkdir(PHOTO_DIRECTORY);
    // On iOS, copyFile rejects when the destination exists.
    await deleteFile(fileName);
    await copyFile(sourceUri, getFilePath(fileName));
  },

  async getFileUri(fileName) {
    const filePath = getFilePath(fileName);
    return (await exists(filePath)) ? toFileUri(filePath) : null;
  },

  deleteFile,

  async listFileNames() {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },

  // XMLHttpRequest, which axios uses, reads this part from disk. Expo's fetch rejects it.
  createUploadPart: uri => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
