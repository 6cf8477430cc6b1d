import { NOTIFICATION_RULES } from '@liftgate/domain/notification-rules';
import { MINUTE_MS } from '@liftgate/domain/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../tests/render-app';
import { renderScreen, setUpServices } from '../../../tests/render-screen';
import {
  createMatchedRide,
  createNotification,
  createUserDetails,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createMessage, createMessageNotification } from '../../../tests/sample-messages';
import { getDeepLinkAction } from '../../navigation/deep-links';
import { stacks } from '../../navigation/stacks';
import { describeNotification } from '../../utils/describe-notification';
import { getNotificationUrl } from '../../utils/notification-destination';
import { NotificationSettingsScreen } from './notification-settings-screen';
import { NotificationsScreen } from './notifications-screen';

const CHAT_URL = 'liftgate://rides/ride-1/chat';
const documents = { rides: [createMatchedRide()], messages: [createMessage()] };

const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));
const muteAlerts = (topic: string) => ({
  userDetails: { [RIDER_ID]: createUserDetails({ mutedAlertTopics: [topic] }) },
});

afterEach(() => act(async () => focusManager.setFocused(undefined)));

describe('every notification type', () => {
  const params = {
    amountMinor: 615,
    currency: 'EUR',
    passenger: 'Ada',
    detourMin: 3,
    title: 'Gate closed on Friday',
    seriesId: 'series-1',
  };
  const notifications = Object.keys(NOTIFICATION_RULES).map((type) =>
    createNotification({ type, params }),
  );

  test('has a title and a body with all their values filled in', () => {
    const texts = notifications.map((notification) => describeNotification(notification));

    expect(JSON.stringify(texts)).not.toMatch(/\{\{|\.title|\.body/);
  });

  test('links to a screen', () => {
    const urls = notifications.map(getNotificationUrl);

    expect(urls.filter((url) => !getDeepLinkAction(url, stacks.approved.screens))).toEqual([]);
  });
});

describe('the inbox', () => {
  test('opens from the bell, and a tap marks the notification read and opens its screen', async () => {
    const { services } = await renderApp({
      documents: { ...documents, notifications: [createMessageNotification()] },
    });

    await pressButton('Notifications, 1 unread');
    await pressButton(/^Unread, Jonas sent you a message, Leaving the house now/);

    expect(await screen.findByLabelText('Message Jonas')).toBeOnTheScreen();
    expect(services.store.getDocument('notifications', 'chat').read).toBe(true);
  });

  test('does not truncate the body of a notification that is not a chat message', async () => {
    const notification = createNotification({ type: 'licenceRevoked' });
    await renderScreen(NotificationsScreen, { documents: { notifications: [notification] } });

    const body = await screen.findByText(describeNotification(notification).body);

    expect(body).not.toHaveProp('numberOfLines');
  });

  test('marks all as read', async () => {
    const notifications = ['first', 'second'].map((id) => createNotification({ id }));
    await renderScreen(NotificationsScreen, { documents: { notifications } });

    await pressButton('Mark all as read');

    expect(screen.getAllByRole('button', { name: /^Jonas offered to drive/ })).toHaveLength(2);
  });

  test('has an empty state', async () => {
    await renderScreen(NotificationsScreen);

    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('links to Settings when the phone blocks alerts', async () => {
    const push = { ...setUpServices().services.push, areAlertsAllowed: async () => false };
    const { services } = await renderScreen(NotificationsScreen, { services: { push } });

    await pressButton('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('alerts', () => {
  test('a new notification raises one alert, and one from before the launch raises none', async () => {
    const { services, putDocuments } = await renderApp({
      documents: { notifications: [createNotification({ id: 'old' })] },
    });

    await putDocuments({
      notifications: [createNotification({ id: 'new', type: 'driverArrived' })],
    });

    await waitFor(() => expect(services.push.showAlert).toHaveBeenCalledTimes(1));
    expect(services.push.showAlert.mock.calls[0][0]).toMatchObject({
      title: 'Jonas has arrived',
      body: expect.stringContaining('Pickup: Today, 07:40'),
      url: 'liftgate://rides/ride-1/tracking',
    });
    expect(services.push.setBadgeCount).toHaveBeenLastCalledWith(2);
  });

  test('a muted topic raises no alert and still counts on the bell', async () => {
    const { services, putDocuments } = await renderApp({ documents: muteAlerts('rides') });

    await putDocuments({ notifications: [createNotification()] });

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
    expect(services.push.showAlert).not.toHaveBeenCalled();
  });

  test('a message in the open chat is marked read and raises no alert', async () => {
    const { services, putDocuments, openUrl } = await renderApp({ documents });
    await openUrl(CHAT_URL);

    await putDocuments({ notifications: [createMessageNotification()] });

    expect(services.store.getDocument('notifications', 'chat').read).toBe(true);
    expect(services.push.showAlert).not.toHaveBeenCalled();
  });

  test('a message in the open chat of a backgrounded app raises an alert with its text', async () => {
    const { services, putDocuments, openUrl } = await renderApp({ documents });
    await openUrl(CHAT_URL);
    await act(async () => focusManager.setFocused(false));

    await putDocuments({ notifications: [createMessageNotification()] });

    await waitFor(() => expect(services.push.showAlert).toHaveBeenCalledTimes(1));
    expect(services.push.showAlert.mock.calls[0][0].body).toBe('Leaving the house now.');
    expect(services.store.getDocument('notifications', 'chat').read).toBe(false);
  });

  test('the alert that launched the app opens its screen', async () => {
    const push = setUpServices().services.push;
    push.onAlertOpened.mockImplementation((listener) => listener(CHAT_URL));

    await renderApp({ documents, services: { push } });

    expect(await screen.findByLabelText('Message Jonas')).toBeOnTheScreen();
  });
});

describe('pickup reminders', () => {
  const getReminders = ({ push }) => push.setReminders.mock.lastCall[0];

  test.each([
    [RIDER_ID, 'Check your 07:40 ride', 25],
    [DRIVER_ID, 'Check your 07:40 pickup', 10],
  ])('at 07:00 %s gets "%s" in %i minutes of phone time', async (userId, title, delayMin) => {
    const { services } = await renderApp({ documents, userId, nowMs: NOW_MS });

    const [reminder] = getReminders(services);

    expect(reminder.title).toBe(title);
    expect(Math.round((reminder.deviceTimeMs - Date.now()) / MINUTE_MS)).toBe(delayMin);
  });

  test('a cancellation removes the reminder', async () => {
    const { services, putDocuments } = await renderApp({ documents });

    await putDocuments({ rides: [createMatchedRide({ status: 'cancelled' })] });

    expect(getReminders(services)).toEqual([]);
  });

  test('none is set when its time has passed', async () => {
    const { services } = await renderApp({ documents, nowMs: NOW_MS + 26 * MINUTE_MS });

    expect(getReminders(services)).toEqual([]);
  });

  test('none is set when reminders are off', async () => {
    const { services } = await renderApp({
      documents: { ...documents, ...muteAlerts('reminders') },
    });

    expect(getReminders(services)).toEqual([]);
  });
});

describe('settings', () => {
  test('only Android explains how to get reminders on time', async () => {
    await renderScreen(NotificationSettingsScreen);

    const notices = screen.queryAllByText(/Alarms and reminders/);

    expect(notices).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('switching an email topic off changes only that list', async () => {
    const { services } = await renderScreen(NotificationSettingsScreen, {
      documents: muteAlerts('payments'),
    });

    await act(async () => fireEvent(screen.getByLabelText('Ride emails'), 'valueChange', false));

    expect(services.store.getDocument('userDetails', RIDER_ID)).toMatchObject({
      mutedAlertTopics: ['payments'],
      mutedEmailTopics: ['rides'],
    });
  });

  test('a refused change is reported', async () => {
    const { services } = await renderScreen(NotificationSettingsScreen);
    services.store.updateDocument.mockRejectedValueOnce({ code: 'unavailable' });

    await act(async () => fireEvent(screen.getByLabelText('Messages'), 'valueChange', false));

    expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
  });
});
