import {
  createSafetySettingsSchema,
  type SafetyInput,
  safetyInputSchema,
} from '@liftgate/domain/safety-settings';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { requireData } from '../../database/read-documents';
import { writeLicenceNoticeTask } from '../licences/licence-notice-tasks';
import { runAdminTransaction } from './admin-transaction';
import { writeAuditEntry } from './write-audit-entry';

const SETTING_NAMES = safetyInputSchema.keyof().options;

/** Takes only the settings that the admin edited, so that it keeps another admin's changes. */
export function updateSafetySettings(
  context: MemberContext,
  input: Partial<SafetyInput>,
): Promise<void> {
  const reference = context.services.database.collection('communities').doc(context.communityId);
  return runAdminTransaction(context, async (transaction) => {
    const { safety: current, countryCode } = requireData(await transaction.get(reference));
    const changes = createSafetySettingsSchema(countryCode).partial().safeParse(input);
    if (!changes.success) {
      const fields = changes.error.issues.map(({ path }) => path.join('.')).join();
      throw new ProcedureError('invalidInput', { fields });
    }

    const safety = { ...current, ...changes.data };
    const changedSettings = SETTING_NAMES.filter((name) => safety[name] !== current[name]);
    if (changedSettings.length === 0) return;

    transaction.update(reference, { safety });
    if (safety.isLicenceCheckRequired && !current.isLicenceCheckRequired) {
      writeLicenceNoticeTask(transaction, context.services, context.communityId);
    }
    writeAuditEntry(transaction, context, { action: 'safetySettingsChanged', changedSettings });
  });
}
