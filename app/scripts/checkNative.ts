// Checks the parts of a native build that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { existsSync, globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import {
  APP_DIRECTORY,
  getPackageDirectory,
  PLATFORMS,
  runCommand,
  type Platform,
} from './appProject';

const packageManifestSchema = z.object({
  dependencies: z.record(z.string(), z.string()).default({}),
  codegenConfig: z
    .object({ name: z.string(), includesGeneratedCode: z.boolean().optional() })
    .optional(),
});
const reactNativeLinksSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoLinksSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function readPackageManifest(directory: string): z.output<typeof packageManifestSchema> {
  return packageManifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
}

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--json', '--platform', platform]),
  );
}

function listLinkedPackages(platform: Platform): string[] {
  const { dependencies } = reactNativeLinksSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const { modules } = expoLinksSchema.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

function checkAutolinking(platform: Platform, linkedPackages: string[]): void {
  const nativeDependencies = Object.keys(readPackageManifest(APP_DIRECTORY).dependencies).filter(
    packageName => existsSync(path.join(getPackageDirectory(packageName), 'android')),
  );
  const unlinkedPackages = nativeDependencies.filter(
    packageName => !linkedPackages.includes(packageName),
  );
  assert(
    linkedPackages.includes('expo-image'),
    `${platform}: expo-image does not resolve as an Expo module`,
  );
  assert(
    unlinkedPackages.length === 0,
    `${platform}: not autolinked: ${unlinkedPackages.join(', ')}`,
  );
  console.log(`${platform}: ${nativeDependencies.length} native dependencies autolink`);
}

function listGeneratedFileNames(platform: Platform): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gareichi-codegen-'));
  try {
    runCommand('react-native', [
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    ]);
    return globSync('**/*', { cwd: outputDirectory }).map(filePath => path.basename(filePath));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function checkCodegen(platform: Platform, linkedPackages: string[]): void {
  const specNames = linkedPackages.flatMap(packageName => {
    const { codegenConfig } = readPackageManifest(getPackageDirectory(packageName));
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  const fileNames = listGeneratedFileNames(platform);
  const missingSpecs = specNames.filter(
    specName => !fileNames.some(fileName => fileName.startsWith(specName)),
  );
  assert(
    missingSpecs.length === 0,
    `${platform}: codegen wrote nothing for ${missingSpecs.join(', ')}`,
  );
  console.log(`${platform}: codegen generates ${specNames.length} specs`);
}

function readAndroidPermissions(manifestPath: string): string[] {
  return readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [];
}

/** The app's manifest must declare or remove each permission in a library's source manifest. */
function checkAndroidPermissions(linkedPackages: string[]): void {
  const reviewedPermissions = readAndroidPermissions(
    path.join(APP_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
  );
  for (const packageName of linkedPackages) {
    const manifestPaths = globSync(
      path.join(getPackageDirectory(packageName), 'android/src/main/AndroidManifest*.xml'),
    );
    for (const permission of manifestPaths.flatMap(readAndroidPermissions)) {
      assert(
        reviewedPermissions.includes(permission),
        `${packageName} adds ${permission}; declare or remove it in AndroidManifest.xml`,
      );
    }
  }
  console.log('android: every library permission is declared or removed');
}

for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  checkAutolinking(platform, linkedPackages);
  checkCodegen(platform, linkedPackages);
  if (platform === 'android') {
    checkAndroidPermissions(linkedPackages);
  }
}
