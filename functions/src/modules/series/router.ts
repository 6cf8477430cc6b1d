import {
  newSeriesSchema,
  seriesChangeSchema,
  seriesEndSchema,
  seriesPauseSchema,
} from '@liftgate/domain/series-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { routingProcedure } from '../rate-limits/routing-procedure';
import { changeSeries } from './change-series';
import { createSeries } from './create-series';
import { endSeries } from './end-series';
import { pauseSeries, removePause } from './pause-series';

export const seriesRouter = createRouter({
  createSeries: routingProcedure
    .input(newSeriesSchema)
    .mutation(({ ctx, input }) => createSeries(ctx, input)),
  changeSeries: routingProcedure
    .input(seriesChangeSchema)
    .mutation(({ ctx, input }) => changeSeries(ctx, input)),
  pauseSeries: memberProcedure
    .input(seriesPauseSchema)
    .mutation(({ ctx, input }) => pauseSeries(ctx, input)),
  removePause: memberProcedure
    .input(seriesPauseSchema)
    .mutation(({ ctx, input }) => removePause(ctx, input)),
  endSeries: memberProcedure
    .input(seriesEndSchema)
    .mutation(({ ctx, input }) => endSeries(ctx, input)),
});
