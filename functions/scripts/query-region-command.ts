import { existsSync } from 'node:fs';
import path from 'node:path';

import { MAX_ROAD_DISTANCE_M } from '@liftgate/domain/address-search';
import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import { type Coordinates, coordinatesSchema } from '@liftgate/domain/geography';

import { ProcedureError } from '../src/api/procedure-error';
import { ADDRESS_FILE_NAME } from '../src/services/routing/region-files';
import { createRegionRoutingService } from '../src/services/routing/region-routing-service';
import type { RoutingService } from '../src/services/routing/routing-service';
import { CommandError } from './region/command-error';
import { parseArguments, resolveRegionDirectory, runCommand } from './region/command-line';

const USAGE = `Usage: npm run region:query -- [--region-directory DIR] route LAT,LNG LAT,LNG
       npm run region:query -- [--region-directory DIR] search TEXT`;

const ROUTE_ERROR_MESSAGES: Partial<Record<ErrorReason, string>> = {
  pickupOffRoad: `the origin is more than ${MAX_ROAD_DISTANCE_M} m from a usable road`,
  destinationOffRoad: `the destination is more than ${MAX_ROAD_DISTANCE_M} m from a usable road`,
};

function parseCoordinates(text: string): Coordinates {
  const [lat, lng, ...otherValues] = text.split(',').map((value) => Number(value.trim() || NaN));
  const { data } = coordinatesSchema.safeParse({ lat, lng });
  if (!data || otherValues.length > 0) {
    throw new CommandError(`Expected LAT,LNG in decimal degrees, but received "${text}".`);
  }
  return data;
}

async function queryRoute(routing: RoutingService, operands: string[]) {
  // A pair copied from a map has a space after its comma, which the shell splits on.
  const pairs = operands
    .join(' ')
    .trim()
    .replace(/\s*,\s*/g, ',')
    .split(/\s+/);
  const [from, to] = pairs.map(parseCoordinates);
  if (!from || !to || pairs.length > 2) throw new CommandError(USAGE);
  try {
    const { distanceKm, durationMin } = await routing.getRoute(from, to);
    return { distanceKm, durationMin: Number(durationMin.toFixed(2)) };
  } catch (error) {
    if (!(error instanceof ProcedureError)) throw error;
    const cause = ROUTE_ERROR_MESSAGES[error.reason] ?? 'no road connects the two points';
    throw new CommandError(`Route unavailable: ${cause}.`);
  }
}

async function querySearch(routing: RoutingService, operands: string[]) {
  const results = await routing.searchAddresses(operands.join(' '), null);
  return results.map(({ address, lat, lng, locality, isApproximate }) => ({
    address,
    lat,
    lng,
    locality,
    isApproximate,
  }));
}

await runCommand(async () => {
  const { positionals, optionValue } = parseArguments('region-directory', USAGE);
  const [action, ...operands] = positionals;
  if ((action !== 'route' && action !== 'search') || operands.length === 0) {
    throw new CommandError(USAGE);
  }
  const regionDirectory = resolveRegionDirectory(optionValue);
  if (!existsSync(path.join(regionDirectory, ADDRESS_FILE_NAME))) {
    throw new CommandError(`${regionDirectory} contains no region. Run \`npm run region:build\`.`);
  }

  const queryRegion = action === 'route' ? queryRoute : querySearch;
  const result = await queryRegion(createRegionRoutingService(regionDirectory), operands);
  console.log(JSON.stringify(result, null, 2));
});
