import { MINUTE_MS } from '@liftgate/domain/time';
import { expect, test, vi } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../../../dev/fakes/server/sample-waypoints';
import { createCommunity, createMember, createUser } from '../../../../tests/support/members';
import { createTestBackend } from '../../../../tests/support/test-backend';
import { limitLookupRate, MAX_LOOKUPS_PER_MINUTE } from './limit-lookup-rate';

async function setUpMember(status) {
  const backend = createTestBackend();
  await createCommunity(backend);
  const { api } = await createMember(backend, { status });
  return { api, searchAddresses: vi.spyOn(backend.routing, 'searchAddresses') };
}

async function setUpRateLimitedUser() {
  const backend = createTestBackend();
  const user = await createUser(backend);
  for (let count = 0; count < MAX_LOOKUPS_PER_MINUTE; count += 1) {
    limitLookupRate(user.id, backend.clock.getTime());
  }
  return { backend, user };
}

test('lets a user with no community search', async () => {
  const { api } = await createUser(createTestBackend());

  expect(await api.addresses.searchAddresses({ query: ' flughafen ' })).toMatchObject([
    SAMPLE_WAYPOINTS.airport,
  ]);
});

test('lets a user with no community look up a point', async () => {
  const { api } = await createUser(createTestBackend());
  const { lat, lng } = SAMPLE_WAYPOINTS.home;

  expect(await api.addresses.getNearestAddress({ lat, lng })).toMatchObject(SAMPLE_WAYPOINTS.home);
});

test('refuses a signed-out caller', async () => {
  const api = createTestBackend().createCaller(null);

  await expect(api.addresses.searchAddresses({ query: 'school' })).rejects.toMatchObject({
    reason: 'signedOut',
  });
});

test('refuses a query over 200 characters', async () => {
  const { api } = await createUser(createTestBackend());

  await expect(api.addresses.searchAddresses({ query: 'a'.repeat(201) })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

test('biases a member’s search to their gate', async () => {
  const { api, searchAddresses } = await setUpMember('approved');

  await api.addresses.searchAddresses({ query: 'school' });

  expect(searchAddresses).toHaveBeenCalledWith('school', SAMPLE_WAYPOINTS.gate);
});

test('does not bias an applicant’s search to the gate', async () => {
  const { api, searchAddresses } = await setUpMember('pending');

  await api.addresses.searchAddresses({ query: 'school' });

  expect(searchAddresses).toHaveBeenCalledWith('school', null);
});

test.each([
  { status: 'approved', expectedCount: 4 },
  { status: 'pending', expectedCount: 0 },
])(
  'lists $expectedCount notable destinations for a $status member',
  async ({ status, expectedCount }) => {
    const { api } = await setUpMember(status);

    expect(await api.addresses.listNotableDestinations()).toHaveLength(expectedCount);
  },
);

test('refuses a lookup past the rate limit', async () => {
  const { user } = await setUpRateLimitedUser();

  await expect(user.api.addresses.searchAddresses({ query: 'school' })).rejects.toMatchObject({
    reason: 'rateLimited',
  });
});

test('allows lookups again a minute later', async () => {
  const { backend, user } = await setUpRateLimitedUser();

  backend.clock.advanceTime(MINUTE_MS);

  expect(await user.api.addresses.searchAddresses({ query: 'Flughafen' })).toHaveLength(1);
});

test('does not count one user’s lookups against another', async () => {
  const { backend } = await setUpRateLimitedUser();
  const { api } = await createUser(backend);

  expect(await api.addresses.searchAddresses({ query: 'Flughafen' })).toHaveLength(1);
});
