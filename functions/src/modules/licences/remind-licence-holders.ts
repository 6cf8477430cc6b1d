import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { isActiveMember } from '../memberships/require-membership';
import { writeNotification } from '../notifications/write-notification';
import { isLicenceRequired, readLicence } from './read-licence';

function remindLicenceHolder(services: Services, userId: string): Promise<void> {
  const { database, clock } = services;
  return database.runTransaction(async (transaction) => {
    const licence = await readLicence(transaction, services, userId);
    if (!licence?.reminderAt || licence.reminderAt > clock.getTime()) return;
    const [isRequired, membership] = await Promise.all([
      isLicenceRequired(transaction, services, licence.communityId),
      readDocument(transaction, database.collection('memberships').doc(userId)),
    ]);

    transaction.update(database.collection('driverLicences').doc(userId), { reminderAt: null });
    const hasSentRenewal = licence.status === 'pending';
    if (isRequired && !hasSentRenewal && isActiveMember(membership, licence.communityId)) {
      writeNotification(transaction, services, { userId, type: 'licenceExpiring' });
    }
  });
}

export function remindLicenceHolders(services: Services): Promise<void> {
  const { database, clock } = services;
  return processDocuments(
    database.collection('driverLicences').where('reminderAt', '<=', clock.getTime()),
    (snapshot) => remindLicenceHolder(services, snapshot.id),
  );
}
