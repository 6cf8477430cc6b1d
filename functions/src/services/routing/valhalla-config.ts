import path from 'node:path';

import { TILE_DIRECTORY_NAME } from './region-files';
import defaults from './valhalla-defaults.json';

/** The binding keeps a cache in each of Node's 4 worker threads, and an instance has 1 GiB. */
const TILE_CACHE_SIZE_BYTES = 50_000_000;

/**
 * The defaults are the output of `valhalla build_config`, reduced to car routing. They are
 * committed because that command needs Python.
 */
export function createValhallaConfig(regionDirectory: string) {
  const tileDirectory = path.resolve(regionDirectory, TILE_DIRECTORY_NAME);
  return {
    ...defaults,
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: tileDirectory,
      max_cache_size: TILE_CACHE_SIZE_BYTES,
    },
  };
}
