import type { Waypoint } from '@liftgate/domain/geography';

/** Real addresses in the bundled sample region. */
export const SAMPLE_WAYPOINTS = {
  gate: { address: 'Walter-Karbe-Weg', lat: 53.560694, lng: 13.226655 },
  home: { address: 'Walter-Karbe-Weg 1', lat: 53.559996, lng: 13.225819 },
  school: { address: 'Albert-Einstein-Gymnasium', lat: 53.566243, lng: 13.268048 },
  airport: { address: 'Flughafen Trollenhagen', lat: 53.604494, lng: 13.299445 },
  station: { address: 'Neubrandenburg station', lat: 53.562029, lng: 13.261358 },
  shoppingCentre: { address: 'Lindetalcenter', lat: 53.554769, lng: 13.293535 },
} satisfies Record<string, Waypoint>;
