import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ADDRESS_FILE_NAME, TILE_DIRECTORY_NAME } from '../../src/services/routing/region-files';
import { buildRoadTiles } from './build-road-tiles';
import { createAddressFile } from './create-address-file';
import { readMapFeatures } from './map-features';
import { runOsmium } from './osmium';
import { CommandError } from './command-error';

const LICENSE_FILE_NAME = 'LICENSE.md';
const LICENSE_TEXT = `This directory is a database derived from OpenStreetMap by \`npm run region:build\`.

Map data © OpenStreetMap contributors (https://www.openstreetmap.org/copyright), available under the Open Database License 1.0 (https://opendatacommons.org/licenses/odbl/1-0/).
`;
const REGION_FILE_NAMES = [ADDRESS_FILE_NAME, TILE_DIRECTORY_NAME, LICENSE_FILE_NAME];

export interface BuildOptions {
  extractPath: string;
  outputDirectory: string;
  onProgress?: (step: string) => void;
}

/** The build replaces `outputDirectory`, so it must hold nothing but an earlier region. */
async function assertReplaceable(outputDirectory: string): Promise<void> {
  if (!existsSync(outputDirectory)) return;
  if (!(await stat(outputDirectory)).isDirectory()) {
    throw new CommandError(`The output path ${outputDirectory} is not a directory.`);
  }
  const fileNames = (await readdir(outputDirectory)).filter((name) => name !== '.DS_Store');
  const isRegion =
    fileNames.includes(ADDRESS_FILE_NAME) &&
    fileNames.every((name) => REGION_FILE_NAMES.includes(name));
  if (fileNames.length > 0 && !isRegion) {
    throw new CommandError(
      `The output directory ${outputDirectory} contains files that are not part of a region.`,
    );
  }
}

/** Sorting reads the whole file, so it also finds a truncated or non-PBF extract. */
async function sortExtract(extractPath: string, sortedPath: string): Promise<void> {
  try {
    await runOsmium(
      ...['sort', extractPath, '--input-format=pbf', '--strategy=multipass'],
      `--output=${sortedPath}`,
    );
  } catch (error) {
    if (!(error instanceof CommandError) || !error.message.includes('PBF error')) throw error;
    throw new CommandError(
      `The extract ${extractPath} is truncated or is not an .osm.pbf file (${error.message}).`,
    );
  }
}

async function replaceDirectory(target: string, replacement: string, backup: string) {
  if (!existsSync(target)) return rename(replacement, target);
  await rename(target, backup);
  try {
    await rename(replacement, target);
  } catch (error) {
    await rename(backup, target);
    throw error;
  }
}

/** Builds beside `outputDirectory` and replaces it last, so a failure leaves it unchanged. */
export async function buildRegion({ extractPath, outputDirectory, onProgress }: BuildOptions) {
  if (!existsSync(extractPath) || !(await stat(extractPath)).isFile()) {
    throw new CommandError(`The extract ${extractPath} does not exist or is not a file.`);
  }
  await assertReplaceable(outputDirectory);

  const parentDirectory = path.dirname(outputDirectory);
  await mkdir(parentDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(parentDirectory, '.region-build-'));
  const paths = {
    extractPath: path.join(temporaryDirectory, 'sorted.osm.pbf'),
    regionDirectory: path.join(temporaryDirectory, 'region'),
    temporaryDirectory,
  };

  try {
    onProgress?.('1/3 Reading the extract');
    await sortExtract(extractPath, paths.extractPath);

    onProgress?.('2/3 Building road tiles');
    await mkdir(paths.regionDirectory);
    const roadCounts = await buildRoadTiles(paths);

    onProgress?.('3/3 Building the address index');
    const extractName = path.basename(extractPath).replace(/(-latest)?(\.osm)?\.pbf$/, '');
    const addressFile = createAddressFile(await readMapFeatures(paths), extractName);
    await writeFile(
      path.join(paths.regionDirectory, ADDRESS_FILE_NAME),
      JSON.stringify(addressFile),
    );
    await writeFile(path.join(paths.regionDirectory, LICENSE_FILE_NAME), LICENSE_TEXT);

    const backupDirectory = path.join(temporaryDirectory, 'previous-region');
    await replaceDirectory(outputDirectory, paths.regionDirectory, backupDirectory);
    return { ...roadCounts, addressFile };
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
