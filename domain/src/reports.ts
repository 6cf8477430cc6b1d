import { z } from 'zod';

import { clientIdSchema, createTextSchema, idSchema } from './schemas';

export const MAX_REPORT_TEXT_LENGTH = 1000;
export const MAX_REPORTS_PER_DAY = 10;
export const REPORT_RETENTION_DAYS = 365;

export const REPORT_CATEGORIES = {
  ride: ['unsafeDriving', 'harassment', 'childSafety', 'noShow', 'vehicle', 'payment', 'other'],
  member: ['harassment', 'unsafeDriving', 'childSafety', 'notResident', 'profile', 'other'],
  review: ['offensive', 'untrue', 'personalData', 'other'],
} as const;

export type ReportKind = keyof typeof REPORT_CATEGORIES;
export type ReportCategory = (typeof REPORT_CATEGORIES)[ReportKind][number];

const REPORT_OUTCOMES = ['actionTaken', 'commentRemoved', 'noAction'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export function listReportOutcomes(kind: ReportKind): ReportOutcome[] {
  return REPORT_OUTCOMES.filter((outcome) => kind === 'review' || outcome !== 'commentRemoved');
}

export const reportTargetSchema = z.strictObject({
  kind: z.enum(['ride', 'member', 'review']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportSchema = reportTargetSchema
  .extend({
    reportId: clientIdSchema,
    category: z.enum(Object.values(REPORT_CATEGORIES).flat(), 'choiceRequired'),
    details: createTextSchema(MAX_REPORT_TEXT_LENGTH),
    /** The reporter has acknowledged that the subject is the only admin. */
    hasSeenSupportEmail: z.boolean(),
  })
  .refine(({ kind, category }) => REPORT_CATEGORIES[kind].some((name) => name === category), {
    path: ['category'],
    error: 'invalid',
  })
  .refine(({ category, details }) => category !== 'other' || details !== '', {
    path: ['details'],
    error: 'required',
  });
export type ReportInput = z.infer<typeof reportSchema>;

export const reportResolutionSchema = z.strictObject({
  reportId: clientIdSchema,
  outcome: z.enum(REPORT_OUTCOMES, 'choiceRequired'),
  reply: createTextSchema(MAX_REPORT_TEXT_LENGTH),
});
export type ReportResolutionInput = z.infer<typeof reportResolutionSchema>;
