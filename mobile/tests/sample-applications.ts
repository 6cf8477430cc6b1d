import type { Membership } from '@liftgate/domain/documents/community';
import { HOUR_MS } from '@liftgate/domain/time';

import { createMembership, NOW_MS } from './sample-documents';

export const ID_DOCUMENT = {
  id: 'document-1',
  fileName: 'passport.pdf',
  contentType: 'application/pdf',
  sizeBytes: 1_258_291,
} as const;

/** Samir Aziz's pending application, sent two hours ago. */
export function createApplication(overrides: Partial<Membership> = {}): Membership {
  return createMembership({
    userId: 'samir',
    name: 'Samir Aziz',
    unit: '22',
    status: 'pending',
    idDocument: ID_DOCUMENT,
    submittedAt: NOW_MS - 2 * HOUR_MS,
    ...overrides,
  });
}
