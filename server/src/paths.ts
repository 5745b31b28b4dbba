import { fileURLToPath } from 'node:url';

// This module runs from server/src or server/dist, which are at the same depth.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));
