import { MAX_PHOTO_BYTES } from '@liftgate/domain/profile';
import { describe, expect, test } from 'vitest';

import { SAMPLE_WAYPOINTS } from '../../../../dev/fakes/server/sample-waypoints';
import { createPdfBytes } from '../../../../tests/support/applications';
import { createCommunity, createMember, createUser } from '../../../../tests/support/members';
import { createMatchedRide } from '../../../../tests/support/rides';
import { createTestBackend } from '../../../../tests/support/test-backend';

const DETAILS = { name: 'Maya Okafor', phone: '+491713920045' };
const KM_PER_DEGREE_OF_LATITUDE = 111.195;

async function setUpMember(overrides) {
  const backend = createTestBackend();
  await createCommunity(backend);
  const member = await createMember(backend, overrides);
  return { backend, member, accounts: member.api.accounts };
}

function createJpegBase64(sizeBytes = 1024) {
  return Buffer.concat([Buffer.of(0xff, 0xd8, 0xff, 0xe0)], sizeBytes).toString('base64');
}

function createHomeAt(distanceKm) {
  const { lat, lng } = SAMPLE_WAYPOINTS.gate;
  return { address: 'Am Wald 3', lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}

describe('personal details', () => {
  test.each(['(202) 555-0143', '+1 202.555.0143'])(
    "%s is stored as E.164, in the community's country",
    async (phone) => {
      const { backend, member, accounts } = await setUpMember({ community: { countryCode: 'US' } });

      await accounts.updateDetails({ ...DETAILS, phone });

      const expected = { phone: '+12025550143' };
      expect(await backend.getDocument(`userDetails/${member.id}`)).toMatchObject(expected);
      expect(await backend.getDocument(`memberships/${member.id}`)).toMatchObject(expected);
    },
  );

  test('an incomplete phone number is refused', async () => {
    const { accounts } = await setUpMember();

    await expect(accounts.updateDetails({ ...DETAILS, phone: '555' })).rejects.toMatchObject({
      reason: 'phoneInvalid',
    });
  });

  test('neighbours see a new name', async () => {
    const { backend, member, accounts } = await setUpMember();

    await accounts.updateDetails({ ...DETAILS, name: '  Maya   Brandt ' });

    expect(await backend.getDocument(`users/${member.id}`)).toMatchObject({ name: 'Maya Brandt' });
  });

  test('a new name notifies the admins once, even when the call is repeated', async () => {
    const { backend, accounts } = await setUpMember();
    const admin = await createMember(backend, { role: 'admin' });

    await accounts.updateDetails({ ...DETAILS, name: 'Maya Brandt' });
    await accounts.updateDetails({ ...DETAILS, name: 'Maya Brandt' });

    expect(await backend.listDocuments('notifications')).toMatchObject([
      { userId: admin.id, type: 'memberRenamed' },
    ]);
  });

  test('a new phone number reaches the other party of a matched ride', async () => {
    const { driver, getRide } = await createMatchedRide();

    await driver.api.accounts.updateDetails({ name: driver.name, phone: '0171 3920099' });

    expect((await getRide()).phones).toEqual({ rider: DETAILS.phone, driver: '+491713920099' });
  });
});

describe('photo', () => {
  test('a JPEG at the size limit is stored as a data URI', async () => {
    const { backend, member, accounts } = await setUpMember();
    const jpegBase64 = createJpegBase64(MAX_PHOTO_BYTES);

    await accounts.updatePhoto({ jpegBase64 });

    const { photoUrl } = await backend.getDocument(`users/${member.id}`);
    expect(photoUrl).toBe(`data:image/jpeg;base64,${jpegBase64}`);
  });

  test('one byte more is refused', async () => {
    const { accounts } = await setUpMember();

    await expect(
      accounts.updatePhoto({ jpegBase64: createJpegBase64(MAX_PHOTO_BYTES + 1) }),
    ).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('another type of file is refused', async () => {
    const { accounts } = await setUpMember();

    await expect(
      accounts.updatePhoto({ jpegBase64: createPdfBytes().toString('base64') }),
    ).rejects.toMatchObject({ reason: 'photoInvalid' });
  });

  test('null removes it', async () => {
    const { backend, member, accounts } = await setUpMember();
    await accounts.updatePhoto({ jpegBase64: createJpegBase64() });

    await accounts.updatePhoto({ jpegBase64: null });

    expect(await backend.getDocument(`users/${member.id}`)).toMatchObject({ photoUrl: null });
  });
});

describe('home address', () => {
  test.each([createHomeAt(1.99), null])('%j is stored in a 2 km community', async (home) => {
    const { backend, member, accounts } = await setUpMember();
    await accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });

    await accounts.updateHome({ home });

    expect((await backend.getDocument(`userDetails/${member.id}`)).home).toEqual(home);
  });

  test('an address outside the radius is refused', async () => {
    const { accounts } = await setUpMember();

    await expect(accounts.updateHome({ home: createHomeAt(2.01) })).rejects.toMatchObject({
      reason: 'homeOutsideCommunity',
      details: { radiusKm: 2 },
    });
  });
});

test.each(['updateDetails', 'updatePhoto', 'updateHome'])(
  '%s refuses everyone but an approved member',
  async (procedure) => {
    const backend = createTestBackend();
    const outsiders = await Promise.all([
      createUser(backend),
      ...['pending', 'rejected', 'suspended', 'left'].map((status) =>
        createMember(backend, { status }),
      ),
    ]);

    await expect(backend.createCaller(null).accounts[procedure]()).rejects.toMatchObject({
      reason: 'signedOut',
    });
    for (const { api } of outsiders) {
      await expect(api.accounts[procedure]()).rejects.toMatchObject({ reason: 'notMember' });
    }
  },
);
