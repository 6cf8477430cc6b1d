import { addMember } from '../builders/communities';
import { getLocalTime, runAtTime } from '../builders/time';
import { PROFILES } from '../profiles';
import type { Residents } from './residents';

export async function seedSuspension({ community, helga }: Residents): Promise<void> {
  const { id: userId } = await runAtTime(getLocalTime(-60, '20:10'), () =>
    addMember(community, PROFILES.ralf),
  );
  await runAtTime(getLocalTime(-6, '08:30'), () =>
    helga.api.admin.suspendMember({ userId, reason: 'Missed three pickups without a word.' }),
  );
}
