import { randomUUID } from 'node:crypto';

import { Transaction } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';

import { runSimulation } from '../../benchmarks/simulation/run-simulation';
import { createTestBackend } from '../support/test-backend';

const TEST_TIMEOUT_MS = 180_000;

test.each([
  { mode: 'card', seed: 1, stepCount: 200 },
  { mode: 'direct', seed: 2, stepCount: 100 },
])(
  'every invariant holds over $stepCount steps with $mode payments',
  async ({ mode, seed, stepCount }) => {
    const backend = createTestBackend();
    backend.payments.mode = mode;

    const counts = await runSimulation(backend, { seed, stepCount, concurrentPercentage: 3 });

    expect(counts.get('ride completed')).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);

test(
  'catches a second charge when the processor ignores idempotency keys',
  async () => {
    const backend = createTestBackend();
    const { chargeCard } = backend.payments;
    backend.payments.chargeCard = (request) =>
      chargeCard({ ...request, idempotencyKey: request.idempotencyKey + randomUUID() });

    const simulation = runSimulation(backend, { seed: 1, stepCount: 300, concurrentPercentage: 0 });

    await expect(simulation).rejects.toThrow('was charged 2 times');
  },
  TEST_TIMEOUT_MS,
);

test('catches a listing that outlives its open ride', async () => {
  const deleteDocument = Transaction.prototype.delete;
  const spy = vi.spyOn(Transaction.prototype, 'delete').mockImplementation(function (reference) {
    return reference.parent.id === 'openRequests' ? this : deleteDocument.call(this, reference);
  });
  onTestFinished(() => spy.mockRestore());

  const options = { seed: 1, stepCount: 100, concurrentPercentage: 0 };

  await expect(runSimulation(createTestBackend(), options)).rejects.toThrow('openRequests differs');
});
