import type { RideSeries } from '@liftgate/domain/documents/series';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function readSeries(
  transaction: Transaction,
  { database }: Services,
  seriesId: string,
): Promise<RideSeries | undefined> {
  return readDocument(transaction, database.collection('rideSeries').doc(seriesId));
}

export function requireOwnSeries(
  series: RideSeries | undefined,
  { userId, communityId }: MemberContext,
): RideSeries {
  if (series?.riderId !== userId || series.communityId !== communityId) {
    throw new ProcedureError('notFound', { collection: 'rideSeries' });
  }
  return series;
}

export function queryActiveSeries({ database }: Services, riderId: string) {
  return database
    .collection('rideSeries')
    .where('riderId', '==', riderId)
    .where('active', '==', true);
}
