import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

export const COMMUNITY_ID = 'linden-park';

/** The membership of each kind of signed-in user. The key is also the user's id. */
const MEMBERSHIPS = {
  noMembership: null,
  pending: { status: 'pending' },
  rejected: { status: 'rejected' },
  suspended: { status: 'suspended' },
  left: { status: 'left' },
  otherCommunityAdmin: { communityId: 'other-community', role: 'admin' },
  unrelatedMember: {},
  rider: {},
  driver: {},
  admin: { role: 'admin' },
};

export const USER_KINDS = ['signedOut', ...Object.keys(MEMBERSHIPS)];
export const APPROVED_MEMBERS = ['unrelatedMember', 'rider', 'driver', 'admin'];

function createUserDocuments() {
  const documents = {};
  for (const [id, overrides] of Object.entries(MEMBERSHIPS)) {
    const membership = overrides && {
      userId: id,
      communityId: COMMUNITY_ID,
      role: 'member',
      status: 'approved',
      isSuspensionPending: false,
      ...overrides,
    };
    const isVisible = ['approved', 'suspended'].includes(membership?.status);
    const communityId = isVisible ? membership.communityId : null;
    documents[`users/${id}`] = { id, authSubject: id, communityId, deletedAt: null };
    if (membership) documents[`memberships/${id}`] = membership;
  }
  return documents;
}

/** Loads the rules, one user of each kind and `documents` (by path) for the calling test file. */
export function setUpRules(documents = {}) {
  let environment;
  const clients = new Map();

  function writeDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, path), data);
      }
      return batch.commit();
    });
  }

  function getFirestoreAs(userId) {
    if (!clients.has(userId)) {
      const context =
        userId === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  }

  async function isAllowed(userId, operation) {
    try {
      await operation(getFirestoreAs(userId), userId);
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Runs `operation(firestore, userId)` as each of `USER_KINDS`, and lists those allowed. */
  async function listAllowedUsers(operation) {
    const allowedUsers = [];
    for (const kind of USER_KINDS) {
      if (await isAllowed(kind, operation)) allowedUsers.push(kind);
    }
    return allowedUsers;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
    });
    await writeDocuments({ ...createUserDocuments(), ...documents });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  return { writeDocuments, isAllowed, listAllowedUsers };
}
