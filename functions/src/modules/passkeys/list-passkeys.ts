import type { PasskeySummary } from '@liftgate/domain/passkeys';

import type { Services } from '../../services/services';
import { queryPasskeys } from './passkey';

export async function listPasskeys(services: Services, userId: string): Promise<PasskeySummary[]> {
  const { docs } = await queryPasskeys(services, userId).get();
  return docs
    .map((snapshot) => snapshot.data())
    .map(({ id, name, createdAt, lastUsedAt }) => ({ id, name, createdAt, lastUsedAt }))
    .sort((first, second) => first.createdAt - second.createdAt);
}
