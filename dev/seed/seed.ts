import { getLocalTime, runAtTime } from './builders/time';
import { seedAnnouncements } from './features/announcements';
import { seedApplicants } from './features/applicants';
import { markNotificationsRead } from './features/notifications';
import { seedOverview } from './features/overview';
import { seedPastRides } from './features/past-rides';
import { seedReports } from './features/reports';
import { type Residents, seedResidents } from './features/residents';
import { seedSeries } from './features/series';
import { seedShortcuts } from './features/shortcuts';
import { seedSuspension } from './features/suspension';
import { seedUpcomingRides } from './features/upcoming-rides';

const COMMUNITY_AGE_DAYS = 160;

/** Creates Linden Park through the real operations, oldest events first. */
export async function seedCommunity(): Promise<Residents> {
  const residents = await runAtTime(getLocalTime(-COMMUNITY_AGE_DAYS, '19:00'), seedResidents);
  await seedPastRides(residents);
  await seedSuspension(residents);
  await seedOverview(residents);
  await markNotificationsRead();
  await seedAnnouncements(residents);
  await seedApplicants(residents);
  await seedReports(residents);
  await seedUpcomingRides(residents);
  await seedSeries(residents);
  // Last, because a trusted driver's offers on the sample rides would be accepted at once.
  await seedShortcuts(residents);
  return residents;
}
