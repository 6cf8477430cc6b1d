import { type CommunitySettings, communitySettingsSchema } from '@liftgate/domain/community-inputs';

import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

const SETTING_NAMES = communitySettingsSchema.keyof().options;

/** Takes only the settings that the admin edited, so that it keeps another admin's changes. */
export function updateSettings(
  context: MemberContext,
  changes: Partial<CommunitySettings>,
): Promise<void> {
  const { database, clock } = context.services;
  const reference = database.collection('communities').doc(context.communityId);
  return runAdminTransaction(context, async (transaction) => {
    const community = requireData(await transaction.get(reference));
    const current = {
      ...community.pricing,
      rulesText: community.rulesText,
      maxAdvanceDays: community.maxAdvanceDays,
    };
    const updated = { ...current, ...changes };
    const changedSettings = SETTING_NAMES.filter((name) => updated[name] !== current[name]);
    if (changedSettings.length === 0) return;

    const { rulesText, maxAdvanceDays, ...pricing } = updated;
    transaction.update(reference, { rulesText, maxAdvanceDays, pricing });
    if (changedSettings.includes('rulesText')) {
      const rulesChangedAt = clock.getTime();
      transaction.update(reference, { rulesChangedAt });
      transaction.update(database.collection('userDetails').doc(context.userId), {
        rulesReadUntil: rulesChangedAt,
      });
    }
    writeAuditEntry(transaction, context, { action: 'settingsChanged', changedSettings });
  });
}
