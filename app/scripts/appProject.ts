import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function getPackageDirectory(packageName: string): string {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules', packageName);
}

/** Runs `command` in the app's directory and returns its output. Throws on a non-zero exit code. */
export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
}
