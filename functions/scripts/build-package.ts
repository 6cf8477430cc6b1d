import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions, writePackageManifest } from './build-bundle';

const FUNCTIONS_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Writes a package that installs and runs without the repository. */
export async function buildFunctions(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await writePackageManifest(outputDirectory);
  await build(getBundleOptions(path.join(FUNCTIONS_DIRECTORY, 'src/index.ts'), outputDirectory));
  await cp(path.join(FUNCTIONS_DIRECTORY, 'region'), path.join(outputDirectory, 'region'), {
    recursive: true,
  });
}
