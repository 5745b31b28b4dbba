import { type ImportResult, importRoutes } from '@gareichi/core/api/importRoutes';
import { ApiError } from '@gareichi/core/client/apiError';
import { api } from '../../api/client';
import { uploadPhoto } from '../../api/uploadPhoto';
import type { ImportableRow } from './planImport';

/** Content Too Large and Unsupported Media Type: the file itself is at fault. */
const REFUSED_FILE_STATUSES = [413, 415];

export interface ImportProgress {
  uploadedCount: number;
  totalCount: number;
}

export interface RefusedPhoto {
  file: File;
  message: string;
}

/** Lets an interrupted import continue without uploading the same files again. */
const uploadedPhotoIds = new WeakMap<File, string>();

async function uploadPhotos(
  files: File[],
  onProgress: (progress: ImportProgress) => void,
): Promise<RefusedPhoto[]> {
  const refusedPhotos: RefusedPhoto[] = [];
  const abortController = new AbortController();
  const remainingFiles = files.filter(file => !uploadedPhotoIds.has(file));
  const totalCount = files.length;
  let uploadedCount = totalCount - remainingFiles.length;

  async function uploadFile(file: File): Promise<void> {
    try {
      uploadedPhotoIds.set(file, (await uploadPhoto(file, abortController.signal)).id);
    } catch (error) {
      if (!(error instanceof ApiError && REFUSED_FILE_STATUSES.includes(error.status))) {
        abortController.abort(error);
        throw error;
      }
      refusedPhotos.push({ file, message: error.message });
    }
    uploadedCount += 1;
    onProgress({ uploadedCount, totalCount });
  }

  onProgress({ uploadedCount, totalCount });
  await Promise.all(remainingFiles.map(uploadFile));
  return refusedPhotos;
}

/** Uploads the photos, then commits `rows`. A refused photo changes the preview, so it stops there. */
export async function runImport(
  rows: ImportableRow[],
  onProgress: (progress: ImportProgress) => void,
): Promise<{ refusedPhotos: RefusedPhoto[]; results: ImportResult[] | null }> {
  const refusedPhotos = await uploadPhotos(
    [...new Set(rows.flatMap(row => row.photoFiles))],
    onProgress,
  );
  if (refusedPhotos.length > 0) {
    return { refusedPhotos, results: null };
  }

  const listings = rows.map(row => ({
    ...row.listing,
    status: row.outcome,
    photoIds: row.photoFiles.flatMap(file => uploadedPhotoIds.get(file) ?? []),
  }));
  const { results } = await api.call(importRoutes.commitImport, { body: { listings } });
  return { refusedPhotos, results };
}
