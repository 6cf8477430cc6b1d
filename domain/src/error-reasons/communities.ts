export const COMMUNITY_ERROR_CODES = {
  inviteCodeUnknown: 'NOT_FOUND',
} as const;
