import type { Membership } from '@liftgate/domain/documents/community';
import { DOCUMENT_RETENTION_DAYS } from '@liftgate/domain/identity-document';
import { DAY_MS } from '@liftgate/domain/time';

import { useNow } from '../use-now';

/** The membership's ID document, or `null` once its retention period has ended. */
export function useStoredDocument(membership: Membership | null): Membership['idDocument'] {
  const nowMs = useNow();
  if (!membership) return null;
  const { idDocument, reviewedAt } = membership;
  const isDeleted = reviewedAt !== null && reviewedAt + DOCUMENT_RETENTION_DAYS * DAY_MS <= nowMs;
  return isDeleted ? null : idDocument;
}
