import type { ReportTarget } from '@liftgate/domain/reports';

import { DrivingLicenceScreen } from '../screens/licences/driving-licence-screen';
import { SubmitLicenceScreen } from '../screens/licences/submit-licence-screen';
import { BlockedMembersScreen } from '../screens/moderation/blocked-members-screen';
import { ReportScreen } from '../screens/moderation/report-screen';
import { ResolveReportScreen } from '../screens/moderation/resolve-report-screen';
import { SentReportsScreen } from '../screens/moderation/sent-reports-screen';
import type { ScreenDefinition } from './types';

export type ModerationParams = {
  Report: ReportTarget;
  SentReports: undefined;
  ResolveReport: { reportId: string };
  BlockedMembers: undefined;
  DrivingLicence: undefined;
  SubmitLicence: undefined;
};

export const moderationScreens: ScreenDefinition[] = [
  { name: 'Report', getComponent: () => ReportScreen },
  { name: 'SentReports', getComponent: () => SentReportsScreen, path: 'reports' },
  { name: 'ResolveReport', getComponent: () => ResolveReportScreen },
  { name: 'BlockedMembers', getComponent: () => BlockedMembersScreen, path: 'blocked' },
  { name: 'DrivingLicence', getComponent: () => DrivingLicenceScreen, path: 'licence' },
  { name: 'SubmitLicence', getComponent: () => SubmitLicenceScreen },
];
