import { HOUR_MS, SECOND_MS } from '@liftgate/domain/time';
import { apiRouter } from '@liftgate/functions/src/api/router';
import { toProcedureError } from '@liftgate/functions/src/api/trpc';
import { describe, expect, test } from 'vitest';

import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { createDriver } from '../support/members';
import { matchRide } from '../support/rides';
import { createSeriesScenario, SCHOOL_RUN } from '../support/series';
import { PASSKEY_CONFIG } from '../support/software-authenticator';
import {
  createValidInput,
  listExtremeValues,
  listInvalidValues,
  listVariants,
} from './generate-inputs';

const TEST_TIMEOUT_MS = 180_000;

/** Longer than a chunk of an ID document, which is the longest text that the API takes. */
const OVER_LONG_LENGTH = 600_000;

/** Walks the router, so that a new procedure is tested without being listed. */
const PROCEDURES = Object.entries(apiRouter._def.procedures)
  .filter(([, procedure]) => procedure._def.inputs.length > 0)
  .map(([path, procedure]) => ({ path, schema: procedure._def.inputs[0] }));

/** A WebAuthn response has opaque ids and platform fields, so its verification refuses it. */
const EXPECTED_REASONS = ['invalidInput', 'passkeyRejected', 'passkeyUnknown'];

/** The caller is an admin with a series and a matched ride, so that calls reach their operation. */
async function createScenario() {
  const { backend, rider, driver, seriesId } = await createSeriesScenario({ weekdays: [2] });
  backend.config.passkeys = PASSKEY_CONFIG;
  await backend.database.doc(`memberships/${rider.id}`).update({ role: 'admin' });
  const knownValues = {
    ...SCHOOL_RUN,
    seriesId,
    rideId: await matchRide(backend, rider, driver),
    driverId: driver.id,
    userId: (await createDriver(backend)).id,
    phone: '0171 3920045',
    token: TEST_CARDS.visa.token,
    scheduledAt: backend.clock.getTime() + 2 * HOUR_MS,
  };

  /** Returns the reason that the app would receive, or `accepted`. */
  function callProcedure(path, input) {
    // Keeps the calls below the limits for each minute.
    backend.clock.advanceTime(SECOND_MS);
    const procedure = path.split('.').reduce((router, name) => router[name], rider.api);
    return procedure(input).then(
      () => 'accepted',
      (error) => toProcedureError(error).reason,
    );
  }
  return { backend, knownValues, callProcedure };
}

async function listUpdateTimes({ database }) {
  const collections = await database.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return results.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
  );
}

describe('every procedure', { timeout: TEST_TIMEOUT_MS }, () => {
  test('refuses each invalid value, and changes nothing', async () => {
    const { backend, knownValues, callProcedure } = await createScenario();
    const initialUpdateTimes = await listUpdateTimes(backend);

    const unexpectedOutcomes = [];
    for (const { path, schema } of PROCEDURES) {
      const validInput = createValidInput(schema, knownValues);
      expect(schema.safeParse(validInput).error, `the valid input of ${path}`).toBeUndefined();
      const variants = listVariants(validInput, (value, fieldName) =>
        listInvalidValues(value, fieldName, OVER_LONG_LENGTH),
      );

      for (const { label, input } of variants) {
        const outcome = await callProcedure(path, input);
        if (!EXPECTED_REASONS.includes(outcome))
          unexpectedOutcomes.push(`${path} ${label}: ${outcome}`);
      }
    }

    expect(unexpectedOutcomes).toEqual([]);
    expect(await listUpdateTimes(backend)).toEqual(initialUpdateTimes);
    expect(backend.mail.sentMessages).toEqual([]);
  });

  test('accepts or refuses each extreme value without an internal error', async () => {
    const { knownValues, callProcedure } = await createScenario();

    const internalErrors = [];
    for (const { path, schema } of PROCEDURES) {
      const variants = listVariants(createValidInput(schema, knownValues), listExtremeValues);
      const validVariants = variants.filter(({ input }) => schema.safeParse(input).success);
      for (const [index, { label, input }] of validVariants.entries()) {
        // A known id would make the call a retry, which returns before it uses the other values.
        const newIds = {
          'rides.requestRide': { rideId: `new-ride-${index}` },
          'series.createSeries': { seriesId: `new-series-${index}`, weekdays: [3] },
        };
        const outcome = await callProcedure(path, { ...input, ...newIds[path] });
        if (outcome === 'internal') internalErrors.push(`${path} ${label}`);
      }
    }

    expect(internalErrors).toEqual([]);
  });
});
