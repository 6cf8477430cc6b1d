export const PAYMENT_ERROR_CODES = {
  cardRequired: 'PRECONDITION_FAILED',
  paymentOverdue: 'PRECONDITION_FAILED',
  payoutAccountRequired: 'PRECONDITION_FAILED',
  cardRejected: 'BAD_REQUEST',
  cardsNotAccepted: 'PRECONDITION_FAILED',
  cardInUse: 'PRECONDITION_FAILED',
  cardDeclined: 'PAYMENT_REQUIRED',
  bankAccountRequired: 'BAD_REQUEST',
  paymentStatusChanged: 'CONFLICT',
  rideNotCompleted: 'PRECONDITION_FAILED',
  ratingClosed: 'PRECONDITION_FAILED',
  alreadyRated: 'CONFLICT',
} as const;
