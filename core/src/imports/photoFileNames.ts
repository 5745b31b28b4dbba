import { withMessage } from '../validation/fieldErrors';
import { createTextSchema } from '../validation/fieldSchemas';

const MAX_FILE_NAME_LENGTH = 255;

export const photoFileNameSchema = createTextSchema(MAX_FILE_NAME_LENGTH).refine(
  fileName => !/[/\\]/.test(fileName),
  withMessage({
    ja: 'URLやフォルダ名は使えません。写真のファイル名だけを入力してください',
    en: "Enter only the photo's file name, not a URL or a folder",
  }),
);

/** Names match whatever their case, and macOS writes kana with separate voicing marks. */
export function toPhotoKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}
