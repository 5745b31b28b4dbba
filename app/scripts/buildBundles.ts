import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  APP_DIRECTORY,
  getPackageDirectory,
  PLATFORMS,
  runCommand,
  type Platform,
} from './appProject';
import { findToolingSources } from './toolingSources';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

const HERMES_COMPILER_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

const indexedSourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

function printFileSize(filePath: string): void {
  const megabytes = statSync(filePath).size / 1e6;
  console.log(`${path.relative(APP_DIRECTORY, filePath)}: ${megabytes.toFixed(1)} MB`);
}

/** Runs the command that Gradle and Xcode run for a release build. */
function bundleJavaScript(platform: Platform, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': path.join(APP_DIRECTORY, 'index.js'),
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
    '--max-workers': '2',
  };
  runCommand('expo', ['export:embed', ...Object.entries(options).flat()]);
  printFileSize(bundlePath);
}

function assertNoToolingSources(bundlePath: string): void {
  const { sections } = indexedSourceMapSchema.parse(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  const toolingSources = findToolingSources(sections.flatMap(section => section.map.sources));
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} must not contain ${toolingSources.join(', ')}`);
  }
}

/** Writes the bytecode, and beside it a source map from the bytecode to the original sources. */
function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = HERMES_COMPILER_BY_HOST[host];
  if (!compilerPath) {
    console.warn(`Skipped ${bytecodePath}: hermes-compiler has no binary for ${host}`);
    return;
  }

  const compiler = path.join(getPackageDirectory('hermes-compiler'), 'hermesc', compilerPath);
  runCommand(compiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'scripts/compose-source-maps.js'),
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    '-o',
    `${bytecodePath}.map`,
  ]);
  printFileSize(bytecodePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.js');
  mkdirSync(platformDirectory, { recursive: true });
  bundleJavaScript(platform, bundlePath);
  assertNoToolingSources(bundlePath);
  compileBytecode(bundlePath, path.join(platformDirectory, 'index.hbc'));
}
