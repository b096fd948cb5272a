import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleFunctions } from '@rafters/functions/scripts/bundleFunctions';
import { runCommand } from '@rafters/functions/scripts/runCommand';

import { runExpo } from './expo';
import { ROOT_DIRECTORY } from './paths';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const DEV_SOURCE_PATTERN = /^(dev|test|node_modules\/@rafters\/dev)\//;

function readSourcePaths(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

/** Returns the paths, from the project root, of the modules in the bundle for `platform`. */
function readAppSourcePaths(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readSourcePaths(path.join(bundleDirectory, fileName)))
    .map((sourcePath) => sourcePath.replace(/^\//, ''));
}

function checkBundle(name: string, sourcePaths: string[], entryPath: string): void {
  // Paths in an unexpected form would match no directory, and the check would pass on anything.
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`The source map of the ${name} bundle does not list ${entryPath}`);
  }
  const devSources = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath));
  if (devSources.length > 0) {
    throw new Error(`The ${name} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`The ${name} bundle has ${sourcePaths.length} modules, none from dev/ or test/.`);
}

async function checkFunctionsBundle(): Promise<void> {
  await bundleFunctions(FUNCTIONS_DIRECTORY, 'src/index.ts');
  const sourcePaths = readSourcePaths(path.join(FUNCTIONS_DIRECTORY, 'lib/index.js.map')).map(
    (sourcePath) => path.posix.join('functions/lib', sourcePath),
  );
  checkBundle('functions', sourcePaths, 'functions/src/index.ts');
}

function checkAppBundles(): void {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'rafters-export-'));
  // Hermes has no compiler for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  try {
    runExpo(ROOT_DIRECTORY, [
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      `--output-dir=${exportDirectory}`,
      ...bytecodeOptions,
    ]);
    for (const platform of ['ios', 'android']) {
      checkBundle(platform, readAppSourcePaths(exportDirectory, platform), 'index.ts');
    }
  } finally {
    rmSync(exportDirectory, { recursive: true });
  }
}

runCommand(async () => {
  await checkFunctionsBundle();
  checkAppBundles();
});
