import type { Community } from '@liftgate/domain/documents/community';

import { requireData } from '../../database/read-documents';
import type { Services } from '../../services/services';

export async function getCommunity(
  { database }: Services,
  communityId: string,
): Promise<Community> {
  return requireData(await database.collection('communities').doc(communityId).get());
}
