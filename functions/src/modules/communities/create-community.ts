import { type CommunityCreationInput, MAX_ADVANCE_DAYS } from '@liftgate/domain/community-inputs';
import {
  type Community,
  isActiveAdmin,
  type Membership,
} from '@liftgate/domain/documents/community';
import { createDefaultPricing } from '@liftgate/domain/fare';
import { createDefaultSafetySettings } from '@liftgate/domain/safety-settings';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { deleteExpiredUserDocuments } from '../identity-documents/delete-documents';
import { finishRideRelease } from '../memberships/ride-releases';
import {
  prepareMembershipStart,
  requireNoCurrentMembership,
} from '../memberships/start-membership';
import { getGateLocale, isKnownCurrency } from './gate-locale';
import { generateUnusedInviteCode } from './invite-codes';

interface CreatedCommunity {
  communityId: string;
  inviteCode: string;
}

async function buildCommunity(
  { services, userId }: UserContext,
  { communityName, gate, radiusKm, currency, rulesText }: CommunityCreationInput,
): Promise<Community> {
  if (!isKnownCurrency(currency)) throw new ProcedureError('invalidInput', { fields: 'currency' });
  const { countryCode, timeZone } = await getGateLocale(gate);
  return {
    id: services.database.collection('communities').doc().id,
    name: communityName,
    gate,
    radiusKm,
    timeZone,
    countryCode,
    rulesText,
    rulesChangedAt: null,
    pricing: createDefaultPricing(currency),
    maxAdvanceDays: MAX_ADVANCE_DAYS,
    safety: createDefaultSafetySettings(countryCode),
    memberCount: 1,
    createdBy: userId,
    createdAt: services.clock.getTime(),
  };
}

/** A retry finds the caller already an admin of a community with the same name. */
async function findEarlierResult(
  transaction: Transaction,
  { services }: UserContext,
  membership: Membership | undefined,
  communityName: string,
): Promise<CreatedCommunity | null> {
  if (membership?.community.name !== communityName || !isActiveAdmin(membership)) return null;
  const { communityId } = membership;
  const reference = services.database.collection('inviteCodes').doc(communityId);
  const inviteCode = await readDocument(transaction, reference);
  return inviteCode ? { communityId, inviteCode: inviteCode.code } : null;
}

export async function createCommunity(
  context: UserContext,
  input: CommunityCreationInput,
): Promise<CreatedCommunity> {
  const { services, userId } = context;
  const { database } = services;
  const community = await buildCommunity(context, input);
  const communityId = community.id;
  await finishRideRelease(services, userId);

  const result = await database.runTransaction(async (transaction) => {
    const previous = await readDocument(
      transaction,
      database.collection('memberships').doc(userId),
    );
    const earlierResult = await findEarlierResult(transaction, context, previous, community.name);
    if (earlierResult) return earlierResult;
    requireNoCurrentMembership(previous);
    const code = await generateUnusedInviteCode(transaction, services);
    const startMembership = await prepareMembershipStart(transaction, context, {
      community,
      resident: input,
      previous,
      role: 'admin',
      status: 'approved',
      idDocument: null,
    });

    startMembership();
    transaction.create(database.collection('communities').doc(communityId), community);
    transaction.create(database.collection('inviteCodes').doc(communityId), {
      communityId,
      code,
      createdAt: community.createdAt,
    });
    writeAuditEntry(transaction, { ...context, communityId }, { action: 'communityCreated' });
    return { communityId, inviteCode: code };
  });
  await deleteExpiredUserDocuments(services, userId);
  return result;
}
