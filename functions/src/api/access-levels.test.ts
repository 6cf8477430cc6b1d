import { expect, test } from 'vitest';

import { createCommunity, createMember, createUser } from '../../../tests/support/members';
import { createTestBackend } from '../../../tests/support/test-backend';
import { apiRouter } from './router';

const PUBLIC_PROCEDURES = [
  'auth.requestSignInCode',
  'auth.verifySignInCode',
  'passkeys.createSignInOptions',
  'passkeys.signInWithPasskey',
  'status.getMinimumApiVersion',
];

const USER_PROCEDURES = [
  'accounts.deleteAccount',
  'accounts.exportData',
  'addresses.getCoveredArea',
  'addresses.getNearestAddress',
  'addresses.listNotableDestinations',
  'addresses.searchAddresses',
  'communities.closeCommunity',
  'communities.createCommunity',
  'communities.getCommunityPreview',
  'communities.getGateLocale',
  'communities.leaveCommunity',
  'communities.listCurrencies',
  'communities.submitApplication',
  'communities.withdrawApplication',
  'identityDocuments.completeUpload',
  'identityDocuments.createViewPath',
  'identityDocuments.startUpload',
  'identityDocuments.uploadChunk',
  'passkeys.createRegistrationOptions',
  'passkeys.listPasskeys',
  'passkeys.registerPasskey',
  'passkeys.removePasskey',
];

const ALL_PROCEDURES = Object.keys(apiRouter._def.procedures);

/** A new procedure must refuse everyone but approved members, until it is listed above. */
function getAccessLevel(path) {
  if (PUBLIC_PROCEDURES.includes(path)) return 'public';
  if (USER_PROCEDURES.includes(path)) return 'user';
  return path.startsWith('admin.') ? 'admin' : 'member';
}

async function createDeletedUser(backend) {
  const user = await createUser(backend);
  await backend.database.doc(`users/${user.id}`).update({ deletedAt: backend.clock.getTime() });
  return user;
}

// The admin role shows that a role alone grants nothing.
const createAdminWith = (overrides) => (backend) =>
  createMember(backend, { role: 'admin', ...overrides });

const NOT_MEMBER = { member: 'notMember', admin: 'notMember' };

/** Each kind of caller, with the reason that refuses them at each access level. */
const CALLERS = [
  [
    'signed out',
    (backend) => ({ api: backend.createCaller(null) }),
    { user: 'signedOut', member: 'signedOut', admin: 'signedOut' },
  ],
  ['deleted', createDeletedUser, { user: 'signedOut', ...NOT_MEMBER }],
  ['without a membership', createUser, NOT_MEMBER],
  ['pending', createAdminWith({ status: 'pending' }), NOT_MEMBER],
  ['rejected', createAdminWith({ status: 'rejected' }), NOT_MEMBER],
  ['suspended', createAdminWith({ status: 'suspended' }), NOT_MEMBER],
  ['left', createAdminWith({ status: 'left' }), NOT_MEMBER],
  ['not an admin', createMember, { admin: 'notAdmin' }],
  [
    'suspended during a trip',
    createAdminWith({ isSuspensionPending: true }),
    { admin: 'suspensionPending' },
  ],
];

/** Sends no input: access is checked first, so an unguarded procedure gives another outcome. */
function getOutcome(api, path) {
  const [routerName, procedureName] = path.split('.');
  return api[routerName][procedureName]().then(
    () => 'allowed',
    (error) => error.reason ?? 'reached the input schema',
  );
}

test.each(CALLERS)('refuses a caller who is %s', async (_kind, createCaller, reasonsByLevel) => {
  const backend = createTestBackend();
  await createCommunity(backend);
  const { api } = await createCaller(backend);
  const paths = ALL_PROCEDURES.filter((path) => getAccessLevel(path) in reasonsByLevel);

  const outcomes = await Promise.all(
    paths.map(async (path) => [path, await getOutcome(api, path)]),
  );

  expect(outcomes).not.toEqual([]);
  expect(outcomes).toEqual(paths.map((path) => [path, reasonsByLevel[getAccessLevel(path)]]));
});

test('lists only procedures that exist', () => {
  expect(ALL_PROCEDURES).toEqual(
    expect.arrayContaining([...PUBLIC_PROCEDURES, ...USER_PROCEDURES]),
  );
});
