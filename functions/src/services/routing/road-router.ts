import { access } from 'node:fs/promises';

import { MAX_ROAD_DISTANCE_M } from '@liftgate/domain/address-search';
import type { Coordinates, Route } from '@liftgate/domain/geography';
import { z } from 'zod';

import { ProcedureError } from '../../api/procedure-error';
import type { RouteOptions } from './routing-service';
import { createValhallaConfig } from './valhalla-config';

const NO_NEARBY_ROAD_CODE = 171;
/** Too far apart, in unconnected networks, or without a legal path. */
const NO_ROUTE_CODES = [154, 170, 442, 443];

/** Keeps through-traffic out of estates. A penalty affects the choice of route, not its duration. */
const ESTATE_PENALTY_SECONDS = 1800;
const COSTING = {
  costing: 'auto',
  costing_options: {
    auto: {
      gate_penalty: ESTATE_PENALTY_SECONDS,
      private_access_penalty: ESTATE_PENALTY_SECONDS,
      destination_only_penalty: ESTATE_PENALTY_SECONDS,
    },
  },
};

const valhallaErrorSchema = z.object({ code: z.number() });
const routeResponseSchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});
const locateResponseSchema = z.tuple([z.object({ edges: z.array(z.unknown()).nullable() })]);

/** Valhalla snaps to the nearest edge, including a motorway, a tunnel or a ferry route. */
const STOP_SEARCH_FILTER = { max_road_class: 'trunk', exclude_tunnel: true, exclude_ferry: true };

function toLocation({ lat, lng }: Coordinates) {
  return { lat, lon: lng, search_cutoff: MAX_ROAD_DISTANCE_M };
}

function toStopLocation(point: Coordinates) {
  return { ...toLocation(point), search_filter: STOP_SEARCH_FILTER };
}

/**
 * No actor may be garbage-collected: the binding can then route a later actor's requests on the
 * collected one's tiles.
 */
const retainedActors = new Set<object>();

export async function loadRoadRouter(regionDirectory: string) {
  const config = createValhallaConfig(regionDirectory);
  // Without its tiles, Valhalla starts and reports every point as far from a road.
  await access(config.mjolnir.tile_dir);
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(config);
  retainedActors.add(actor);

  async function isNearRoad(location: ReturnType<typeof toLocation>): Promise<boolean> {
    const response = await actor.locate({ ...COSTING, locations: [location] });
    return Boolean(locateResponseSchema.parse(response)[0].edges?.length);
  }

  async function getRoute(
    from: Coordinates,
    to: Coordinates,
    options?: RouteOptions,
  ): Promise<Route> {
    const origin = options?.startsAtVehicle ? toLocation(from) : toStopLocation(from);
    const destination = toStopLocation(to);
    try {
      const locations = [origin, destination];
      const response = await actor.route({ ...COSTING, locations, directions_type: 'none' });
      const { summary, legs } = routeResponseSchema.parse(response).trip;
      return {
        distanceKm: summary.length,
        durationMin: summary.time / 60,
        polyline: legs[0].shape,
      };
    } catch (error) {
      const code = valhallaErrorSchema.safeParse(error).data?.code ?? 0;
      if (code !== NO_NEARBY_ROAD_CODE && !NO_ROUTE_CODES.includes(code)) throw error;
      if (!(await isNearRoad(origin))) throw new ProcedureError('pickupOffRoad');
      if (!(await isNearRoad(destination))) throw new ProcedureError('destinationOffRoad');
      throw new ProcedureError('routeUnavailable');
    }
  }

  return { getRoute };
}
