import type { User } from '@liftgate/domain/documents/user';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';

/** Reading the user inside `transaction` orders the operation before or after a deletion. */
export async function requireActiveUser(
  transaction: Transaction,
  { database }: Services,
  userId: string,
): Promise<User> {
  const user = await readDocument(transaction, database.collection('users').doc(userId));
  if (!user || user.deletedAt !== null) throw new ProcedureError('signedOut');
  return user;
}
