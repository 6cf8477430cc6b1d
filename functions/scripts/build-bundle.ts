import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/**
 * Installed beside the bundle: the runtime loads the Firebase SDKs itself, they load Express, and
 * Valhalla is a native addon. Everything else is bundled, because a deployment uploads no
 * workspace packages.
 */
const EXTERNAL_PACKAGES = [
  '@valhallajs/valhallajs',
  'express',
  'firebase-admin',
  'firebase-functions',
];
const BUNDLE_DIRECTORY = 'lib';
const LOCK_FILE = new URL('../../package-lock.json', import.meta.url);

// Bundled CommonJS packages call require() for Node's built-in modules.
const REQUIRE_SHIM =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryPoint },
    outdir: path.join(outputDirectory, BUNDLE_DIRECTORY),
    bundle: true,
    // A module behind import() gets its own file, which a cold start does not parse.
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_SHIM },
    logLevel: 'warning',
  };
}

/** Writes the bundle's package.json, pinned to the dependency versions that the tests ran on. */
export async function writePackageManifest(outputDirectory: string): Promise<void> {
  const lock: { packages: Record<string, { version: string }> } = JSON.parse(
    await readFile(LOCK_FILE, 'utf8'),
  );
  const manifest = {
    name: 'liftgate-functions',
    private: true,
    type: 'module',
    main: `${BUNDLE_DIRECTORY}/index.js`,
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, lock.packages[`node_modules/${name}`]?.version]),
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
