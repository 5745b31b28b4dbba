import { mediaRoutes, type Photo } from '@gareichi/core/api/mediaRoutes';
import { isRetryableError } from '@gareichi/core/client/apiError';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { api } from './client';
import { createUploadInput } from './files';

const RETRY_COUNT = 3;
const MAX_CONCURRENT_UPLOAD_COUNT = 4;

const limitUploads = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

/** Queues the upload of `file`. Aborting `signal` drops it if it has not finished. */
export function uploadPhoto(file: File, signal?: AbortSignal): Promise<Photo> {
  return limitUploads(() =>
    pRetry(
      () => api.call(mediaRoutes.uploadPhoto, createUploadInput(mediaRoutes.uploadPhoto, file)),
      {
        retries: RETRY_COUNT,
        shouldRetry: ({ error }) => isRetryableError(error),
        signal,
      },
    ),
  );
}
