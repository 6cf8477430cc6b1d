import { expect, test } from 'vitest';

import { findMissingIndex } from './find-missing-index';

const createFilter = (fieldPath, op) => ({ fieldFilter: { field: { fieldPath }, op } });
const createOrder = (fieldPath, direction) => ({ field: { fieldPath }, direction });
const createField = (fieldPath, order = 'ASCENDING') => ({ fieldPath, order });

function createQuery(filters, orderBy = [], op = 'AND') {
  return {
    from: [{ collectionId: 'rides' }],
    where: { compositeFilter: { op, filters } },
    orderBy,
  };
}

function createIndex(...fields) {
  return { collectionGroup: 'rides', queryScope: 'COLLECTION', fields };
}

const BY_RIDER = createFilter('riderId', 'EQUAL');
const BY_STATUS = createFilter('status', 'IN');
const NEWEST_FIRST = [createOrder('at', 'DESCENDING'), createOrder('__name__', 'DESCENDING')];
const RIDER_INDEX = createIndex(createField('riderId'), createField('at', 'DESCENDING'));
const STATUS_INDEX = createIndex(createField('status'), createField('at', 'DESCENDING'));

test('equality filters alone need no composite index', () => {
  expect(findMissingIndex(createQuery([BY_RIDER, BY_STATUS]), [])).toBeNull();
});

test('a range and an ordering on one field need no composite index', () => {
  const query = createQuery([createFilter('at', 'LESS_THAN')], NEWEST_FIRST);

  expect(findMissingIndex(query, [])).toBeNull();
});

test('an equality filter with an ordering needs a composite index', () => {
  expect(findMissingIndex(createQuery([BY_RIDER], NEWEST_FIRST), [])).toEqual(RIDER_INDEX);
});

test('a range filter is ordered ascending implicitly', () => {
  const query = createQuery([BY_RIDER, createFilter('at', 'LESS_THAN')]);

  expect(findMissingIndex(query, [RIDER_INDEX])).toEqual(
    createIndex(createField('riderId'), createField('at')),
  );
});

test('indexes with the same ordering are merged', () => {
  const query = createQuery([BY_RIDER, BY_STATUS], NEWEST_FIRST);

  expect(findMissingIndex(query, [RIDER_INDEX, STATUS_INDEX])).toBeNull();
});

test('an index with a field that the query does not filter on is unusable', () => {
  const widerIndex = createIndex(createField('status'), ...RIDER_INDEX.fields);

  expect(findMissingIndex(createQuery([BY_RIDER], NEWEST_FIRST), [widerIndex])).toEqual(
    RIDER_INDEX,
  );
});

test('each branch of an OR filter needs its own index', () => {
  const query = createQuery([BY_RIDER, BY_STATUS], NEWEST_FIRST, 'OR');

  expect(findMissingIndex(query, [RIDER_INDEX])).toEqual(STATUS_INDEX);
});

test('an array-contains filter needs an array index', () => {
  const query = createQuery([createFilter('riderId', 'ARRAY_CONTAINS')], NEWEST_FIRST);

  expect(findMissingIndex(query, [RIDER_INDEX])?.fields[0]).toEqual({
    fieldPath: 'riderId',
    arrayConfig: 'CONTAINS',
  });
});
