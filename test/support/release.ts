import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import pRetry from 'p-retry';
import packageManifest from '../../package.json' with { type: 'json' };
import type { Deployment } from './deployment';
import type { ServerProcess } from './serverProcess';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const runCommand = promisify(execFile);

/** A production build, laid out as in a checkout. */
export interface Release extends AsyncDisposable {
  directory: string;
  /** Runs the `start` script, without npm as its parent, with the deployment's settings and `overrides`. */
  startServer: (deployment: Deployment, overrides?: Record<string, string>) => ServerProcess;
}

/** Vite runs one build of a workspace at a time, so this waits for another worker's to end. */
async function buildWorkspace(workspace: string, viteArguments: string[]): Promise<void> {
  const options = { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } };
  await pRetry(
    () => runCommand('npm', ['run', 'build', '-w', workspace, '--', ...viteArguments], options),
    {
      retries: 30,
      factor: 1,
      randomize: true,
      shouldRetry: ({ error }) => error.message.includes('Found another Vite build process'),
    },
  );
}

/** Runs each workspace's build script, leaving the checkout's own `dist` and `.env` untouched. */
export async function buildRelease(
  workspaces: ('server' | 'console')[],
  viteArguments: string[] = [],
): Promise<Release> {
  // Inside the repository, so that Node resolves the installed packages.
  const cacheDirectory = path.join(REPOSITORY_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'release-'));

  for (const workspace of workspaces) {
    const outputDirectory = path.join(directory, workspace, 'dist');
    await buildWorkspace(workspace, ['--sourcemap', '--outDir', outputDirectory, ...viteArguments]);
  }
  for (const relativePath of ['package.json', 'server/migrations']) {
    await cp(path.join(REPOSITORY_DIRECTORY, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'server/node_modules'),
    path.join(directory, 'server/node_modules'),
  );

  return {
    directory,
    startServer: (deployment, overrides) =>
      deployment.startProcess({
        command: ['sh', '-c', packageManifest.scripts.start],
        environment: { ...deployment.environment, ...overrides },
        workingDirectory: directory,
      }),
    [Symbol.asyncDispose]: () => rm(directory, { recursive: true }),
  };
}
