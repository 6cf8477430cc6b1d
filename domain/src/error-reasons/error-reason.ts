import { ACCOUNT_ERROR_CODES } from './accounts';
import { COMMON_ERROR_CODES } from './common';
import { COMMUNITY_ERROR_CODES } from './communities';
import { MODERATION_ERROR_CODES } from './moderation';
import { PAYMENT_ERROR_CODES } from './payments';
import { RIDE_ERROR_CODES } from './rides';
import { ROUTING_ERROR_CODES } from './routing';
import { SERIES_ERROR_CODES } from './series';

/** Each reason for which the API refuses a call, with the tRPC code that sets its HTTP status. */
export const ERROR_CODES = {
  ...COMMON_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...COMMUNITY_ERROR_CODES,
  ...MODERATION_ERROR_CODES,
  ...ROUTING_ERROR_CODES,
  ...RIDE_ERROR_CODES,
  ...SERIES_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
};

export type ErrorReason = keyof typeof ERROR_CODES;

/** Values that the reason's text interpolates. */
export type ErrorDetails = Record<string, string | number>;
