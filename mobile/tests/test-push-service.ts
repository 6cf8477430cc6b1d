import type { DocumentStore } from '../src/services/document-store';
import type { PushService } from '../src/services/push/push-service';
import { watchNewNotifications } from '../src/services/push/watch-new-notifications';

const createAsyncMock = () => jest.fn(async () => {});

export function createTestPushService(store: DocumentStore) {
  return {
    registerDevice: createAsyncMock(),
    unregisterDevice: createAsyncMock(),
    onMessage: (userId, listener) => watchNewNotifications(store, userId, listener),
    onAlertOpened: jest.fn(() => () => {}),
    areAlertsAllowed: jest.fn(async () => true),
    showAlert: createAsyncMock(),
    dismissAlert: createAsyncMock(),
    setReminders: createAsyncMock(),
    setBadgeCount: createAsyncMock(),
    clearAlerts: createAsyncMock(),
  } satisfies PushService;
}
