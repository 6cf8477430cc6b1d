import type { ReportTarget } from '@liftgate/domain/reports';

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
  {
    name: 'Report',
    getComponent: () => require('../screens/moderation/report-screen').ReportScreen,
  },
  {
    name: 'SentReports',
    getComponent: () => require('../screens/moderation/sent-reports-screen').SentReportsScreen,
    path: 'reports',
  },
  {
    name: 'ResolveReport',
    getComponent: () => require('../screens/moderation/resolve-report-screen').ResolveReportScreen,
  },
  {
    name: 'BlockedMembers',
    getComponent: () =>
      require('../screens/moderation/blocked-members-screen').BlockedMembersScreen,
    path: 'blocked',
  },
  {
    name: 'DrivingLicence',
    getComponent: () => require('../screens/licences/driving-licence-screen').DrivingLicenceScreen,
    path: 'licence',
  },
  {
    name: 'SubmitLicence',
    getComponent: () => require('../screens/licences/submit-licence-screen').SubmitLicenceScreen,
  },
];
