import { ApiError } from '../../api/api-error';
import type { UserContext } from '../../api/trpc';

export async function removePasskey({ services, userId }: UserContext, passkeyId: string) {
  const snapshot = await services.database.collection('passkeys').doc(passkeyId).get();
  const passkey = snapshot.data();
  if (!passkey) return;
  if (passkey.userId !== userId) throw new ApiError('notFound', { collection: 'passkeys' });
  await snapshot.ref.delete();
}
