import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';

export async function removePasskey({ services, userId }: UserContext, passkeyId: string) {
  const snapshot = await services.database.collection('passkeys').doc(passkeyId).get();
  const passkey = snapshot.data();
  if (!passkey) return;
  if (passkey.userId !== userId) throw new ProcedureError('notFound', { collection: 'passkeys' });
  await snapshot.ref.delete();
}
