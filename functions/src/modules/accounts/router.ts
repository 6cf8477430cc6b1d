import {
  homeUpdateSchema,
  personalDetailsSchema,
  photoUpdateSchema,
} from '@liftgate/domain/profile';

import { createRouter, memberProcedure, userProcedure } from '../../api/trpc';
import { deleteAccount } from './delete-account';
import { exportUserData } from './export-data';
import { updateDetails } from './update-details';
import { updateHome } from './update-home';
import { updatePhoto } from './update-photo';

export const accountsRouter = createRouter({
  updateDetails: memberProcedure
    .input(personalDetailsSchema)
    .mutation(({ ctx, input }) => updateDetails(ctx, input)),
  updatePhoto: memberProcedure
    .input(photoUpdateSchema)
    .mutation(({ ctx, input }) => updatePhoto(ctx, input.jpegBase64)),
  updateHome: memberProcedure
    .input(homeUpdateSchema)
    .mutation(({ ctx, input }) => updateHome(ctx, input.home)),
  exportData: userProcedure.mutation(({ ctx }) => exportUserData(ctx)),
  deleteAccount: userProcedure.mutation(({ ctx }) => deleteAccount(ctx)),
});
