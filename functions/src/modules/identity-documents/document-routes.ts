import { DEFAULT_LANGUAGE, LANGUAGES } from '@liftgate/domain/languages';
import { Router } from 'express';

import { requireData } from '../../database/read-documents';
import { translateText } from '../../locales/translate';
import type { Services } from '../../services/services';
import { findViewableDocument } from './find-viewable-document';
import { type IdentityDocument, listChunkReferences } from './identity-document-store';
import { verifyViewToken } from './view-token';

export const DOCUMENT_ROUTE = '/identity-documents';

const FILE_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

async function readBytes(services: Services, document: IdentityDocument): Promise<Buffer> {
  const chunks = await Promise.all(
    listChunkReferences(services, document).map((reference) => reference.get()),
  );
  return Buffer.concat(chunks.map((chunk) => requireData(chunk).bytes));
}

/** A browser sends no ID token, so the URL carries a short-lived one of its own. */
export function createDocumentRoutes(services: Services): Router {
  return Router().get(`${DOCUMENT_ROUTE}/:token`, async (request, response) => {
    response.set({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    const grant = await verifyViewToken(services, request.params.token);
    const document = grant && (await findViewableDocument(services, grant));
    if (!document) {
      const language = request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
      response.status(403).type('text/plain').send(translateText(language, 'document.linkExpired'));
      return;
    }
    const bytes = await readBytes(services, document);
    const fileName = `document.${FILE_EXTENSIONS[document.contentType]}`;
    response
      .type(document.contentType)
      .set('content-disposition', `inline; filename="${fileName}"`)
      .send(bytes);
  });
}
