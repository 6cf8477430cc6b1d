import { createQueryRecorder } from '../indexes/query-recorder';
import { recordAppQueries } from '../indexes/record-queries';
import { expect, test } from './support/fixtures';

test('reports an app query that has no composite index', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin);
  const recorder = createQueryRecorder([]);
  recordAppQueries(recorder, page.context());

  await page.getByRole('tab', { name: 'Wallet' }).click();

  await expect(() => expect(recorder.assertQueriesAreIndexed).toThrow()).toPass();
});
