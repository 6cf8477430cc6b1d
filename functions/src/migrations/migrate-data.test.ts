import { expect, test } from 'vitest';

import { createTestBackend } from '../../../tests/support/test-backend';
import { runJobs } from '../jobs/run-jobs';
import { migrateData, MIGRATION_PAGE_SIZE } from './migrate-data';
import { FIRST_FORMAT_VERSION, MIGRATIONS } from './migrations';

// Neither is idempotent, so that a document handled twice or out of order shows.
const ADD_SEAT = { collection: 'vehicles', getChanges: ({ seats }) => ({ seats: seats + 1 }) };
const DOUBLE_SEATS = { collection: 'vehicles', getChanges: ({ seats }) => ({ seats: seats * 2 }) };

async function createVehicles(vehicleCount) {
  const backend = createTestBackend();
  const batch = backend.database.batch();
  for (let index = 0; index < vehicleCount; index += 1) {
    batch.set(backend.database.doc(`vehicles/user-${1000 + index}`), { index, seats: 1 });
  }
  await batch.commit();
  return {
    backend,
    getFormat: () => backend.getDocument('dataFormats/current'),
    listSeatCounts: async () => (await backend.listDocuments('vehicles')).map(({ seats }) => seats),
  };
}

test('the scheduled jobs give a new database the latest format version', async () => {
  const { backend, getFormat } = await createVehicles(0);

  await runJobs(backend);

  expect((await getFormat()).version).toBe(FIRST_FORMAT_VERSION + MIGRATIONS.length);
});

test('applies migrations in order, and each one once', async () => {
  const { backend, getFormat, listSeatCounts } = await createVehicles(2);

  await migrateData(backend, [ADD_SEAT]);
  await migrateData(backend, [ADD_SEAT, DOUBLE_SEATS]);

  expect(await listSeatCounts()).toEqual([4, 4]);
  expect(await getFormat()).toEqual({ version: 3, cursor: null });
});

test('continues after the last committed page when a run fails', async () => {
  const vehicleCount = MIGRATION_PAGE_SIZE + 2;
  const { backend, listSeatCounts } = await createVehicles(vehicleCount);
  function failOnLastVehicle(vehicle) {
    if (vehicle.index === vehicleCount - 1) throw new Error('Interrupted');
    return ADD_SEAT.getChanges(vehicle);
  }
  await expect(
    migrateData(backend, [{ ...ADD_SEAT, getChanges: failOnLastVehicle }]),
  ).rejects.toThrow('Interrupted');

  await migrateData(backend, [ADD_SEAT]);

  expect(await listSeatCounts()).toEqual(Array(vehicleCount).fill(2));
});

test('leaves a document that has the new format already', async () => {
  const { backend, listSeatCounts } = await createVehicles(2);
  const getChanges = (vehicle) => (vehicle.index === 0 ? null : ADD_SEAT.getChanges(vehicle));

  await migrateData(backend, [{ ...ADD_SEAT, getChanges }]);

  expect(await listSeatCounts()).toEqual([1, 2]);
});

test('reports data that is newer than the deployed code', async () => {
  const { backend } = await createVehicles(0);
  await migrateData(backend, [ADD_SEAT]);

  await expect(migrateData(backend, [])).rejects.toThrow('Stored format 2 is newer than 1');
});
