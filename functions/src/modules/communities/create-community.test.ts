import { createDefaultPricing } from '@liftgate/domain/fare';
import { expect, test } from 'vitest';

import {
  COMMUNITY_INPUT,
  createApplicant,
  createApprovedApplicant,
  createFounder,
} from '../../../../tests/support/applications';
import { createUser } from '../../../../tests/support/members';
import { createTestBackend } from '../../../../tests/support/test-backend';

test('makes the creator an approved admin', async () => {
  const backend = createTestBackend();

  const { id, communityId } = await createFounder(backend);

  expect(await backend.getDocument(`memberships/${id}`)).toMatchObject({
    communityId,
    role: 'admin',
    status: 'approved',
    phone: '+491713920045',
  });
  expect(await backend.getDocument(`users/${id}`)).toMatchObject({ communityId });
});

test('issues a code of 8 unambiguous characters', async () => {
  const { inviteCode } = await createFounder(createTestBackend());

  expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
});

test('takes the time zone and the country from the gate', async () => {
  const backend = createTestBackend();
  const gate = { address: 'Palm Drive', lat: 25.76, lng: -80.3 };

  const founder = await createFounder(backend, { gate, currency: 'USD', phone: '(202) 555-0143' });

  expect(await backend.getDocument(`communities/${founder.communityId}`)).toMatchObject({
    timeZone: 'America/New_York',
    countryCode: 'US',
    pricing: createDefaultPricing('USD'),
  });
});

test('a retry returns the same community', async () => {
  const backend = createTestBackend();
  const { api, communityId, inviteCode } = await createFounder(backend);

  const result = await api.communities.createCommunity(COMMUNITY_INPUT);

  expect(result).toEqual({ communityId, inviteCode });
  expect(await backend.listDocuments('communities')).toHaveLength(1);
});

test.each([
  ['an applicant', createApplicant],
  ['a member', createApprovedApplicant],
])('refuses %s of a community with the same name', async (_kind, createCaller) => {
  const backend = createTestBackend();
  const { api } = await createCaller(backend, await createFounder(backend));

  await expect(api.communities.createCommunity(COMMUNITY_INPUT)).rejects.toMatchObject({
    reason: 'alreadyInCommunity',
  });
});

test.each([
  [{ phone: '555' }, { reason: 'phoneInvalid' }],
  [{ currency: 'XYZ' }, { reason: 'invalidInput' }],
  [{ gate: { address: 'Atlantic', lat: 30, lng: -40 } }, { reason: 'gateOutsideCountry' }],
  [{ radiusKm: 21 }, { code: 'BAD_REQUEST' }],
])('refuses %j and creates nothing', async (overrides, expectedError) => {
  const backend = createTestBackend();

  await expect(createFounder(backend, overrides)).rejects.toMatchObject(expectedError);

  expect(await backend.listDocuments('communities')).toEqual([]);
});

test('suggests the currency of the country that the gate is in', async () => {
  const { api } = await createUser(createTestBackend());

  const locale = await api.communities.getGateLocale({ lat: 12.97, lng: 77.59 });

  expect(locale).toEqual({ countryCode: 'IN', timeZone: 'Asia/Kolkata', currency: 'INR' });
});

test('lists currencies by code and name', async () => {
  const { api } = await createUser(createTestBackend());

  expect(await api.communities.listCurrencies({ language: 'en' })).toContainEqual({
    code: 'EUR',
    name: 'Euro',
  });
});
