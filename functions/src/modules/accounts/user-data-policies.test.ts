import { expect, test } from 'vitest';

import { createFullAccount } from '../../../../tests/support/full-account';
import { USER_DATA_POLICIES } from './user-data-policies';

function listLeaves(value) {
  if (Buffer.isBuffer(value)) return [value.toString('latin1')];
  if (value === null) return [];
  return typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [String(value)];
}

/** Lists, for each value that is stored anywhere, the paths of the documents that hold it. */
async function findValues({ database }, values) {
  const collections = await database.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .map((snapshot) => ({
      path: snapshot.ref.path,
      text: [snapshot.id, ...listLeaves(snapshot.data())].join('\n').toLowerCase(),
    }));

  return Object.fromEntries(
    Object.entries(values)
      .map(([name, value]) => [
        name,
        documents.filter(({ text }) => text.includes(value.toLowerCase())).map(({ path }) => path),
      ])
      .filter(([, paths]) => paths.length > 0),
  );
}

test("a deletion leaves none of the user's personal values in any collection or in Auth", async () => {
  const { backend, user, personalValues } = await createFullAccount();
  const storedValues = await findValues(backend, personalValues);
  expect(Object.keys(storedValues)).toEqual(Object.keys(personalValues));

  await user.api.accounts.deleteAccount();

  expect(await findValues(backend, personalValues)).toEqual({});
  await expect(backend.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the export of a full account has data from every exported collection', async () => {
  const { admin, user } = await createFullAccount();
  await admin.api.admin.suspendMember({ userId: user.id, reason: 'Late three times' });

  const data = JSON.parse((await user.api.accounts.exportData()).json);

  const emptySections = Object.keys(USER_DATA_POLICIES).filter(
    (name) => USER_DATA_POLICIES[name].exportData && listLeaves(data[name]).length === 0,
  );
  expect(emptySections, 'collections that createFullAccount must fill').toEqual([]);
});
