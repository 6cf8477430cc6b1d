import { z } from 'zod';

import { quotedTripSchema, rideReferenceSchema, tripSchema } from './ride-inputs';
import {
  clientIdSchema,
  idSchema,
  localDateSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from './schemas';

const scheduleShape = {
  pattern: z.enum(['daily', 'weekly']),
  weekdays: weekdaysSchema,
  timeOfDay: timeOfDaySchema,
  seats: tripSchema.shape.seats,
};

const WEEKDAYS_REQUIRED = { path: ['weekdays'], message: 'required' };

function hasWeekdays({ pattern, weekdays }: { pattern: string; weekdays: number[] }): boolean {
  return pattern === 'daily' || weekdays.length > 0;
}

const seriesReferenceSchema = z.strictObject({ seriesId: idSchema });

export const newSeriesSchema = quotedTripSchema
  .extend({
    ...scheduleShape,
    seriesId: clientIdSchema,
    /** `null` means today. */
    startDate: localDateSchema.nullable().default(null),
    endDate: localDateSchema,
  })
  .refine(hasWeekdays, WEEKDAYS_REQUIRED);
export type NewSeriesInput = z.infer<typeof newSeriesSchema>;

export const seriesChangeSchema = seriesReferenceSchema
  .extend({
    ...scheduleShape,
    fromDate: localDateSchema,
    expectedContributionMinor: quotedTripSchema.shape.expectedContributionMinor,
  })
  .refine(hasWeekdays, WEEKDAYS_REQUIRED);
export type SeriesChangeInput = z.infer<typeof seriesChangeSchema>;

export const seriesPauseSchema = seriesReferenceSchema
  .extend({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'invalid',
  });
export type SeriesPauseInput = z.infer<typeof seriesPauseSchema>;

export const seriesEndSchema = seriesReferenceSchema.extend({
  shouldCancelMatchedRides: z.boolean(),
});

/** `rideId` is the occurrence whose time and price the driver saw. */
export const seriesOfferSchema = rideReferenceSchema.extend({
  weekdays: weekdaysSchema.min(1, 'required'),
});
export type SeriesOfferInput = z.infer<typeof seriesOfferSchema>;

export const seriesOfferReferenceSchema = seriesReferenceSchema.extend({ driverId: idSchema });
export type SeriesOfferReference = z.infer<typeof seriesOfferReferenceSchema>;
