import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../tests/support/test-backend';
import { readDocument } from './read-documents';

async function createCounters() {
  const { database } = createTestBackend();
  const counters = database.collection('counters');
  await Promise.all([counters.doc('a').set({ value: 1 }), counters.doc('b').set({ value: 2 })]);
  const readCounters = (transaction, ids) =>
    Promise.all(ids.map((id) => readDocument(transaction, counters.doc(id))));
  return { database, counters, readCounters };
}

test('gives each concurrent read its own document', async () => {
  const { database, readCounters } = await createCounters();

  const documents = await database.runTransaction((transaction) =>
    readCounters(transaction, ['b', 'missing', 'a', 'b']),
  );

  expect(documents).toEqual([{ value: 2 }, undefined, { value: 1 }, { value: 2 }]);
});

test('sends concurrent reads in one request', async () => {
  const { database, readCounters } = await createCounters();

  const requestCount = await database.runTransaction(async (transaction) => {
    const getAll = vi.spyOn(transaction, 'getAll');
    await readCounters(transaction, ['a', 'b']);
    return getAll.mock.calls.length;
  });

  expect(requestCount).toBe(1);
});

test('a retry of the transaction reads a value that changed after the first attempt', async () => {
  const { database, counters, readCounters } = await createCounters();
  const readValues = [];

  await database.runTransaction(async (transaction) => {
    const isRetry = readValues.length > 0;
    if (isRetry) await counters.doc('a').set({ value: 10 });
    const [{ value }] = await readCounters(transaction, ['a']);
    readValues.push(value);
    if (!isRetry) throw Object.assign(new Error('Lock conflict'), { code: GrpcStatus.ABORTED });
  });

  expect(readValues).toEqual([1, 10]);
});

test('a read after a write rejects', async () => {
  const { database, counters, readCounters } = await createCounters();

  const result = database.runTransaction((transaction) => {
    transaction.delete(counters.doc('a'));
    return readCounters(transaction, ['b']);
  });

  await expect(result).rejects.toThrow('all reads to be executed before all writes');
});
