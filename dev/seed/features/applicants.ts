import { HOUR_MS } from '@liftgate/domain/time';

import { devClock } from '../../functions/dev-clock';
import { addApplicant, submitApplication } from '../builders/communities';
import { getLocalTime, runAtTime } from '../builders/time';
import { PROFILES } from '../profiles';
import { TEST_LOGINS } from '../test-logins';
import type { Residents } from './residents';

export async function seedApplicants({ community, helga }: Residents): Promise<void> {
  await runAtTime(getLocalTime(-4, '21:45'), () => addApplicant(community, PROFILES.tom));
  await runAtTime(getLocalTime(-3, '18:20'), () => addApplicant(community, PROFILES.daniel));

  const eva = await runAtTime(getLocalTime(-2, '09:05'), async () => {
    const applicant = await addApplicant(community, { ...PROFILES.eva, unit: '77' });
    await helga.api.admin.rejectApplication({ ...applicant.application, reason: 'Unit not found' });
    return applicant;
  });
  await runAtTime(getLocalTime(-1, '12:40'), () =>
    submitApplication({ ...eva, ...PROFILES.eva }, null),
  );

  await runAtTime(devClock.getTime() - 2 * HOUR_MS, () =>
    addApplicant(community, TEST_LOGINS.samir),
  );
}
