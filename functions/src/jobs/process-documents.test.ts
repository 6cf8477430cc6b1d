import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestBackend } from '../../../tests/support/test-backend';
import { JOB_TIME_LIMIT_MS, processDocuments } from './process-documents';

async function createTasks(ids) {
  const backend = createTestBackend();
  const tasks = backend.database.collection('tasks');
  await Promise.all(ids.map((id) => tasks.doc(id).set({ id })));
  return { tasks, listRemainingTasks: () => backend.listDocuments('tasks') };
}

test('continues after a document that fails', async () => {
  const { tasks, listRemainingTasks } = await createTasks(['a', 'b', 'c']);

  await processDocuments(tasks, async ({ id, ref }) => {
    if (id === 'b') throw new Error('Task b failed');
    await ref.delete();
  });

  expect(await listRemainingTasks()).toEqual([{ id: 'b' }]);
});

test('leaves the documents past its time limit for the next run', async () => {
  const { tasks, listRemainingTasks } = await createTasks(['a', 'b', 'c']);
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());

  await processDocuments(tasks, async ({ ref }) => {
    await ref.delete();
    vi.advanceTimersByTime(JOB_TIME_LIMIT_MS / 2);
  });

  expect(await listRemainingTasks()).toEqual([{ id: 'c' }]);
});
