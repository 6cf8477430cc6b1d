import { fileTypeFromBuffer } from 'file-type';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireActiveMember } from '../memberships/require-membership';

async function toPhotoUrl(jpegBase64: string): Promise<string> {
  const fileType = await fileTypeFromBuffer(Buffer.from(jpegBase64, 'base64'));
  if (fileType?.mime !== 'image/jpeg') throw new ProcedureError('photoInvalid');
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export async function updatePhoto(context: MemberContext, jpegBase64: string | null) {
  const { services, userId } = context;
  const photoUrl = jpegBase64 === null ? null : await toPhotoUrl(jpegBase64);
  await services.database.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, services, context);
    transaction.update(services.database.collection('users').doc(userId), { photoUrl });
  });
}
