export const MODERATION_ERROR_CODES = {
  reportHasNoReviewer: 'PRECONDITION_FAILED',
  reportAlreadyResolved: 'CONFLICT',
  reportSubjectDeleted: 'NOT_FOUND',
  tooManyBlocks: 'PRECONDITION_FAILED',
  licenceUnchecked: 'PRECONDITION_FAILED',
  licenceExpired: 'PRECONDITION_FAILED',
  licenceNotRequired: 'PRECONDITION_FAILED',
  licenceDateInvalid: 'BAD_REQUEST',
  licenceChanged: 'CONFLICT',
  ownLicence: 'FORBIDDEN',
} as const;
