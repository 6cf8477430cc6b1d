import { useAlerts } from '../../hooks/notifications/use-alerts';
import { usePickupReminders } from '../../hooks/notifications/use-pickup-reminders';

// Components of their own, so that the data which they follow renders nothing else again.

/** Needs a navigation container above it. */
export function Alerts() {
  useAlerts();
  return null;
}

export function PickupReminders() {
  usePickupReminders();
  return null;
}
