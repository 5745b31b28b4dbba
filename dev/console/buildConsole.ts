import path from 'node:path';
import { build } from 'vite';

const CONSOLE_ROOT = path.resolve(import.meta.dirname, '../../console');

/** Bundles the console into `outputDirectory` with its release configuration. */
export async function buildConsole(outputDirectory: string): Promise<void> {
  await build({
    root: CONSOLE_ROOT,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}
