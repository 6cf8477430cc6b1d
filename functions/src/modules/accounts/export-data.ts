import { HOUR_MS } from '@liftgate/domain/time';
import { Timestamp } from 'firebase-admin/firestore';

import type { UserContext } from '../../api/trpc';
import { consumeRateLimit } from '../rate-limits/consume-rate-limit';
import { USER_DATA_POLICIES } from './user-data-policies';

const EXPORT_LIMIT = { name: 'dataExport', maxCount: 5, windowMs: HOUR_MS };
const TIME_FIELD_PATTERN = /^at$|At$/;

/** Writes times as ISO 8601, which a person can read. */
function formatField(name: string, value: unknown): unknown {
  if (value instanceof Timestamp) return value.toDate().toISOString();
  if (typeof value === 'number' && TIME_FIELD_PATTERN.test(name)) {
    return new Date(value).toISOString();
  }
  return value;
}

export async function exportUserData({ services, userId }: UserContext): Promise<{ json: string }> {
  await consumeRateLimit(services, EXPORT_LIMIT, userId);
  const sections = await Promise.all(
    Object.entries(USER_DATA_POLICIES).map(
      async ([name, { exportData }]) => [name, await exportData?.(services, userId)] as const,
    ),
  );
  const data = { exportedAt: services.clock.getTime(), ...Object.fromEntries(sections) };
  return { json: JSON.stringify(data, formatField, 2) };
}
