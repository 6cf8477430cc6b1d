import { createDefaultSafetySettings } from '@liftgate/domain/safety-settings';
import { expect, test } from 'vitest';

import { COMMUNITY_ID, createCommunity, createMember } from '../../../../tests/support/members';
import { createTestBackend } from '../../../../tests/support/test-backend';

async function createAdminScenario() {
  const backend = createTestBackend();
  await createCommunity(backend);
  const admin = await createMember(backend, { role: 'admin' });
  return {
    backend,
    updateSettings: admin.api.admin.updateSafetySettings,
    getSettings: async () => (await backend.getDocument(`communities/${COMMUNITY_ID}`)).safety,
  };
}

test.each([
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['DE', '112'],
])('the default emergency number in %s is %s', (countryCode, expectedNumber) => {
  expect(createDefaultSafetySettings(countryCode).emergencyNumber).toBe(expectedNumber);
});

test.each([
  [{ emergencyNumber: ' 1-1-0 ' }, { emergencyNumber: '110' }],
  [{ emergencyNumber: '0171 3920099' }, { emergencyNumber: '+491713920099' }],
  [{ gatehousePhone: '(0171) 392 0099' }, { gatehousePhone: '+491713920099' }],
])('stores %j as %j', async (input, expectedSettings) => {
  const { updateSettings, getSettings } = await createAdminScenario();

  await updateSettings(input);

  expect(await getSettings()).toEqual({
    ...createDefaultSafetySettings('DE'),
    ...expectedSettings,
  });
});

test('keeps the settings that the input omits', async () => {
  const { updateSettings, getSettings } = await createAdminScenario();
  await updateSettings({ gatehousePhone: '0171 3920099' });

  await updateSettings({ isBoardingCodeRequired: true });

  expect((await getSettings()).gatehousePhone).toBe('+491713920099');
});

test('an empty gatehousePhone removes the number', async () => {
  const { updateSettings, getSettings } = await createAdminScenario();
  await updateSettings({ gatehousePhone: '0171 3920099' });

  await updateSettings({ gatehousePhone: ' ' });

  expect((await getSettings()).gatehousePhone).toBeNull();
});

test.each([{ emergencyNumber: '' }, { emergencyNumber: '*21#' }, { gatehousePhone: '12' }])(
  'refuses %j',
  async (input) => {
    const { updateSettings } = await createAdminScenario();

    await expect(updateSettings(input)).rejects.toMatchObject({ reason: 'invalidInput' });
  },
);

test('a repeated change writes one audit entry, which names the changed setting', async () => {
  const { backend, updateSettings } = await createAdminScenario();
  const input = { isBoardingCodeRequired: true, emergencyNumber: '112' };

  await updateSettings(input);
  await updateSettings(input);

  expect(await backend.listDocuments('auditEntries')).toMatchObject([
    { action: 'safetySettingsChanged', changedSettings: ['isBoardingCodeRequired'] },
  ]);
});
