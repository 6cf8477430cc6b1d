import type { Membership } from '@liftgate/domain/documents/community';

import { deleteAll } from '../../database/bulk-operations';
import { iteratePages } from '../../database/iterate-pages';
import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { deleteAnnouncements } from '../announcements/delete-announcements';
import { prepareMembershipRemoval } from '../memberships/end-membership';
import { writeNotification } from '../notifications/write-notification';

/** `communityClosures/{communityId}`: exists until the closed community's records are deleted. */
export interface CommunityClosure {
  communityId: string;
}

function dismissUser(services: Services, { userId, communityId }: Membership): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('memberships').doc(userId);
    const membership = await readDocument(transaction, reference);
    if (membership?.communityId !== communityId || membership.status === 'left') return;
    const removeMembership = await prepareMembershipRemoval(transaction, services, membership);
    removeMembership();
    writeNotification(transaction, services, { userId, type: 'communityClosed' });
  });
}

async function finishClosure(services: Services, communityId: string): Promise<void> {
  const { database } = services;
  const memberships = database.collection('memberships').where('communityId', '==', communityId);
  for await (const page of iteratePages(memberships)) {
    for (const snapshot of page) await dismissUser(services, snapshot.data());
  }
  for (const name of ['auditEntries', 'reports', 'suspensions', 'monthlyTotals'] as const) {
    await deleteAll(database.collection(name).where('communityId', '==', communityId));
  }
  await deleteAnnouncements(services, 'communityId', communityId);
  await database.collection('communityClosures').doc(communityId).delete();
}

/** Ends the applications and suspensions of closed communities, and deletes their records. */
export function finishClosures(services: Services): Promise<void> {
  return processDocuments(services.database.collection('communityClosures'), (snapshot) =>
    finishClosure(services, snapshot.id),
  );
}
