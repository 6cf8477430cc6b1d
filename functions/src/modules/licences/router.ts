import { licenceSubmissionSchema } from '@liftgate/domain/driver-licence';

import { createRouter, memberProcedure } from '../../api/trpc';
import { submitLicence } from './submit-licence';

export const licencesRouter = createRouter({
  submitLicence: memberProcedure
    .input(licenceSubmissionSchema)
    .mutation(({ ctx, input }) => submitLicence(ctx, input)),
});
