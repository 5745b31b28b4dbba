import { createUuid } from '../createUuid';
import { activityActions } from './draftActivitySlice';
import type { DraftContext } from './draftContext';

// A file's name starts with its draft's id, so ownership is known even for an unreadable draft.
const DRAFT_ID_SEPARATOR = '_';

export function getFileDraftId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf(DRAFT_ID_SEPARATOR));
}

/** Puts the current URI of `fileName` in the store, if the file exists. */
export async function locateFile({ store, device }: DraftContext, fileName: string): Promise<void> {
  const uri = await device.photoFileStore.getFileUri(fileName);
  if (uri !== null) {
    store.dispatch(activityActions.fileLocated({ fileName, uri }));
  }
}

/** Copies `sourceUri` to durable storage and returns the new file's name. */
export async function saveDraftFile(
  context: DraftContext,
  draftId: string,
  sourceUri: string,
  extension: 'original' | 'jpg',
): Promise<string> {
  const fileName = `${draftId}${DRAFT_ID_SEPARATOR}${createUuid()}.${extension}`;
  await context.device.photoFileStore.saveFile(sourceUri, fileName);
  await locateFile(context, fileName);
  return fileName;
}

export async function deleteFiles(
  { device }: DraftContext,
  shouldDelete: (fileName: string) => boolean,
): Promise<void> {
  const fileNames = await device.photoFileStore.listFileNames();
  await Promise.all(
    fileNames.filter(shouldDelete).map(fileName => device.photoFileStore.deleteFile(fileName)),
  );
}
