import { getDevServices } from '../../functions/dev-services';

/** The app sets `read` itself; there is no procedure for it. */
export async function markNotificationsRead(): Promise<void> {
  const { database } = getDevServices();
  const { docs } = await database.collection('notifications').get();
  // One commit, because hundreds of concurrent ones can exceed the deadline on a slow emulator.
  const batch = database.batch();
  for (const { ref } of docs) batch.update(ref, { read: true });
  await batch.commit();
}
