export const ACCOUNT_ERROR_CODES = {
  signInCodeInvalid: 'UNAUTHORIZED',
  signInCodeExpired: 'UNAUTHORIZED',
  mailUnavailable: 'SERVICE_UNAVAILABLE',
  passkeysUnavailable: 'PRECONDITION_FAILED',
  passkeyRejected: 'UNAUTHORIZED',
  passkeyUnknown: 'UNAUTHORIZED',
  tooManyPasskeys: 'PRECONDITION_FAILED',
  homeOutsideCommunity: 'BAD_REQUEST',
  photoInvalid: 'BAD_REQUEST',
  deletionBlockedByRide: 'PRECONDITION_FAILED',
} as const;
