import path from 'node:path';

export const BROWSER_APP_DIRECTORY = path.resolve(import.meta.dirname, '../../../.cache/test-app');
