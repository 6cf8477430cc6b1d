import type { AppServices } from './app-services';
import { createUserStorage, type UserStorage } from './user-storage';

const LAST_USER_ID_KEY = 'lastUserId';

/** One user's data on this phone, from sign-in until sign-out or `reset`. */
export interface UserScope {
  /** Differs between any two scopes, including two of the same user. */
  id: number;
  userId: string;
  storage: UserStorage;
  /** Deletes the user's data and opens a new, empty scope. */
  reset(): void;
}

/**
 * Reports the current scope, or null when signed out. Firebase Auth calls the network before it
 * reports a restored user, so the last user's scope opens first and Auth then confirms or ends it.
 */
export function watchUserScope(
  { auth, push, sharing, storage }: Pick<AppServices, 'auth' | 'push' | 'sharing' | 'storage'>,
  onScope: (scope: UserScope | null) => void,
): () => void {
  let scope: UserScope | null = null;
  let scopeCount = 0;

  function openScope(userId: string) {
    scopeCount += 1;
    scope = {
      id: scopeCount,
      userId,
      storage: createUserStorage(storage, userId),
      reset: () => enqueueChange(() => replaceScope(scope?.userId ?? null)),
    };
    onScope(scope);
  }

  async function replaceScope(userId: string | null) {
    try {
      await scope?.storage.close();
      if (userId === null) await storage.removeItem(LAST_USER_ID_KEY);
      else await storage.setItem(LAST_USER_ID_KEY, userId);
      if (scope) {
        sharing.deleteSharedFiles();
        await push.clearAlerts();
      }
    } finally {
      scope = null;
      if (userId === null) onScope(null);
      else openScope(userId);
    }
  }

  // Changes run one at a time, so that a deletion never overlaps the next scope's writes.
  let lastChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>) {
    lastChange = lastChange
      .then(change)
      .catch((error: unknown) => console.error('Updating the stored session failed.', error));
  }

  enqueueChange(async () => {
    const lastUserId = await storage.getItem(LAST_USER_ID_KEY);
    if (lastUserId !== null) openScope(lastUserId);
  });

  return auth.onUserChange((userId) =>
    enqueueChange(async () => {
      if (userId !== scope?.userId) await replaceScope(userId);
    }),
  );
}
