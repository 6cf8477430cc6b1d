import { getDevServices } from '../../functions/dev-services';

/** The app sets `read` itself; there is no procedure for it. */
export async function markNotificationsRead(): Promise<void> {
  const { docs } = await getDevServices().database.collection('notifications').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ read: true })));
}
