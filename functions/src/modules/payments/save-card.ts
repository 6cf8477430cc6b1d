import { HOUR_MS } from '@liftgate/domain/time';

import type { MemberContext } from '../../api/trpc';
import { requireActiveMember } from '../memberships/require-membership';
import { consumeRateLimit, type RateLimit } from '../rate-limits/consume-rate-limit';

/** Stops an account from being used to try out stolen cards. */
export const SAVE_CARD_LIMIT: RateLimit = { name: 'saveCard', maxCount: 10, windowMs: HOUR_MS };

/** Adds the member's card, or replaces it. */
export async function saveCard(
  context: MemberContext,
  { token }: { token: string },
): Promise<void> {
  const { services, userId } = context;
  await consumeRateLimit(services, SAVE_CARD_LIMIT, userId);
  const card = await services.payments.saveCard({ userId, token });
  await services.database.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, services, context);
    const reference = services.database.collection('paymentAccounts').doc(userId);
    transaction.set(reference, { card }, { mergeFields: ['card'] });
  });
}
