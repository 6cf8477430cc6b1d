import { randomUUID } from 'node:crypto';

import type { ReportInput } from '@liftgate/domain/reports';
import type { LocalDate } from '@liftgate/domain/time';

import { uploadSamplePdf } from './communities';
import type { Person } from './people';

/** Returns the id of the report. */
export async function sendReport(
  { api }: Person,
  report: Pick<ReportInput, 'kind' | 'targetId' | 'category' | 'details'>,
): Promise<string> {
  const reportId = randomUUID();
  await api.reports.submitReport({ ...report, reportId, hasSeenSupportEmail: false });
  return reportId;
}

export async function sendLicence({ api, name }: Person, expiryDate: LocalDate): Promise<void> {
  const lines = ['SPECIMEN DRIVING LICENCE', name, `Expires ${expiryDate}`];
  const documentId = await uploadSamplePdf(api, 'driving-licence.pdf', lines);
  await api.licences.submitLicence({ documentId, expiryDate });
}
