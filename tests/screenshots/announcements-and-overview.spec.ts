import { getLocalMonth } from '@liftgate/domain/payment-rules';
import { DateTime } from 'luxon';

import { getDevServices } from '../../dev/functions/dev-services';
import { postAnnouncement, SAMPLE_ANNOUNCEMENTS } from '../../dev/seed/builders/announcements';
import { addMember } from '../../dev/seed/builders/communities';
import { SAMPLE_TIME_ZONE } from '../../dev/seed/builders/time';
import { getField } from '../e2e/support/communities';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

const { schoolRun, gateClosure } = SAMPLE_ANNOUNCEMENTS;
const RIDE_COUNTS_NEWEST_FIRST = [184, 142, 171, 128, 96, 41];

async function writeMonthlyTotals(communityId: string) {
  const now = DateTime.now().setZone(SAMPLE_TIME_ZONE);
  for (const [monthsAgo, rideCount] of RIDE_COUNTS_NEWEST_FIRST.entries()) {
    const month = getLocalMonth(now.minus({ months: monthsAgo }).toMillis(), SAMPLE_TIME_ZONE);
    await getDevServices()
      .database.doc(`monthlyTotals/${communityId}_${month}`)
      .set({
        communityId,
        month,
        requestCount: rideCount + 19,
        matchedCount: rideCount + 3,
        completedCount: rideCount,
        distanceMetres: rideCount * 6900,
        savedMinor: rideCount * 1185,
        offerDelayCounts: { 3: 20, 10: 30, 60: 12 },
      });
  }
}

test('overview and announcements in Admin', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { path: 'admin?tab=overview' });
  await expect(getShownText(page, 'No rides to count yet')).toBeVisible();
  await capture(page, 'overview-empty');

  await writeMonthlyTotals(community.id);
  await expect(page.getByTestId('monthly-rides')).toHaveText('184');
  await capture(page, 'overview', { small: true });

  await pressButton(page, 'All sections');
  await capture(page, 'admin-sections');

  await pressButton(page, /^Announcements, /);
  await expect(getShownText(page, 'No announcements')).toBeVisible();
  await capture(page, 'announcements-admin-empty');

  await postAnnouncement(community.admin, schoolRun);
  await pressButton(page, 'New announcement');
  await getField(page, 'Title').fill(gateClosure.title);
  await getField(page, 'Message (optional)').fill(gateClosure.body);
  await capture(page, 'announcements-form');

  await pressButton(page, 'Post announcement');
  await pressButton(page, 'Yes, post');
  await expect(getButton(page, `Remove ${gateClosure.title}`)).toBeVisible();
  await capture(page, 'announcements-admin', { small: true });
});

test('announcements and changed rules for a member', async ({ community, openPhone }) => {
  const member = await addMember(community);
  await postAnnouncement(community.admin, gateClosure);
  await community.admin.api.admin.updateSettings({
    rulesText: 'Be at the pickup on time.\nChildren need the right car seat. Bring your own.',
  });
  const page = await openPhone(member);
  await expect(getShownText(page, gateClosure.title)).toBeVisible();
  await capture(page, 'announcements-home', { small: true });

  await pressButton(page, /^Notifications/);
  await expect(getShownText(page, 'An announcement from your admins.')).toBeVisible();
  await capture(page, 'announcements-inbox');

  await openLink(page, 'announcements');
  await expect(getShownText(page, gateClosure.body)).toBeVisible();
  await capture(page, 'announcements');

  await openLink(page, 'rules');
  await expect(getShownText(page, 'Last changed: Today')).toBeVisible();
  await capture(page, 'community-rules');
});
