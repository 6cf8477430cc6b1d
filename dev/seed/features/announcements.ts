import { postAnnouncement, SAMPLE_ANNOUNCEMENTS } from '../builders/announcements';
import { getLocalTime, runAtTime } from '../builders/time';
import type { Residents } from './residents';

/** One announcement that has left Home, and one that is still on it. */
export async function seedAnnouncements({ helga }: Residents): Promise<void> {
  const { schoolRun, gateClosure } = SAMPLE_ANNOUNCEMENTS;
  await runAtTime(getLocalTime(-20, '18:10'), () => postAnnouncement(helga, schoolRun));
  await runAtTime(getLocalTime(-1, '19:25'), () => postAnnouncement(helga, gateClosure));
}
