import { DEFAULT_LANGUAGE } from '@liftgate/domain/languages';

import type { Services } from '../../services/services';

/**
 * Returns the id of the account for the normalised, verified `email`.
 *
 * `userDetails` maps an email to its account. Firebase Auth does not, because a client can edit its
 * own Auth record. Auth creates that record, with the uid only, at the first custom-token sign-in.
 */
export function findOrCreateUser(
  { database }: Pick<Services, 'database'>,
  email: string,
  language = DEFAULT_LANGUAGE,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const query = database.collection('userDetails').where('email', '==', email).limit(1);
    const [existing] = (await transaction.get(query)).docs;
    if (existing) {
      transaction.update(existing.ref, { language });
      return existing.id;
    }

    const reference = database.collection('users').doc();
    transaction.create(reference, {
      id: reference.id,
      authSubject: reference.id,
      communityId: null,
      name: '',
      photoUrl: null,
      ratingAvg: 0,
      ratingCount: 0,
      karma: 0,
      rideCount: 0,
      deletedAt: null,
    });
    transaction.create(database.collection('userDetails').doc(reference.id), {
      email,
      phone: null,
      home: null,
      language,
      mutedAlertTopics: [],
      mutedEmailTopics: [],
      announcementsReadUntil: 0,
      rulesReadUntil: 0,
    });
    return reference.id;
  });
}
