import { getLicenceState } from '@liftgate/domain/driver-licence';
import type { Membership } from '@liftgate/domain/documents/community';
import { toLocalDate } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { readMemberPage } from '../memberships/read-member-page';
import { writeNotification } from '../notifications/write-notification';
import { isLicenceRequired, readLicence } from './read-licence';

export const NOTICE_PAGE_SIZE = 50;

/** `licenceNoticeTasks/{communityId}`: exists until its drivers are notified that checks began. */
export interface LicenceNoticeTask {
  /** Empty before the first page. */
  lastUserId: string;
}

export function writeLicenceNoticeTask(
  transaction: Transaction,
  { database }: Services,
  communityId: string,
  lastUserId = '',
): void {
  transaction.set(database.collection('licenceNoticeTasks').doc(communityId), { lastUserId });
}

async function mustSubmitLicence(
  transaction: Transaction,
  services: Services,
  { userId, community }: Membership,
): Promise<boolean> {
  const { database, clock } = services;
  if (!(await readDocument(transaction, database.collection('vehicles').doc(userId)))) return false;
  const licence = await readLicence(transaction, services, userId);
  const state = getLicenceState(licence ?? null, toLocalDate(clock.getTime(), community.timeZone));
  return state !== 'valid' && state !== 'pending';
}

/** Commits a page with its cursor, so overlapping runs notify once. Returns whether more remain. */
function notifyDriverPage(services: Services, communityId: string): Promise<boolean> {
  const taskReference = services.database.collection('licenceNoticeTasks').doc(communityId);
  return services.database.runTransaction(async (transaction) => {
    const task = await readDocument(transaction, taskReference);
    if (!task) return false;
    const members = (await isLicenceRequired(transaction, services, communityId))
      ? await readMemberPage(transaction, services, {
          ...task,
          communityId,
          pageSize: NOTICE_PAGE_SIZE,
        })
      : [];
    const shouldNotify = await Promise.all(
      members.map((member) => mustSubmitLicence(transaction, services, member)),
    );

    for (const { userId } of members.filter((_member, index) => shouldNotify[index])) {
      writeNotification(transaction, services, { userId, type: 'licenceRequired' });
    }
    const hasMore = members.length === NOTICE_PAGE_SIZE;
    if (hasMore) writeLicenceNoticeTask(transaction, services, communityId, members.at(-1)?.userId);
    else transaction.delete(taskReference);
    return hasMore;
  });
}

export function runLicenceNoticeTasks(services: Services): Promise<void> {
  return processDocuments(services.database.collection('licenceNoticeTasks'), async ({ id }) => {
    let hasMore = true;
    while (hasMore) hasMore = await notifyDriverPage(services, id);
  });
}
