import {
  applicationSchema,
  communityCreationSchema,
  invitationSchema,
} from '@liftgate/domain/community-inputs';
import { coordinatesSchema } from '@liftgate/domain/geography';
import { languageSchema } from '@liftgate/domain/sign-in';
import { z } from 'zod';

import { createRouter, userProcedure } from '../../api/trpc';
import { createCommunity } from './create-community';
import { getGateLocale, listCurrencies } from './gate-locale';
import { getCommunityPreview } from './get-community-preview';
import { leaveCommunity } from './leave-community';
import { submitApplication } from './submit-application';
import { withdrawApplication } from './withdraw-application';

export const communitiesRouter = createRouter({
  listCurrencies: userProcedure
    .input(z.strictObject({ language: languageSchema }))
    .query(({ input }) => listCurrencies(input.language)),
  getGateLocale: userProcedure.input(coordinatesSchema).query(({ input }) => getGateLocale(input)),
  createCommunity: userProcedure
    .input(communityCreationSchema)
    .mutation(({ ctx, input }) => createCommunity(ctx, input)),
  getCommunityPreview: userProcedure
    .input(invitationSchema)
    .query(({ ctx, input }) => getCommunityPreview(ctx, input.inviteCode)),
  submitApplication: userProcedure
    .input(applicationSchema)
    .mutation(({ ctx, input }) => submitApplication(ctx, input)),
  withdrawApplication: userProcedure.mutation(({ ctx }) => withdrawApplication(ctx)),
  leaveCommunity: userProcedure.mutation(({ ctx }) => leaveCommunity(ctx, { isClosing: false })),
  closeCommunity: userProcedure.mutation(({ ctx }) => leaveCommunity(ctx, { isClosing: true })),
});
