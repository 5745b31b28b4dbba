export interface PickedPhoto {
  /** A temporary file that the operating system may delete at any time. */
  uri: string;
}

export type PickResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  takePhoto(): Promise<PickResult>;
  /** Older Android pickers ignore `selectionLimit`, so the caller enforces it again. */
  pickPhotos(selectionLimit: number): Promise<PickResult>;
}

export type RotationDegrees = 0 | 90 | 180 | 270;

export interface PhotoProcessor {
  /**
   * Writes an upright, compressed JPEG of at most 1600 px on the long edge, rotated clockwise by
   * `rotationDegrees`, and returns the URI of that temporary file.
   */
  convertToJpeg(sourceUri: string, rotationDegrees: RotationDegrees): Promise<string>;
}

/** Durable photo storage. Files are keyed by name because iOS moves the app's directory on update. */
export interface PhotoFileStore {
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to `null` when `fileName` does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Does nothing when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns the value that this platform's `FormData` accepts for the JPEG at `uri`. */
  createUploadPart(uri: string): Promise<object>;
}
