import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { RELEASE_ENV } from './release-env';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../mobile');
const PLATFORMS = ['ios', 'android'];

/** Source maps name each bundled module by its path from the repository root. */
async function listBundledModules(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map in ${bundleDirectory}.`);
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(path.join(bundleDirectory, mapName), 'utf8'),
  );
  return sourceMap.sources;
}

async function assertNoDevModules(platform: string): Promise<void> {
  const modulePaths = await listBundledModules(platform);
  if (!modulePaths.includes('/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not list /mobile/index.ts.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    /^\/(dev|functions)\//.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or functions/`);
}

await execa(
  'expo',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  { cwd: MOBILE_DIRECTORY, stdio: 'inherit', env: { ...RELEASE_ENV, EXPO_OFFLINE: '1' } },
);
for (const platform of PLATFORMS) await assertNoDevModules(platform);
