export const ROUTING_ERROR_CODES = {
  routeUnavailable: 'UNPROCESSABLE_CONTENT',
  pickupOffRoad: 'UNPROCESSABLE_CONTENT',
  destinationOffRoad: 'UNPROCESSABLE_CONTENT',
} as const;
