export const PING_INTERVAL_MS = 5_000;
/** A ping older than this is shown as "Location stale". */
export const PING_STALE_AGE_MS = 30_000;
/** Further from the route than GPS error explains. */
export const OFF_ROUTE_DISTANCE_KM = 0.08;
/** A phone asks for a new route at most this often. */
export const REROUTE_INTERVAL_MS = 30_000;
