import { randomUUID } from 'node:crypto';
import type { PickResult, RotationDegrees } from '../../../../app/src/domain/device/photoServices';
import type { DraftContext } from '../../../../app/src/domain/drafts/draftContext';

const DURABLE_URI_PREFIX = 'durable:';

export type OperationName =
  'read' | 'write' | 'delete' | 'pick' | 'convert' | 'request' | 'response';

/** Runs before each operation. It can reject to fail the operation, or never resolve to stop it. */
export type OperationHook = (name: OperationName) => Promise<void>;

/** The state of a phone that outlives the app's process. */
export class MemoryDevice {
  readonly storedValues = new Map<string, string>();
  readonly durableFiles = new Map<string, Buffer>();
  readonly temporaryFiles = new Map<string, Buffer>();
  readonly conversions: { sourceUri: string; rotation: RotationDegrees }[] = [];
  readonly recordedErrors: Error[] = [];
  /** What the camera or the library returns next, whatever the selection limit. */
  pickerPhotos: Buffer[] = [];

  createServices(beforeOperation: OperationHook): DraftContext['device'] {
    async function runOperation<Result>(
      name: OperationName,
      operation: () => Result,
    ): Promise<Awaited<Result>> {
      await beforeOperation(name);
      return await operation();
    }
    const pickPhotos = (): Promise<PickResult> =>
      runOperation('pick', () => ({
        status: 'picked',
        photos: this.pickerPhotos.map(bytes => ({ uri: this.writeTemporaryFile(bytes) })),
      }));

    return {
      storage: {
        getItem: key => runOperation('read', () => this.storedValues.get(key) ?? null),
        getAllKeys: () => runOperation('read', () => [...this.storedValues.keys()]),
        setItem: (key, value) =>
          runOperation('write', () => void this.storedValues.set(key, value)),
        removeItem: key => runOperation('delete', () => void this.storedValues.delete(key)),
      },
      photoPicker: { takePhoto: pickPhotos, pickPhotos },
      photoProcessor: {
        convertToJpeg: (sourceUri, rotation) =>
          runOperation('convert', async () => {
            this.conversions.push({ sourceUri, rotation });
            const bytes = sourceUri.startsWith('http')
              ? Buffer.from(await (await fetch(sourceUri)).arrayBuffer())
              : this.readFile(sourceUri);
            return this.writeTemporaryFile(bytes);
          }),
      },
      photoFileStore: {
        saveFile: (uri, name) =>
          runOperation('write', () => void this.durableFiles.set(name, this.readFile(uri))),
        getFileUri: name =>
          runOperation('read', () =>
            this.durableFiles.has(name) ? DURABLE_URI_PREFIX + name : null,
          ),
        deleteFile: name => runOperation('delete', () => void this.durableFiles.delete(name)),
        listFileNames: () => runOperation('read', () => [...this.durableFiles.keys()]),
        createUploadPart: uri =>
          runOperation('read', () => new File([new Uint8Array(this.readFile(uri))], 'photo.jpg')),
      },
      crashReporter: {
        recordError: error => this.recordedErrors.push(error),
        addBreadcrumb: () => undefined,
      },
    };
  }

  private writeTemporaryFile(bytes: Buffer): string {
    const uri = `temporary:${randomUUID()}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  private readFile(uri: string): Buffer {
    const bytes =
      this.temporaryFiles.get(uri) ?? this.durableFiles.get(uri.slice(DURABLE_URI_PREFIX.length));
    if (bytes === undefined) {
      throw new Error(`File ${uri} does not exist`);
    }
    return bytes;
  }
}
