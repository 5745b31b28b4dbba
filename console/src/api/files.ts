import type { RouteContract } from '@gareichi/core/api/routeContract';
import { ApiError } from '@gareichi/core/client/apiError';
import { RequestError } from '@gareichi/core/errors/requestError';
import { getLanguage } from '../i18n/i18n';

/** Makes the browser download `contents` under `fileName`. */
export function saveFile(contents: BlobPart, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href));
}

/** Builds the input of an upload route. Throws the route's own refusal if `file` is too large. */
export function createUploadInput(
  { upload }: Required<Pick<RouteContract, 'upload'>>,
  file: File,
): { form: FormData } {
  if (file.size > upload.maxBytes) {
    const refusal = new RequestError(upload.tooLargeCode);
    throw new ApiError(refusal.status, refusal.toBody(getLanguage()));
  }
  const form = new FormData();
  form.append('file', file, file.name);
  return { form };
}
