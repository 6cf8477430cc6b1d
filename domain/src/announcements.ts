import { z } from 'zod';

import { clientIdSchema, createLineSchema, createTextSchema } from './schemas';
import { DAY_MS } from './time';

export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 80;
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 1000;

/** For the whole community, because each announcement alerts every member. */
export const MAX_ANNOUNCEMENTS_PER_DAY = 5;

/** How long Home shows an announcement that the member has neither opened nor dismissed. */
export const ANNOUNCEMENT_HOME_DURATION_MS = 14 * DAY_MS;

export const announcementTextSchema = z.strictObject({
  title: createLineSchema(MAX_ANNOUNCEMENT_TITLE_LENGTH),
  body: createTextSchema(MAX_ANNOUNCEMENT_BODY_LENGTH),
});

export const announcementReferenceSchema = z.strictObject({ announcementId: clientIdSchema });

export const announcementInputSchema = announcementTextSchema.extend(
  announcementReferenceSchema.shape,
);
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;
