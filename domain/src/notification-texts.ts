import en from './locales/en/notification-texts.json';
import es from './locales/es/notification-texts.json';

/** By language. The app's inbox and alerts and the server's emails all use these. */
export const NOTIFICATION_TEXTS = { en, es };
