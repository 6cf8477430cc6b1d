export const ACCOUNT_ERROR_CODES = {
  signInCodeInvalid: 'UNAUTHORIZED',
} as const;
