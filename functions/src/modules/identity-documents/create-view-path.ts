import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { DOCUMENT_ROUTE } from './document-routes';
import { findViewableDocument } from './find-viewable-document';
import { signViewToken } from './view-token';

/** Returns a signed path, relative to the API's URL. An admin's request is audited. */
export async function createViewPath(
  { services, userId }: UserContext,
  documentId: string,
): Promise<{ path: string }> {
  const grant = { documentId, viewerId: userId };
  const document = await findViewableDocument(services, grant);
  if (!document) throw new ProcedureError('documentUnavailable');

  const { communityId, ownerId } = document;
  if (communityId !== null && ownerId !== userId) {
    await services.database.runTransaction(async (transaction) =>
      writeAuditEntry(
        transaction,
        { services, userId, communityId },
        { action: 'documentViewed', subjectId: ownerId },
      ),
    );
  }
  return { path: `${DOCUMENT_ROUTE}/${await signViewToken(services, grant)}` };
}
