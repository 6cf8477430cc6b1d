import { z } from 'zod';

import { waypointSchema } from './geography';
import { MAX_PHONE_INPUT_LENGTH, normalizePhoneNumber } from './phone-number';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  epochMsSchema,
  idSchema,
} from './schemas';

const MAX_COMMUNITY_NAME_LENGTH = 60;
export const MAX_PERSON_NAME_LENGTH = 80;
const MAX_UNIT_LENGTH = 24;
export const MAX_RULES_LENGTH = 5000;
export const MAX_REASON_LENGTH = 300;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 20;
export const MIN_SHARE_RATE = 0.05;
export const MAX_SHARE_RATE = 0.5;
export const MIN_ADVANCE_DAYS = 1;
export const MAX_ADVANCE_DAYS = 30;
const MAX_FARE_CONSTANT = 10_000_000;

const MAX_INVITE_CODE_INPUT_LENGTH = 64;

export const residentSchema = z.strictObject({
  name: createLineSchema(MAX_PERSON_NAME_LENGTH),
  unit: createLineSchema(MAX_UNIT_LENGTH),
  /** As typed: parsing it needs the community's country. */
  phone: createLineSchema(MAX_PHONE_INPUT_LENGTH),
});
export type ResidentInput = z.infer<typeof residentSchema>;

/** The `phone` of a form. Until `countryCode` is known, only the server can check the number. */
export function createPhoneSchema(countryCode: string | undefined) {
  return residentSchema.shape.phone.refine(
    (text) => countryCode === undefined || normalizePhoneNumber(text, countryCode) !== null,
    'phoneInvalid',
  );
}

export const communityCreationSchema = residentSchema.extend({
  communityName: createLineSchema(MAX_COMMUNITY_NAME_LENGTH),
  gate: z.strictObject(waypointSchema.shape, 'required'),
  radiusKm: z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
  currency: z.string().regex(/^[A-Z]{3}$/, 'required'),
  rulesText: createTextSchema(MAX_RULES_LENGTH),
});
export type CommunityCreationInput = z.infer<typeof communityCreationSchema>;

export const invitationSchema = z.strictObject({
  /** `null` means the community that rejected the caller, whatever its code is now. */
  inviteCode: z.string().max(MAX_INVITE_CODE_INPUT_LENGTH).nullable(),
});

export const applicationSchema = residentSchema.extend({
  ...invitationSchema.shape,
  documentId: z.string().min(1, 'documentRequired').pipe(clientIdSchema),
  hasAcceptedRules: z.boolean().refine((hasAccepted) => hasAccepted, 'rulesNotAccepted'),
});
export type ApplicationInput = z.infer<typeof applicationSchema>;

export const reasonSchema = z.strictObject({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'required'),
});

export const memberReferenceSchema = z.strictObject({ userId: idSchema });

export const applicationReferenceSchema = memberReferenceSchema.extend({
  /** Of the application that the admin saw. A newer one is refused with `applicationChanged`. */
  submittedAt: epochMsSchema,
});
export type ApplicationReference = z.infer<typeof applicationReferenceSchema>;

export const rejectionSchema = applicationReferenceSchema.extend(reasonSchema.shape);
export const suspensionSchema = memberReferenceSchema.extend(reasonSchema.shape);

export const inviteCodeRotationSchema = z.strictObject({
  /** The code that the admin saw, so that a retry does not rotate twice. */
  currentCode: z.string().max(MAX_INVITE_CODE_INPUT_LENGTH),
});

export const fareConstantSchema = z
  .number()
  .min(0, 'amountInvalid')
  .max(MAX_FARE_CONSTANT, 'amountTooHigh');

export const communitySettingsSchema = z.strictObject({
  rulesText: createTextSchema(MAX_RULES_LENGTH),
  maxAdvanceDays: z.int().min(MIN_ADVANCE_DAYS).max(MAX_ADVANCE_DAYS),
  shareRate: z.number().min(MIN_SHARE_RATE).max(MAX_SHARE_RATE),
  minimumFare: fareConstantSchema,
  baseFare: fareConstantSchema,
  farePerKm: fareConstantSchema,
  farePerMinute: fareConstantSchema,
});
export type CommunitySettings = z.infer<typeof communitySettingsSchema>;
