import type { DeviceServices } from '../../../app/src/domain/device/deviceServices';

export interface MemoryDevice extends Pick<
  DeviceServices,
  'keychain' | 'storage' | 'crashReporter'
> {
  recordedErrors: Error[];
}

export function createMemoryDevice(): MemoryDevice {
  const values = new Map<string, string>();
  const recordedErrors: Error[] = [];
  const storage: DeviceServices['storage'] = {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
  return {
    storage,
    recordedErrors,
    keychain: {
      readSecret: () => storage.getItem('secret'),
      writeSecret: secret => storage.setItem('secret', secret),
      deleteSecret: () => storage.removeItem('secret'),
    },
    crashReporter: { recordError: error => recordedErrors.push(error), addBreadcrumb: () => null },
  };
}
