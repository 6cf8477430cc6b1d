import { type Database, toDatabase } from '@liftgate/functions/src/database/database';
import type { Firestore } from 'firebase-admin/firestore';

/**
 * The emulator words the loss of a lock conflict in a way that the SDK does not recognise: it
 * retries an invalid transaction only when the message says that the "transaction has expired".
 */
export function toEmulatorDatabase(firestore: Firestore): Database {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (...parameters) => {
    try {
      return await runTransaction(...parameters);
    } catch (error) {
      if (!String(error).includes('Transaction is invalid or closed')) throw error;
      return runTransaction(...parameters);
    }
  };
  return toDatabase(firestore);
}
