export const ROUTING_ERROR_CODES = {
  routeUnavailable: 'UNPROCESSABLE_CONTENT',
} as const;
