import { epochMsSchema } from '@liftgate/domain/schemas';
import { seriesOfferReferenceSchema, seriesOfferSchema } from '@liftgate/domain/series-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { acceptSeriesOffer } from './accept-series-offer';
import { endSeriesOffer } from './end-series-offer';
import { offerSeries } from './offer-series';

export const seriesOffersRouter = createRouter({
  offerSeries: memberProcedure
    .input(seriesOfferSchema)
    .mutation(({ ctx, input }) => offerSeries(ctx, input)),
  acceptSeriesOffer: memberProcedure
    .input(seriesOfferReferenceSchema.extend({ createdAt: epochMsSchema }))
    .mutation(({ ctx, input }) => acceptSeriesOffer(ctx, input)),
  endSeriesOffer: memberProcedure
    .input(seriesOfferReferenceSchema)
    .mutation(({ ctx, input }) => endSeriesOffer(ctx, input)),
});
