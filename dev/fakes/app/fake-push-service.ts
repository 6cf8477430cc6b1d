import type { Notification } from '@liftgate/domain/documents/notification';
import type { AppServices } from '@liftgate/mobile/src/services/app-services';
import type { PushService } from '@liftgate/mobile/src/services/push/push-service';
import { Platform } from 'react-native';

const TOKEN_KEY = 'fakePushToken';
const UNREGISTER_TIMEOUT_MS = 2000;

export interface FakePushService extends PushService {
  /** Delivers a notification to this phone alone, without writing a document. */
  emitTestNotification(): void;
}

/** Adds to `push` what a vendor would: a token in `deviceTokens` for each signed-in phone. */
export function createFakePushService(
  push: PushService,
  { createId, storage, store }: Pick<AppServices, 'createId' | 'storage' | 'store'>,
): FakePushService {
  const subscriptions = new Set<{ userId: string; listener: (message: Notification) => void }>();

  return {
    ...push,

    async registerDevice(userId) {
      await push.registerDevice(userId);
      const token = (await storage.getItem(TOKEN_KEY)) ?? createId();
      await storage.setItem(TOKEN_KEY, token);
      await store.setDocument('deviceTokens', token, { token, userId, platform: Platform.OS });
    },

    async unregisterDevice() {
      await push.unregisterDevice();
      const token = await storage.getItem(TOKEN_KEY);
      if (token === null) return;
      await storage.removeItem(TOKEN_KEY);
      // A Firestore write stays pending while the phone is offline.
      await Promise.race([
        store.deleteDocument('deviceTokens', token),
        new Promise((resolve) => setTimeout(resolve, UNREGISTER_TIMEOUT_MS)),
      ]);
    },

    onMessage(userId, listener) {
      const subscription = { userId, listener };
      subscriptions.add(subscription);
      const unsubscribe = push.onMessage(userId, listener);
      return () => {
        subscriptions.delete(subscription);
        unsubscribe();
      };
    },

    emitTestNotification() {
      for (const { userId, listener } of subscriptions) {
        listener({
          id: createId(),
          userId,
          type: 'requestPosted',
          rideId: null,
          actorId: null,
          params: {},
          read: false,
          at: Date.now(),
          emailAt: null,
        });
      }
    },
  };
}
