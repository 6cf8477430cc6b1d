import { randomInt } from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  MAX_FAILED_LOOKUPS_PER_HOUR,
  normalizeInviteCode,
} from '@liftgate/domain/invite-code';
import { HOUR_MS } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';

const FAILED_LOOKUP_LIMIT = {
  name: 'failedInviteLookups',
  maxCount: MAX_FAILED_LOOKUPS_PER_HOUR,
  windowMs: HOUR_MS,
};

async function findCommunityId(
  transaction: Transaction,
  { database }: Services,
  code: string,
): Promise<string | null> {
  const query = database.collection('inviteCodes').where('code', '==', code).limit(1);
  const [inviteCode] = await readDocuments(transaction, query);
  return inviteCode?.communityId ?? null;
}

export async function generateUnusedInviteCode(
  transaction: Transaction,
  services: Services,
): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const isInUse = (await findCommunityId(transaction, services, code)) !== null;
  return isInUse ? generateUnusedInviteCode(transaction, services) : code;
}

/** Has its own transaction, so that a failure is recorded although the operation then throws. */
function lookUpInviteCode({ services, userId }: UserContext, text: string): Promise<string | null> {
  return services.database.runTransaction(async (transaction) => {
    const recordFailure = await checkRateLimit(transaction, services, FAILED_LOOKUP_LIMIT, userId);
    const code = normalizeInviteCode(text);
    const communityId = code === null ? null : await findCommunityId(transaction, services, code);
    if (communityId === null) recordFailure();
    return communityId;
  });
}

async function findAppliedCommunityId({ services, userId }: UserContext): Promise<string | null> {
  const membership = (await services.database.collection('memberships').doc(userId).get()).data();
  const isApplicant = membership?.status === 'rejected' || membership?.status === 'pending';
  return isApplicant ? membership.communityId : null;
}

/** Returns the community of `inviteCode` or, when it is `null`, of the caller's application. */
export async function requireInvitedCommunityId(
  context: UserContext,
  inviteCode: string | null,
): Promise<string> {
  const communityId =
    inviteCode === null
      ? await findAppliedCommunityId(context)
      : await lookUpInviteCode(context, inviteCode);
  if (communityId === null) throw new ProcedureError('inviteCodeUnknown');
  return communityId;
}
