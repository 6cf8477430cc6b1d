import * as logger from 'firebase-functions/logger';

import { migrateData } from '../migrations/migrate-data';
import { eraseDeletedAccounts } from '../modules/accounts/erase-account';
import { runAnnouncementTasks } from '../modules/announcements/announcement-tasks';
import { deleteExpiredSignInCodes } from '../modules/auth/delete-expired-sign-in-codes';
import { releaseBlockedPairs } from '../modules/blocks/release-blocked-pair';
import { notifyMissedMessages } from '../modules/chat/notify-message';
import { finishClosures } from '../modules/communities/finish-closures';
import { alertDrivers } from '../modules/commutes/alert-drivers';
import { deleteExpiredDocuments } from '../modules/identity-documents/delete-documents';
import { runLicenceNoticeTasks } from '../modules/licences/licence-notice-tasks';
import { finishLicenceRevocations } from '../modules/licences/licence-revocations';
import { remindLicenceHolders } from '../modules/licences/remind-licence-holders';
import { applyPendingSuspensions } from '../modules/memberships/apply-suspension';
import { finishRideReleases } from '../modules/memberships/ride-releases';
import { deleteOldNotifications } from '../modules/notifications/delete-old-notifications';
import { emailUnreadNotifications } from '../modules/notifications/email-unread-notifications';
import { countEndedRides } from '../modules/overview/count-ended-rides';
import { runDuePaymentTasks } from '../modules/payments/run-due-payment-tasks';
import { publishDueRatings } from '../modules/ratings/publish-due-ratings';
import { deleteExpiredRateLimits } from '../modules/rate-limits/delete-expired-rate-limits';
import { deleteOldReports } from '../modules/reports/delete-old-reports';
import { applyRideDeadlines } from '../modules/rides/apply-ride-deadlines';
import {
  deleteExpiredContactData,
  warnOfOverdueRides,
  warnUnmatchedRiders,
} from '../modules/rides/timer-jobs';
import { releaseEndedArrangements } from '../modules/series-offers/release-arranged-rides';
import { syncDueSeries } from '../modules/series/sync-series';
import { describeError } from '../services/describe-error';
import type { Services } from '../services/services';

/** Each job is idempotent, because a run that timed out can overlap the next. */
const JOBS: Record<string, (services: Services) => Promise<void>> = {
  applyRideDeadlines,
  syncDueSeries,
  releaseEndedArrangements,
  warnOfOverdueRides,
  warnUnmatchedRiders,
  deleteExpiredContactData,
  runDuePaymentTasks,
  publishDueRatings,
  finishRideReleases,
  finishLicenceRevocations,
  releaseBlockedPairs,
  remindLicenceHolders,
  applyPendingSuspensions,
  // Before `finishClosures`, which deletes the totals of a closed community.
  countEndedRides,
  finishClosures,
  deleteExpiredDocuments,
  eraseDeletedAccounts,
  deleteExpiredRateLimits,
  deleteExpiredSignInCodes,
  deleteOldNotifications,
  deleteOldReports,
  notifyMissedMessages,
  alertDrivers,
  runAnnouncementTasks,
  runLicenceNoticeTasks,
  migrateData,
  // Last, because a slow mail server can use all of its time limit.
  emailUnreadNotifications,
};

export async function runJobs(services: Services): Promise<void> {
  for (const [job, runJob] of Object.entries(JOBS)) {
    try {
      await runJob(services);
    } catch (error) {
      logger.error('Job failed', { job, error: describeError(error) });
    }
  }
}
