import { isActiveAdmin } from '@liftgate/domain/documents/community';
import type { DocumentContentType } from '@liftgate/domain/identity-document';

import type { Services } from '../../services/services';
import { type IdentityDocument, isExpired } from './identity-document-store';
import type { ViewGrant } from './view-token';

async function canView(
  { database }: Services,
  document: IdentityDocument,
  viewerId: string,
): Promise<boolean> {
  if (document.ownerId === viewerId) {
    return (await database.collection('users').doc(viewerId).get()).data()?.deletedAt === null;
  }
  const viewer = (await database.collection('memberships').doc(viewerId).get()).data();
  return viewer?.communityId === document.communityId && isActiveAdmin(viewer);
}

/** Returns the document if the viewer is its owner or an admin of its community, or `null`. */
export async function findViewableDocument(
  services: Services,
  { documentId, viewerId }: ViewGrant,
): Promise<(IdentityDocument & { contentType: DocumentContentType }) | null> {
  const snapshot = await services.database.collection('identityDocuments').doc(documentId).get();
  const document = snapshot.data();
  if (!document?.contentType || isExpired(services, document)) return null;
  if (!(await canView(services, document, viewerId))) return null;
  return { ...document, contentType: document.contentType };
}
