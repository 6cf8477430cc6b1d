import { sendReport } from '../builders/moderation';
import { getLocalTime, runAtTime } from '../builders/time';
import type { Residents } from './residents';

export async function seedReports({ helga, maya, jonas, priya, lena }: Residents): Promise<void> {
  await runAtTime(getLocalTime(-12, '18:20'), async () => {
    const reportId = await sendReport(maya, {
      kind: 'member',
      targetId: lena.id,
      category: 'notResident',
      details: 'I heard that Lena moved out last month.',
    });
    const reply = 'Thanks, Maya. She has only moved to another unit.';
    await helga.api.admin.resolveReport({ reportId, outcome: 'noAction', reply });
  });
  await runAtTime(getLocalTime(-1, '08:15'), () =>
    sendReport(priya, {
      kind: 'member',
      targetId: jonas.id,
      category: 'unsafeDriving',
      details: 'He drove quite fast past the playground this morning.',
    }),
  );
}
