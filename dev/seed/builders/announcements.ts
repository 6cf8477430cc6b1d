import { randomUUID } from 'node:crypto';

import { runAnnouncementTasks } from '@liftgate/functions/src/modules/announcements/announcement-tasks';

import { getDevServices } from '../../functions/dev-services';
import type { Api } from './people';

export const SAMPLE_ANNOUNCEMENTS = {
  schoolRun: {
    title: 'School run: drivers wanted',
    body: 'Three families are looking for a regular lift to the Gymnasium. If you pass it around 07:45, have a look in Drive.',
  },
  gateClosure: {
    title: 'Main gate closed on Friday',
    body: 'The barrier is being replaced between 09:00 and 15:00. Please pick up and drop off at the north gate.',
  },
};

/** Posts an announcement and delivers its notifications. */
export async function postAnnouncement(
  admin: { api: Api },
  text: { title: string; body: string },
): Promise<void> {
  await admin.api.admin.postAnnouncement({ announcementId: randomUUID(), ...text });
  await runAnnouncementTasks(getDevServices());
}
