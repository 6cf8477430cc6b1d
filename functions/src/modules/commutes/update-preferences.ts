import {
  type CommuteInput,
  DEFAULT_REQUEST_ALERT_MODE,
  MAX_COMMUTES,
} from '@liftgate/domain/commutes';
import type { DriverPreferences, RequestAlertMode } from '@liftgate/domain/documents/commute';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { requireActiveMember } from '../memberships/require-membership';

function updatePreferences(
  context: MemberContext,
  getChanges: (preferences: DriverPreferences) => Partial<DriverPreferences>,
): Promise<void> {
  const { services, userId, communityId } = context;
  const reference = services.database.collection('driverPreferences').doc(userId);

  return services.database.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, services, context);
    const preferences = (await readDocument(transaction, reference)) ?? {
      userId,
      communityId,
      requestAlerts: DEFAULT_REQUEST_ALERT_MODE,
      commutes: [],
    };
    transaction.set(reference, { ...preferences, communityId, ...getChanges(preferences) });
  });
}

export async function saveCommute(context: MemberContext, input: CommuteInput): Promise<void> {
  const { durationMin } = await context.services.routing.getRoute(input.origin, input.destination);

  await updatePreferences(context, ({ commutes }) => {
    const otherCommutes = commutes.filter(({ id }) => id !== input.id);
    if (otherCommutes.length >= MAX_COMMUTES) {
      throw new ProcedureError('tooManyCommutes', { maxCount: MAX_COMMUTES });
    }
    return {
      commutes: [...otherCommutes, { ...input, durationMin }].sort((first, second) =>
        first.timeOfDay.localeCompare(second.timeOfDay),
      ),
    };
  });
}

export function removeCommute(context: MemberContext, commuteId: string): Promise<void> {
  return updatePreferences(context, ({ commutes }) => ({
    commutes: commutes.filter(({ id }) => id !== commuteId),
  }));
}

export function setRequestAlerts(
  context: MemberContext,
  requestAlerts: RequestAlertMode,
): Promise<void> {
  return updatePreferences(context, () => ({ requestAlerts }));
}
