import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SettingsError } from '../settingsError';

/** File storage. A `key` is a relative path that the server generates, never a user's text. */
export interface MediaStore {
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` when `key` does not exist. */
  readFile(key: string): Promise<Buffer<ArrayBuffer> | null>;
  /** Does nothing when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}

/** Creates `directory` if it is missing. */
export async function assertWritableMediaDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true })
    .then(() => access(directory, constants.W_OK))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw new SettingsError(`Cannot write to ${directory}. Check MEDIA_DIRECTORY (${code}).`);
    });
}

export function createDirectoryMediaStore(directory: string): MediaStore {
  return {
    async writeFile(key, bytes) {
      const filePath = path.join(directory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flush: true });
    },
    readFile: key =>
      readFile(path.join(directory, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }),
    deleteFile: key => rm(path.join(directory, key), { force: true }),
  };
}
