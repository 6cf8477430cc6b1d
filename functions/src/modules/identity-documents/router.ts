import {
  documentReferenceSchema,
  uploadChunkSchema,
  uploadStartSchema,
} from '@liftgate/domain/identity-document';

import { createRouter, userProcedure } from '../../api/trpc';
import { completeUpload } from './complete-upload';
import { createViewPath } from './create-view-path';
import { startUpload } from './start-upload';
import { uploadChunk } from './upload-chunk';

export const identityDocumentsRouter = createRouter({
  startUpload: userProcedure
    .input(uploadStartSchema)
    .mutation(({ ctx, input }) => startUpload(ctx, input)),
  uploadChunk: userProcedure
    .input(uploadChunkSchema)
    .mutation(({ ctx, input }) => uploadChunk(ctx, input)),
  completeUpload: userProcedure
    .input(documentReferenceSchema)
    .mutation(({ ctx, input }) => completeUpload(ctx, input.documentId)),
  createViewPath: userProcedure
    .input(documentReferenceSchema)
    .mutation(({ ctx, input }) => createViewPath(ctx, input.documentId)),
});
