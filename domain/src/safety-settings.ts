import { z } from 'zod';

import { MAX_PHONE_INPUT_LENGTH, normalizePhoneNumber } from './phone-number';

/** Most mobile networks route this number to the local emergency service. */
const FALLBACK_EMERGENCY_NUMBER = '112';

/** The general emergency number, or the police's where there is none. */
const COUNTRIES_BY_EMERGENCY_NUMBER = {
  '000': ['AU'],
  '15': ['PK'],
  '105': ['PE'],
  '110': ['CN', 'GT', 'JP', 'TW'],
  '111': ['NZ'],
  '113': ['VN'],
  '119': ['JM', 'LK'],
  '122': ['EG'],
  '123': ['CO'],
  '133': ['CL'],
  '190': ['BR'],
  '191': ['TH'],
  '911': ['AR', 'CA', 'CR', 'DO', 'EC', 'HN', 'JO', 'MX', 'PA', 'PH', 'PR', 'PY', 'SV', 'US', 'UY'],
  '999': ['AE', 'BD', 'BH', 'GB', 'HK', 'KE', 'MY', 'QA', 'SG'],
};

const SHORT_NUMBER_PATTERN = /^\d{2,6}$/;

export interface SafetySettings {
  /** A child's ride needs a boarding code whatever this says. */
  isBoardingCodeRequired: boolean;
  /** A member needs an admin-checked, unexpired driving licence to offer. */
  isLicenceCheckRequired: boolean;
  /** A short number or E.164. */
  emergencyNumber: string;
  /** E.164. */
  gatehousePhone: string | null;
}

export function createDefaultSafetySettings(countryCode: string): SafetySettings {
  const entry = Object.entries(COUNTRIES_BY_EMERGENCY_NUMBER).find(([, countryCodes]) =>
    countryCodes.includes(countryCode),
  );
  return {
    isBoardingCodeRequired: false,
    isLicenceCheckRequired: false,
    emergencyNumber: entry?.[0] ?? FALLBACK_EMERGENCY_NUMBER,
    gatehousePhone: null,
  };
}

function normalizeEmergencyNumber(text: string, countryCode: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s.-]/g, '');
  return SHORT_NUMBER_PATTERN.test(digits) ? digits : normalizePhoneNumber(text, countryCode);
}

const phoneTextSchema = z.string().trim().max(MAX_PHONE_INPUT_LENGTH, 'tooLong');

/** The numbers are as typed: parsing them needs the community's country. */
export const safetyInputSchema = z.strictObject({
  isBoardingCodeRequired: z.boolean(),
  isLicenceCheckRequired: z.boolean(),
  emergencyNumber: phoneTextSchema,
  /** Empty when there is no gatehouse. */
  gatehousePhone: phoneTextSchema,
});
export type SafetyInput = z.infer<typeof safetyInputSchema>;

/** Turns a `SafetyInput` into `SafetySettings`. */
export function createSafetySettingsSchema(countryCode: string) {
  return safetyInputSchema.extend({
    emergencyNumber: phoneTextSchema
      .transform((text) => normalizeEmergencyNumber(text, countryCode))
      .pipe(z.string('emergencyNumberInvalid')),
    gatehousePhone: phoneTextSchema
      .refine((text) => text === '' || normalizePhoneNumber(text, countryCode), 'phoneInvalid')
      .transform((text) => normalizePhoneNumber(text, countryCode)),
  });
}
