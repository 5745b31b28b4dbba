import type { PhotoFileStore } from './device/photoServices';

/** Builds the body of `POST /media` for the JPEG at `uri`. */
export async function createPhotoForm(fileStore: PhotoFileStore, uri: string): Promise<FormData> {
  const form = new FormData();
  // createUploadPart returns the part type of the platform, which is a Blob only outside phones.
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- DOM types need it.
  form.append('file', (await fileStore.createUploadPart(uri)) as Blob);
  return form;
}
