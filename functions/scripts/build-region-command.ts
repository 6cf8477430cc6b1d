import { buildRegion } from './region/build-region';
import { CommandError } from './region/command-error';
import {
  parseArguments,
  resolvePath,
  resolveRegionDirectory,
  runCommand,
} from './region/command-line';

const USAGE = 'Usage: npm run region:build -- EXTRACT.osm.pbf [--output-directory DIR]';

await runCommand(async () => {
  const { positionals, optionValue } = parseArguments('output-directory', USAGE);
  const [extractPath] = positionals;
  if (extractPath === undefined || positionals.length > 1) throw new CommandError(USAGE);

  const outputDirectory = resolveRegionDirectory(optionValue);
  const startedAt = performance.now();
  const { roadCount, gateCount, addressFile } = await buildRegion({
    extractPath: resolvePath(extractPath),
    outputDirectory,
    onProgress: console.log,
  });

  const streets = addressFile.entries.filter(({ kind }) => kind === 'street');
  const houseCount = streets.reduce((sum, { houses }) => sum + houses.length, 0);
  const durationSeconds = (performance.now() - startedAt) / 1000;
  console.log(`
Built ${addressFile.areaName} in ${durationSeconds.toFixed(1)} s: ${outputDirectory}
  Road segments          ${roadCount}
  Gates                  ${gateCount}
  Streets                ${streets.length}
  House numbers          ${houseCount}
  Venues and localities  ${addressFile.entries.length - streets.length}`);
});
