import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import { describe, expect, test } from 'vitest';

import {
  buildTestRegion,
  createTemporaryDirectory,
  createWay,
  toCoordinates,
  writeExtract,
} from './test-map';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SAMPLE_PATH = path.join(ROOT_DIRECTORY, 'dev/sample-region/neubrandenburg.osm.pbf');
const MAP = { ways: [createWay({ highway: 'residential', name: 'Main Road' }, 0, 0, 1000, 0)] };

function runScript(name, ...scriptArguments) {
  return execa('npm', ['run', '--silent', name, '--', ...scriptArguments], {
    cwd: ROOT_DIRECTORY,
    reject: false,
  });
}

function runBuild(extractPath, outputDirectory) {
  return runScript('region:build', extractPath, '--output-directory', outputDirectory);
}

async function runQuery(...queryArguments) {
  const { outputDirectory } = await buildTestRegion(MAP);
  return runScript('region:query', '--region-directory', outputDirectory, ...queryArguments);
}

function formatPoint(point) {
  const { lat, lng } = toCoordinates(point);
  return `${lat},${lng}`;
}

async function writeInputFile(content) {
  const filePath = path.join(await createTemporaryDirectory(), 'input.osm.pbf');
  await writeFile(filePath, content);
  return filePath;
}

/** Returns every path under `directory`, with the content of each file. */
async function readTree(directory) {
  const names = (await readdir(directory, { recursive: true })).sort();
  const readEntry = (name) =>
    path.extname(name) ? readFile(path.join(directory, name), 'base64') : null;
  return Promise.all(names.map(async (name) => [name, await readEntry(name)]));
}

describe('region:build', () => {
  test.each([
    { name: 'missing', createExtract: async () => 'missing.osm.pbf', expected: 'does not exist' },
    { name: 'empty', createExtract: () => writeInputFile(''), expected: 'not an .osm.pbf file' },
    {
      name: 'not PBF',
      createExtract: () => writeInputFile('<?xml version="1.0"?><osm/>'),
      expected: 'not an .osm.pbf file',
    },
    {
      name: 'truncated',
      createExtract: async () =>
        writeInputFile((await readFile(SAMPLE_PATH)).subarray(0, 1_200_000)),
      expected: 'is truncated',
    },
    {
      name: 'without roads',
      createExtract: () =>
        writeExtract({ ways: [createWay({ highway: 'footway' }, 0, 0, 100, 0)] }),
      expected: 'no roads',
    },
  ])(
    'refuses an extract that is $name and keeps the region',
    async ({ createExtract, expected }) => {
      const { outputDirectory } = await buildTestRegion(MAP);
      const treeBefore = await readTree(path.dirname(outputDirectory));

      const result = await runBuild(await createExtract(), outputDirectory);

      expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expected) });
      expect(await readTree(path.dirname(outputDirectory))).toEqual(treeBefore);
    },
  );

  test('refuses to replace a directory that is not a region', async () => {
    const outputDirectory = await createTemporaryDirectory();
    await mkdir(path.join(outputDirectory, 'photos'));

    const result = await runBuild(await writeExtract(MAP), outputDirectory);

    expect(result.stderr).toContain('not part of a region');
    expect(await readdir(outputDirectory)).toEqual(['photos']);
  });

  test('replaces an earlier region with a copy of the committed one', async () => {
    const { outputDirectory } = await buildTestRegion(MAP);
    const committedDirectory = path.join(ROOT_DIRECTORY, 'functions/region');
    const listFiles = async (directory) => (await readdir(directory, { recursive: true })).sort();
    const readAddresses = (directory) => readFile(path.join(directory, 'addresses.json'), 'utf8');

    const result = await runBuild(SAMPLE_PATH, outputDirectory);

    expect(result.stdout).toContain('Built Neubrandenburg');
    expect(await listFiles(outputDirectory)).toEqual(await listFiles(committedDirectory));
    expect(
      (await readAddresses(outputDirectory)) === (await readAddresses(committedDirectory)),
    ).toBe(true);
  });
});

describe('region:query', () => {
  test('prints a route between negative latitudes as JSON', async () => {
    const { stdout } = await runQuery('route', formatPoint([100, 0]), formatPoint([900, 0]));

    expect(JSON.parse(stdout)).toEqual({
      distanceKm: expect.closeTo(0.8),
      durationMin: expect.any(Number),
    });
  });

  test('prints search results as JSON', async () => {
    const { stdout } = await runQuery('search', 'main', 'rd');

    expect(JSON.parse(stdout)).toMatchObject([{ address: 'Main Road', lat: -26.1 }]);
  });

  test('gives the reason for an unavailable route', async () => {
    const result = await runQuery('route', formatPoint([100, 0]), formatPoint([100, 900]));

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'Route unavailable: the destination is more than 250 m from a usable road.',
    });
  });

  test('names a malformed coordinate pair', async () => {
    const result = await runQuery('route', '91,0', '0,0');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('"91,0"') });
  });
});
