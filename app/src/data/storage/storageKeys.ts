export const STORAGE_KEYS = { settings: 'settings', queryCache: 'queryCache' } as const;
