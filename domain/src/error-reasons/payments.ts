export const PAYMENT_ERROR_CODES = {
  cardRequired: 'PRECONDITION_FAILED',
  paymentOverdue: 'PRECONDITION_FAILED',
  payoutAccountRequired: 'PRECONDITION_FAILED',
} as const;
