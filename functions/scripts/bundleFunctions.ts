import path from 'node:path';

import { build } from 'esbuild';

/**
 * Writes `{packageDirectory}/lib/index.js` with everything inlined but the two Firebase SDKs,
 * because a deployment uploads that one directory without the other workspaces.
 */
export async function bundleFunctions(packageDirectory: string, entryPath: string): Promise<void> {
  await build({
    entryPoints: [path.join(packageDirectory, entryPath)],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: ['firebase-admin', 'firebase-functions'],
    sourcemap: true,
    sourcesContent: false,
  });
}
