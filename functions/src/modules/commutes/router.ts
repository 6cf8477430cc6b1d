import { commuteSchema, MAX_DETOUR_LOOKUPS } from '@liftgate/domain/commutes';
import { REQUEST_ALERT_MODES } from '@liftgate/domain/documents/commute';
import { idSchema } from '@liftgate/domain/schemas';
import { z } from 'zod';

import { createRouter, memberProcedure } from '../../api/trpc';
import { routingProcedure } from '../rate-limits/routing-procedure';
import { listDetours } from './list-detours';
import { removeCommute, saveCommute, setRequestAlerts } from './update-preferences';

export const commutesRouter = createRouter({
  saveCommute: routingProcedure
    .input(commuteSchema)
    .mutation(({ ctx, input }) => saveCommute(ctx, input)),
  removeCommute: memberProcedure
    .input(z.strictObject({ commuteId: idSchema }))
    .mutation(({ ctx, input }) => removeCommute(ctx, input.commuteId)),
  setRequestAlerts: memberProcedure
    .input(z.strictObject({ requestAlerts: z.enum(REQUEST_ALERT_MODES) }))
    .mutation(({ ctx, input }) => setRequestAlerts(ctx, input.requestAlerts)),
  listDetours: memberProcedure
    .input(z.strictObject({ rideIds: z.array(idSchema).max(MAX_DETOUR_LOOKUPS) }))
    .query(({ ctx, input }) => listDetours(ctx, input.rideIds)),
});
