import type { Ride } from '@liftgate/domain/documents/ride';
import { PICKUP_REMINDER_LEAD_MS } from '@liftgate/domain/notification-rules';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../contexts/services-context';
import { useUserDetails, useUserId } from '../../contexts/session-context';
import { i18n } from '../../locales/i18n';
import type { Reminder } from '../../services/push/push-service';
import { formatTime } from '../../utils/format-time';
import { useUpcomingRides } from '../rides/use-upcoming-rides';

/** A closed app cannot remove the reminder of a cancelled ride, so the text promises no ride. */
function createReminder(ride: Ride, userId: string, clockOffsetMs: number): Reminder {
  const role = ride.driverId === userId ? 'driver' : 'rider';
  const time = formatTime(ride.scheduledAt, ride.timeZone);
  return {
    id: `reminder_${ride.id}`,
    title: i18n.t(`reminder.${role}Title`, { ns: 'notifications', time }),
    body: i18n.t('reminder.body', { ns: 'notifications' }),
    url: `liftgate://rides/${ride.id}`,
    deviceTimeMs: ride.scheduledAt - PICKUP_REMINDER_LEAD_MS[role] - clockOffsetMs,
  };
}

/** Keeps one reminder on the phone for each matched ride, and none for any other. */
export function usePickupReminders(): void {
  const { clock, push } = useServices();
  const userId = useUserId();
  const isMuted = useUserDetails().mutedAlertTopics.includes('reminders');
  const rides = useUpcomingRides().data?.filter((ride) => !isMuted && ride.status === 'matched');

  const scheduleReminders = useEffectEvent(() => {
    if (!rides) return;
    const deviceNowMs = Date.now();
    const clockOffsetMs = clock.getNow() - deviceNowMs;
    const reminders = rides
      .map((ride) => createReminder(ride, userId, clockOffsetMs))
      .filter((reminder) => reminder.deviceTimeMs > deviceNowMs);
    push
      .setReminders(reminders)
      .catch((error: unknown) => console.warn('Scheduling pickup reminders failed.', error));
  });

  const scheduleKey = rides?.map(({ id, scheduledAt }) => `${id}@${scheduledAt}`).join();
  useEffect(() => {
    scheduleReminders();
    return clock.onAdjust(() => scheduleReminders());
  }, [clock, scheduleKey]);
}
