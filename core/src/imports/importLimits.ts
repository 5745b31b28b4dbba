export const MAX_IMPORT_ROW_COUNT = 500;
export const MAX_IMPORT_MEGABYTES = 6;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const ROW_LIMIT_TEXT = {
  ja: `一度に取り込めるのは${MAX_IMPORT_ROW_COUNT}行までです。ファイルを分けてください`,
  en: `An import can have up to ${MAX_IMPORT_ROW_COUNT} rows. Split the file`,
};
