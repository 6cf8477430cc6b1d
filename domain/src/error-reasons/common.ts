export const COMMON_ERROR_CODES = {
  signedOut: 'UNAUTHORIZED',
  notMember: 'FORBIDDEN',
  notAdmin: 'FORBIDDEN',
  suspensionPending: 'FORBIDDEN',
  notFound: 'NOT_FOUND',
  invalidInput: 'BAD_REQUEST',
  requestTooLarge: 'PAYLOAD_TOO_LARGE',
  appOutdated: 'PRECONDITION_FAILED',
  rateLimited: 'TOO_MANY_REQUESTS',
  internal: 'INTERNAL_SERVER_ERROR',
} as const;
